import { DAILY_QUESTION_LIMITS } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import Notice from "components/Notice/Notice"
import { useOnline } from "hooks/useOnline"
import { useUser } from "hooks/useUser"
import Hourglass from "lucide-react-native/icons/hourglass"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import type { Failure } from "services/failure"

type Props = { failure: Failure; onRetry: (() => void) | undefined }

/** A sign-in prompt at a guest's limit, the wait at any other limit, and otherwise a retry. */
const QuestionFailure = ({ failure, onRetry }: Props): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()
  const isOnline = useOnline()
  const isLimit = failure.details?.retryAfterSeconds !== undefined
  const isGuestLimit = ["guest_question_limit", "network_question_limit"].includes(failure.code)
  if (isGuestLimit && user) return null

  return (
    // Scrolls, so that large text cannot push the composer off the screen.
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      className="grow-0"
      contentContainerClassName="gap-2 border-t border-hairline px-4 py-3"
    >
      {isLimit ? (
        <Notice
          tone="warning"
          icon={Hourglass}
          title={
            isGuestLimit
              ? t("assistant_sign_in_title", { limit: DAILY_QUESTION_LIMITS.user })
              : undefined
          }
          text={failure.message}
        />
      ) : (
        <Notice
          tone="accent"
          text={failure.message}
          action={onRetry && isOnline ? { label: t("retry"), onPress: onRetry } : undefined}
        />
      )}
      {isGuestLimit && (
        <Button label={t("sign_in")} onPress={() => navigation.navigate("SignIn")} />
      )}
    </ScrollView>
  )
}

export default QuestionFailure
