import type { MediaSize } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { media, type MediaRow } from "../../db/schema/media.ts"
import type { Caller } from "../../http/endpoint.ts"
import { readPictureFile } from "./files.ts"
import { drawTownPicture } from "./town-pictures.ts"

const maySee = (caller: Caller | undefined, { ownerId, isPublic, uses }: MediaRow): boolean => {
  const released = uses === 0 && ownerId === null
  return !released && (isPublic || caller?.role === "staff" || caller?.id === ownerId)
}

/** A picture that the caller may not see is answered like one that does not exist. */
export const readPicture = async (
  deps: Deps,
  caller: Caller | undefined,
  id: string,
  size: MediaSize,
): Promise<{ bytes: Uint8Array<ArrayBuffer>; isPublic: boolean }> => {
  const rows = await deps.db.select().from(media).where(eq(media.id, id))
  const picture = found(rows.filter((row) => maySee(caller, row)))
  const bytes =
    (await readPictureFile(deps, picture.id, size)) ??
    (await drawTownPicture(deps, picture))?.[size]
  if (bytes) return { bytes: new Uint8Array(bytes), isPublic: picture.isPublic }
  deps.log.warn({ mediaId: id }, "a picture's file is missing")
  throw new AppError("not_found")
}
