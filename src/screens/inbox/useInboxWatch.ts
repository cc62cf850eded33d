import { MINUTE, NOTIFICATION_TOGGLES, SECOND } from "@meydan/contracts"
import { useLanguage } from "hooks/useLanguage"
import { useDevice } from "hooks/useServices"
import { useAppDispatch } from "hooks/useStore"
import { useTown } from "hooks/useTown"
import { useUser } from "hooks/useUser"
import { useEffect, useRef } from "react"
import { useInboxSummaryQuery } from "services/api/inbox"
import { refreshEverything } from "store/session/effects"
import { toastShown } from "store/toast/slice"

const POLL_INTERVAL_MS = 30 * SECOND
/** A push can be denied or lost, so polling continues at a lower rate. */
const POLL_INTERVAL_WITH_PUSH_MS = 2 * MINUTE

/** Polls the inbox. A new notification refetches active queries and, without push, shows a toast. */
export const useInboxWatch = (): void => {
  const dispatch = useAppDispatch()
  const language = useLanguage()
  const user = useUser()
  const town = useTown()
  const hasPush = useDevice().push !== undefined && town.push
  const { currentData: summary } = useInboxSummaryQuery(undefined, {
    skip: !user,
    pollingInterval: hasPush ? POLL_INTERVAL_WITH_PUSH_MS : POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  })
  const latestIdRef = useRef<number>(undefined)

  useEffect(() => {
    const previousId = latestIdRef.current
    const newest = summary?.newestUnread
    latestIdRef.current = summary && Math.max(previousId ?? 0, newest?.id ?? 0)
    if (!newest || previousId === undefined || newest.id <= previousId) return

    const toggle = NOTIFICATION_TOGGLES[newest.kind]
    const isKindEnabled = !toggle || user?.[toggle]
    const text = `${newest.title[language]}\n${newest.body[language]}`
    if (!hasPush && isKindEnabled) dispatch(toastShown({ text, link: newest.link }))
    dispatch(refreshEverything)
  }, [summary, hasPush, user, language, dispatch])
}
