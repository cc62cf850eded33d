import { type BusNotice, fold, type Stop } from "@meydan/contracts"
import { nearestTo } from "./geography"

const ACROSS_THE_ROAD_METRES = 300

/** Those at which a bus can be caught: not the ones that trips only end at, or that none serves. */
export const boardingStops = (stops: readonly Stop[]): Stop[] =>
  stops.filter(({ towards }) => towards !== null)

export const stopsOnLine = (stops: readonly Stop[], lineId: string | undefined): readonly Stop[] =>
  lineId ? stops.filter(({ lineIds }) => lineIds.includes(lineId)) : stops

/** The stops of the same name close by, from which buses go the other way. */
export const twinsOf = (stop: Stop, stops: readonly Stop[]): Stop[] =>
  nearestTo(stop, stops, Infinity, ACROSS_THE_ROAD_METRES).filter(
    ({ id, name }) => id !== stop.id && fold(name) === fold(stop.name),
  )

/** What a notice may name in order to matter at these stops. */
export const subjectsOf = (stops: Stop[]): Pick<BusNotice, "lineIds" | "stopIds"> => ({
  lineIds: stops.flatMap(({ lineIds }) => lineIds),
  stopIds: stops.map(({ id }) => id),
})
