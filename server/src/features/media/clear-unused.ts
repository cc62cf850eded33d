import { after, DAY } from "@meydan/contracts"
import { and, eq, inArray, isNull, lt, or } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { media } from "../../db/schema/media.ts"
import { removePictureFiles } from "./files.ts"

const WAIT_FOR_ATTACHING = 7 * DAY
const BATCH = 200

const clearBatch = (deps: Deps): Promise<number> =>
  deps.db.transaction(async (tx) => {
    const stale = lt(media.createdAt, after(deps.clock.now(), -WAIT_FOR_ATTACHING))
    const due = tx
      .select({ id: media.id })
      .from(media)
      .where(and(eq(media.uses, 0), or(isNull(media.ownerId), stale)))
      .limit(BATCH)
      .for("update", { skipLocked: true })
    const cleared = await tx.delete(media).where(inArray(media.id, due)).returning({ id: media.id })
    await Promise.all(cleared.map(({ id }) => removePictureFiles(deps, id)))
    return cleared.length
  })

/** Clears released pictures, and uploads that a week has passed without attaching. */
export const clearUnusedPictures = async (deps: Deps): Promise<void> => {
  if ((await clearBatch(deps)) >= BATCH) await clearUnusedPictures(deps)
}
