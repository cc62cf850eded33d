import { and, eq, inArray, sql } from "drizzle-orm"
import { AppError } from "../../core/errors.ts"
import type { Transaction } from "../../db/connect.ts"
import { media } from "../../db/schema/media.ts"
import type { Caller } from "../../http/endpoint.ts"

/** A record's optional picture may be listed as it is. */
type PictureIds = readonly (string | null | undefined)[]
type Audience = { isPublic: boolean }

const distinct = (ids: PictureIds): string[] => [
  ...new Set(ids.flatMap((id) => id?.toLowerCase() ?? [])),
]

/** Counts one more record as showing each picture. Refuses any that the caller did not upload. */
export const attachPictures = async (
  tx: Transaction,
  caller: Caller,
  pictureIds: PictureIds,
  { isPublic }: Audience,
): Promise<void> => {
  const ids = distinct(pictureIds)
  if (ids.length === 0) return
  const attached = await tx
    .update(media)
    .set({ uses: sql`${media.uses} + 1`, ...(isPublic && { isPublic }) })
    .where(and(inArray(media.id, ids), eq(media.ownerId, caller.id)))
    .returning({ id: media.id })
  const unknown = ids.filter((id) => !attached.some((row) => row.id === id))
  if (unknown.length > 0) throw new AppError("picture_unknown", { ids: unknown })
}

/** Counts one record fewer. A picture that none shows is hidden now, and cleared within the hour. */
export const releasePictures = async (tx: Transaction, pictureIds: PictureIds): Promise<void> => {
  const ids = distinct(pictureIds)
  if (ids.length === 0) return
  await tx
    .update(media)
    .set({
      uses: sql`greatest(0, ${media.uses} - 1)`,
      ownerId: sql`case when ${media.uses} > 1 then ${media.ownerId} end`,
    })
    .where(inArray(media.id, ids))
}

/** For an edit. Pictures that stay are left alone, so they may be a colleague's uploads. */
export const replacePictures = async (
  tx: Transaction,
  caller: Caller,
  change: { before: PictureIds; after: PictureIds },
  audience: Audience,
): Promise<void> => {
  const before = distinct(change.before)
  const after = distinct(change.after)
  const added = after.filter((id) => !before.includes(id))
  const removed = before.filter((id) => !after.includes(id))
  await attachPictures(tx, caller, added, audience)
  await releasePictures(tx, removed)
}
