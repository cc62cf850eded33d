import { metresBetween } from "@meydan/contracts"
import { sql } from "drizzle-orm"
import type { BaseDeps } from "../../../core/deps.ts"
import { AppError, found } from "../../../core/errors.ts"
import type { Queries } from "../../../db/connect.ts"
import type { PlacePlay } from "../../../db/schema/games.ts"
import { places } from "../../../db/schema/places.ts"
import { chanceFor, type Deal, drawItems } from "../chance.ts"
import { stageCountFor } from "./rules.ts"

const pictured = sql`cardinality(${places.photoIds}) > 0`

export const hasEnoughPlaces = async (db: Queries): Promise<boolean> =>
  stageCountFor(await db.$count(places, pictured)) > 0

export const dealPlaces = async (
  { town }: BaseDeps,
  db: Queries,
  deal: Deal,
): Promise<PlacePlay> => {
  const { id, name, nameEn, category, lat, lng, photoIds } = places
  const guide = await db
    .select({ id, name, nameEn, category, lat, lng, photoIds })
    .from(places)
    .where(pictured)
  const stageCount = stageCountFor(guide.length)
  if (stageCount === 0) throw new AppError("game_unavailable")

  const chance = chanceFor(deal)
  const drawn = drawItems(deal, guide, (place) => place.id, stageCount)
  return {
    game: "place",
    pins: [],
    places: drawn.map(({ photoIds, ...place }) => ({
      ...place,
      photoId: found(photoIds.slice(chance(photoIds.length))),
      framing: { left: chance(100), top: chance(100) },
      metresFromCentre: metresBetween(town.centre, place),
    })),
  }
}
