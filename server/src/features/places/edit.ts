import type { Place, PlaceContent } from "@meydan/contracts"
import { eq, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { places } from "../../db/schema/places.ts"
import type { Caller } from "../../http/endpoint.ts"
import { recordStaffAction } from "../audit/index.ts"
import { attachPictures, releasePictures, replacePictures } from "../media/index.ts"
import { shortenTrails } from "../tasks/index.ts"
import { presentPlace } from "./present.ts"

export const addPlace = (deps: Deps, staff: Caller, content: PlaceContent): Promise<Place> =>
  deps.db.transaction(async (tx) => {
    await attachPictures(tx, staff, content.photoIds, { isPublic: true })
    const place = found(await tx.insert(places).values(content).returning())
    await recordStaffAction(deps, tx, staff, {
      action: "place.added",
      subjectId: place.id,
      summary: { tr: `Rehbere yer eklendi: ${place.name}`, en: `Place added: ${place.name}` },
    })
    return presentPlace(place)
  })

export const revisePlace = (
  deps: Deps,
  staff: Caller,
  id: string,
  content: PlaceContent,
): Promise<Place> =>
  deps.db.transaction(async (tx) => {
    const old = found(await tx.select().from(places).where(eq(places.id, id)).for("no key update"))
    const pictures = { before: old.photoIds, after: content.photoIds }
    await replacePictures(tx, staff, pictures, { isPublic: true })
    const place = found(
      await tx
        .update(places)
        .set({ ...content, revision: sql`default` })
        .where(eq(places.id, id))
        .returning(),
    )
    await recordStaffAction(deps, tx, staff, {
      action: "place.edited",
      subjectId: place.id,
      summary: {
        tr: `Rehberdeki yer düzenlendi: ${place.name}`,
        en: `Place edited: ${place.name}`,
      },
    })
    return presentPlace(place)
  })

/** Its visits go with it. The points that they earned stay. */
export const removePlace = (deps: Deps, staff: Caller, id: string): Promise<void> =>
  deps.db.transaction(async (tx) => {
    await shortenTrails(tx, id)
    const place = found(await tx.delete(places).where(eq(places.id, id)).returning())
    await releasePictures(tx, place.photoIds)
    await recordStaffAction(deps, tx, staff, {
      action: "place.deleted",
      subjectId: place.id,
      summary: { tr: `Rehberden yer silindi: ${place.name}`, en: `Place deleted: ${place.name}` },
    })
  })
