import { useEffect } from "react"
import { useMarkInboxReadMutation } from "services/api/inbox"
import { useOpenLink } from "./useOpenLink"
import { useServices } from "./useServices"

/** Navigates to the target of a link, a reminder or a tapped push, including on a cold start. */
export const useIncomingLinks = (): void => {
  const { device, client } = useServices()
  const openLink = useOpenLink()
  const [markRead] = useMarkInboxReadMutation()

  useEffect(() => device.onLink(openLink), [device, openLink])
  useEffect(
    () =>
      device.push?.onOpen(({ link }) => {
        openLink(link)
        if (client.holdsTokens()) void markRead({ link })
      }),
    [device, client, openLink, markRead],
  )
}
