import type { Direction } from "@meydan/contracts"
import type { Routes } from "navigation/route"
import BusSearchScreen from "./BusSearchScreen/BusSearchScreen"
import LineScreen from "./LineScreen/LineScreen"

export type TransitParams = {
  /** `stopId` marks a stop on the ladder, and opens the direction that calls there. */
  Line: { id: string; direction?: Direction; stopId?: string }
  BusSearch: undefined
}

export const transitRoutes: Routes<TransitParams> = {
  Line: { component: LineScreen, path: "lines/:id" },
  BusSearch: { component: BusSearchScreen, path: "lines" },
}
