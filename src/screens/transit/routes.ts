import type { Direction } from "@meydan/contracts"
import type { Routes } from "navigation/route"
import BusSearchScreen from "./BusSearchScreen/BusSearchScreen"
import LineScreen from "./LineScreen/LineScreen"

export type TransitParams = {
  /** `stopId` marks a stop on the ladder, and opens the direction that calls there. */
  Line: { id: string; direction?: Direction; stopId?: string }
  /** Without `autoFocus`, the keyboard stays closed so that the list of lines is visible. */
  BusSearch: { autoFocus?: boolean } | undefined
}

export const transitRoutes: Routes<TransitParams> = {
  Line: { component: LineScreen, path: "lines/:id" },
  BusSearch: { component: BusSearchScreen, path: "lines" },
}
