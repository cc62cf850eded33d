import { createContext, use } from "react"

type OpenLink = (link: string) => void

export const OpenLinkContext = createContext<OpenLink | null>(null)

/** Opens the screen that a `meydan://` link, or its path alone, names. */
export const useOpenLink = (): OpenLink => {
  const openLink = use(OpenLinkContext)
  if (!openLink) throw new Error("This component must be inside the navigator")
  return openLink
}
