import type { Task } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import { useUser } from "hooks/useUser"
import type { TextKey } from "locales/i18n"
import { useTranslation } from "react-i18next"

type Action = { label: string; onPress: () => void }

/** The task's primary action, or undefined if it has none. */
export const useNextAction = ({
  id,
  kind,
  requestKind,
  places,
  progress,
  completion,
}: Task): Action | undefined => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()
  const createAction = (label: TextKey, onPress: () => void): Action => ({
    label: t(label),
    onPress,
  })
  const isStarted = progress.done > 0

  if (!user) return createAction("tasks_sign_in", () => navigation.navigate("SignIn"))
  if (kind === "quiz") {
    const label = isStarted ? "continue" : "tasks_quiz_start"
    return createAction(completion ? "tasks_quiz_review" : label, () =>
      navigation.navigate("Quiz", { id }),
    )
  }
  if (completion) return undefined
  if (kind === "request") {
    return isStarted
      ? createAction("tasks_request_follow", () => navigation.navigate("CivicRequests"))
      : createAction("tasks_request_new", () =>
          navigation.navigate("NewCivicRequest", { kind: requestKind ?? undefined }),
        )
  }
  const nextPlace = places.find(({ visited }) => !visited)
  return (
    nextPlace &&
    createAction("tasks_trail_next", () => navigation.navigate("Place", { id: nextPlace.id }))
  )
}
