import type { Story } from "@meydan/contracts"
import { desc } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { stories } from "../../../db/schema/feed.ts"
import { isLive } from "./expiry.ts"
import { presentStory } from "./present.ts"

export const listStories = async ({ db, clock }: Deps): Promise<Story[]> => {
  const rows = await db
    .select()
    .from(stories)
    .where(isLive(clock.now()))
    .orderBy(desc(stories.expiresAt), desc(stories.id))
  return rows.map(presentStory)
}
