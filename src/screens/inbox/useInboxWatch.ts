import { MINUTE, SECOND } from "@meydan/contracts"
import { useLanguage } from "hooks/useLanguage"
import { useDevice } from "hooks/useServices"
import { useAppDispatch } from "hooks/useStore"
import { useTown } from "hooks/useTown"
import { useUser } from "hooks/useUser"
import { useEffect, useRef } from "react"
import { useInboxSummaryQuery } from "services/api/inbox"
import { refreshEverything } from "store/session/effects"
import { toastShown } from "store/toast/slice"

const WITHOUT_PUSH = 30 * SECOND
/** A push can be refused or lost, so the app still asks now and then. */
const WITH_PUSH = 2 * MINUTE

/** Lets an open app learn of a new notification with no push, and renews what is on screen. */
export const useInboxWatch = (): void => {
  const dispatch = useAppDispatch()
  const language = useLanguage()
  const user = useUser()
  const town = useTown()
  const pushed = useDevice().push !== undefined && town.push
  const { currentData: summary } = useInboxSummaryQuery(undefined, {
    skip: !user,
    pollingInterval: pushed ? WITH_PUSH : WITHOUT_PUSH,
    skipPollingIfUnfocused: true,
  })
  const newestSeen = useRef<number>(undefined)

  useEffect(() => {
    const before = newestSeen.current
    const newest = summary?.newestUnread
    newestSeen.current = summary && Math.max(before ?? 0, newest?.id ?? 0)
    if (!newest || before === undefined || newest.id <= before) return

    const text = `${newest.title[language]}\n${newest.body[language]}`
    if (!pushed) dispatch(toastShown({ text, link: newest.link }))
    dispatch(refreshEverything)
  }, [summary, pushed, language, dispatch])
}
