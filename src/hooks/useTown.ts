import { type Town, type TownTime, townTimeOf } from "@meydan/contracts"
import { createSelector } from "@reduxjs/toolkit"
import type { AppState } from "store"
import { useAppSelector } from "./useStore"

const selectTown = createSelector([(state: AppState) => state.settings.town], (town) => {
  if (!town) throw new Error("Screens are shown only once the town is known")
  return { ...town, time: townTimeOf(town.utcOffsets) }
})

export const useTown = (): Town & { time: TownTime } => useAppSelector(selectTown)
