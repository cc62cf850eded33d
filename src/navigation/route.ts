import type { TextKey } from "locales/i18n"
import type { ComponentType } from "react"

export type Route = {
  /** A screen. It may take `ScreenProps<"ItsName">`. */
  component: ComponentType<never> | ((props: never) => unknown)
  /** Its link under `meydan://`, such as `blood/:id`. Link parameters arrive as strings. */
  path?: string
  /** Rises from the bottom. */
  modal?: boolean
  /** Others get a prompt in the screen's place, under this title. */
  access?: { for: "signedIn" | "staff" | "merchant"; title: TextKey }
}

export type Routes<Params> = { [Name in keyof Params]: Route }
