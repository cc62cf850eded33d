import { gt, not, type SQL } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { stories } from "../../../db/schema/feed.ts"
import { releasePictures } from "../../media/index.ts"

export const isLive = (now: Date): SQL => gt(stories.expiresAt, now)

export const clearExpiredStories = ({ db, clock }: Deps): Promise<void> =>
  db.transaction(async (tx) => {
    const expired = await tx
      .delete(stories)
      .where(not(isLive(clock.now())))
      .returning()
    // One at a time, because two stories may show the same picture.
    for (const { imageId } of expired) await releasePictures(tx, [imageId])
  })
