import type { MediaSize } from "@meydan/contracts"
import { and, eq, exists, gt, isNotNull, or, type SQL } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import type { Queries } from "../../db/connect.ts"
import { media } from "../../db/schema/media.ts"
import { civicRequests, requestUpdates } from "../../db/schema/requests.ts"
import type { Caller } from "../../http/endpoint.ts"
import { readPictureFile } from "./files.ts"
import { drawTownPicture } from "./town-pictures.ts"

const notReleased = or(gt(media.uses, 0), isNotNull(media.ownerId))

/** The "after" photo that staff put on one of this user's requests. */
const shownTo = (db: Queries, userId: string): SQL =>
  exists(
    db
      .select({ id: requestUpdates.id })
      .from(requestUpdates)
      .innerJoin(civicRequests, eq(civicRequests.id, requestUpdates.requestId))
      .where(and(eq(requestUpdates.photoId, media.id), eq(civicRequests.userId, userId))),
  )

const visibleTo = (db: Queries, caller: Caller | undefined): SQL | undefined => {
  const isPublic = eq(media.isPublic, true)
  if (!caller) return isPublic
  if (caller.role === "staff") return undefined
  return or(isPublic, eq(media.ownerId, caller.id), shownTo(db, caller.id))
}

/** A picture that the caller may not see is answered like one that does not exist. */
export const readPicture = async (
  deps: Deps,
  caller: Caller | undefined,
  id: string,
  size: MediaSize,
): Promise<{ bytes: Uint8Array<ArrayBuffer>; isPublic: boolean }> => {
  const picture = found(
    await deps.db
      .select()
      .from(media)
      .where(and(eq(media.id, id), notReleased, visibleTo(deps.db, caller))),
  )
  const bytes =
    (await readPictureFile(deps, picture.id, size)) ??
    (await drawTownPicture(deps, picture))?.[size]
  if (bytes) return { bytes: new Uint8Array(bytes), isPublic: picture.isPublic }
  deps.log.warn({ mediaId: id }, "a picture's file is missing")
  throw new AppError("not_found")
}
