import type { BaseDeps } from "../../../core/deps.ts"
import { eachInSlices } from "../../../core/slices.ts"
import { currentTimetable, type Stop, type Timetable } from "../../timetable/index.ts"
import { buildSpatialIndex } from "../spatial-index.ts"
import { getWalkingSeconds, MAX_TRANSFER_METRES } from "../rules.ts"
import type { StreetNetwork } from "../streets/model.ts"
import { streetStore } from "../streets/store.ts"
import { measureWalks } from "../walk/distances.ts"
import { type SnappedPoint, snapPoint } from "../walk/snap.ts"
import type { JourneyQuery, StopWalk } from "./search.ts"

/** A timetable joined to the streets. */
export type TransitNetwork = {
  timetable: Timetable
  streets: StreetNetwork
  transfers: JourneyQuery["transfers"]
  findStopWalks: (origin: SnappedPoint, maxMetres: number) => StopWalk[]
}

/** Snaps every served stop and measures its transfers, yielding to the event loop as it goes. */
export const buildTransitNetwork = async (
  timetable: Timetable,
  streets: StreetNetwork,
): Promise<TransitNetwork> => {
  const snappedStops: (SnappedPoint & { stop: Stop })[] = []
  await eachInSlices(timetable.stops.values(), (stop) => {
    if (timetable.callsByStop.has(stop.id)) snappedStops.push({ stop, ...snapPoint(streets, stop) })
  })
  const stopIndex = await buildSpatialIndex(snappedStops, ({ point }) => [point])

  const findStopWalks = (origin: SnappedPoint, maxMetres: number): StopWalk[] =>
    measureWalks(
      streets.graph,
      origin,
      stopIndex.findWithin(origin.point, maxMetres),
      maxMetres,
    ).map(({ target, metres }) => ({ stop: target.stop, seconds: getWalkingSeconds(metres) }))

  const transfers = new Map<Stop, StopWalk[]>()
  await eachInSlices(snappedStops, (origin) => {
    transfers.set(origin.stop, findStopWalks(origin, MAX_TRANSFER_METRES))
  })
  return { timetable, streets, transfers, findStopWalks }
}

const cache = new WeakMap<BaseDeps, { key: string; network: Promise<TransitNetwork> }>()

/** Built once for each pair of timetable and street versions. */
export const getTransitNetwork = (deps: BaseDeps): Promise<TransitNetwork> => {
  const timetable = currentTimetable(deps)
  const streets = streetStore.getCurrent(deps)
  const key = `${timetable.version}/${streets.version}`
  const cached = cache.get(deps)
  if (cached?.key === key) return cached.network
  const network = buildTransitNetwork(timetable, streets)
  cache.set(deps, { key, network })
  return network
}
