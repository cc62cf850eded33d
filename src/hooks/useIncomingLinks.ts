import { useEffect } from "react"
import { useOpenLink } from "./useOpenLink"
import { useDevice } from "./useServices"

/** Opens the screen behind a link, a reminder or a push, from a cold start too. */
export const useIncomingLinks = (): void => {
  const device = useDevice()
  const openLink = useOpenLink()
  useEffect(() => device.onLink(openLink), [device, openLink])
  useEffect(() => device.push?.onOpen(({ link }) => openLink(link)), [device, openLink])
}
