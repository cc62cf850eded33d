import { after, HOUR, type Story, STORY_HOURS, type StoryContent } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { AppError, found } from "../../../core/errors.ts"
import { takeTurn } from "../../../db/locks.ts"
import { stories, type StoryRow } from "../../../db/schema/feed.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { recordStaffAction } from "../../audit/index.ts"
import { attachPictures, releasePictures, replacePictures } from "../../media/index.ts"
import { editorialAction } from "../editorial-action.ts"
import { isLive } from "./expiry.ts"
import { presentStory } from "./present.ts"

const MOST_LIVE_STORIES = 30

const asSubject = ({ id, caption }: StoryRow): { type: "story"; id: string; title: string } => ({
  type: "story",
  id,
  title: caption,
})

export const publishStory = (deps: Deps, staff: Caller, content: StoryContent): Promise<Story> =>
  deps.db.transaction(async (tx) => {
    const publishedAt = deps.clock.now()
    await takeTurn(tx, "publish-story")
    if ((await tx.$count(stories, isLive(publishedAt))) >= MOST_LIVE_STORIES) {
      throw new AppError("too_many_stories", { limit: MOST_LIVE_STORIES })
    }
    await attachPictures(tx, staff, [content.imageId], { isPublic: true })
    const values = { ...content, publishedAt, expiresAt: after(publishedAt, STORY_HOURS * HOUR) }
    const story = found(await tx.insert(stories).values(values).returning())
    await recordStaffAction(deps, tx, staff, editorialAction("published", asSubject(story)))
    return presentStory(story)
  })

/** An edit does not lengthen a story's life. */
export const reviseStory = (
  deps: Deps,
  staff: Caller,
  id: string,
  content: StoryContent,
): Promise<Story> =>
  deps.db.transaction(async (tx) => {
    const named = and(eq(stories.id, id), isLive(deps.clock.now()))
    const old = found(await tx.select().from(stories).where(named).for("update"))
    const pictures = { before: [old.imageId], after: [content.imageId] }
    await replacePictures(tx, staff, pictures, { isPublic: true })
    const story = found(await tx.update(stories).set(content).where(named).returning())
    await recordStaffAction(deps, tx, staff, editorialAction("edited", asSubject(story)))
    return presentStory(story)
  })

export const removeStory = (deps: Deps, staff: Caller, id: string): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const story = found(await tx.delete(stories).where(eq(stories.id, id)).returning())
    await releasePictures(tx, [story.imageId])
    await recordStaffAction(deps, tx, staff, editorialAction("deleted", asSubject(story)))
  })
