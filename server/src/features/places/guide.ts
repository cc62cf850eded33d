import {
  createPlaceSearch,
  type Place,
  type PlaceFilter,
  type PlaceSearch,
} from "@meydan/contracts"
import { count, eq, sum } from "drizzle-orm"
import { type BaseDeps, perServer } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { places } from "../../db/schema/places.ts"
import { type PreparedJson, prepareJson } from "../../http/prepared-json.ts"
import { presentPlace } from "./present.ts"

/** Any change to the guide changes its `size`, or the sum of its `revisions`. */
type Guide = { size: number; revisions: number; search: PlaceSearch; whole: PreparedJson }

const prepared = perServer((_deps: BaseDeps): { guide?: Guide } => ({}))

const prepareGuide = async ({ db }: BaseDeps): Promise<Guide> => {
  const rows = await db.select().from(places).orderBy(places.position)
  const all = rows.map(presentPlace)
  return {
    size: rows.length,
    revisions: rows.reduce((total, { revision }) => total + revision, 0),
    search: createPlaceSearch(all),
    whole: prepareJson(all),
  }
}

/** Every phone reads the whole guide, so it is prepared once for each change to it. */
export const currentGuide = async (deps: BaseDeps): Promise<Guide> => {
  const { size, revisions } = found(
    await deps.db.select({ size: count(), revisions: sum(places.revision) }).from(places),
  )
  const kept = prepared(deps)
  if (kept.guide?.size !== size || kept.guide.revisions !== Number(revisions)) {
    kept.guide = await prepareGuide(deps)
  }
  return kept.guide
}

export const searchPlaces = async (deps: BaseDeps, filter: PlaceFilter = {}): Promise<Place[]> =>
  (await currentGuide(deps)).search(filter)

export const readPlace = async ({ db }: BaseDeps, id: string): Promise<Place> =>
  presentPlace(found(await db.select().from(places).where(eq(places.id, id))))
