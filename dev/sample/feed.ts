import { after, DAY, HOUR, shiftDay } from "@meydan/contracts"
import { gt, inArray } from "drizzle-orm"
import type { Deps } from "../../server/src/core/deps.ts"
import { posts, stories } from "../../server/src/db/schema/feed.ts"
import { publishPost, removePost } from "../../server/src/features/feed/posts/edit.ts"
import { publishStory, removeStory } from "../../server/src/features/feed/stories/edit.ts"
import { readPicture } from "../../server/src/features/media/read.ts"
import { checkIn } from "../../server/src/features/places/check-in.ts"
import { searchPlaces } from "../../server/src/features/places/index.ts"
import type { Caller } from "../../server/src/http/endpoint.ts"
import { EVENTS, NEWS, STORIES } from "./feed-texts.ts"
import type { SamplePart } from "./part.ts"
import { samplePerson } from "./people.ts"
import { earlier, upload } from "./tools.ts"

const SAMPLE_VISIT_COUNT = 9

const publishNews = async (deps: Deps, staff: Caller): Promise<void> => {
  for (const { picture, hoursAgo, ...text } of NEWS) {
    const imageId = await upload(deps, staff, picture)
    await publishPost(earlier(deps, hoursAgo), staff, "news", { ...text, imageId })
  }
}

const renewEvents = async (deps: Deps, staff: Caller): Promise<void> => {
  const { db, clock, town } = deps
  if ((await db.$count(posts, gt(posts.endsAt, after(clock.now(), DAY)))) > 0) return
  const titles = EVENTS.map(({ title }) => title)
  for (const old of await db.select().from(posts).where(inArray(posts.title, titles))) {
    await removePost(deps, staff, old)
  }
  for (const { picture, hoursAgo, inDays, from, to, ...text } of EVENTS) {
    const day = shiftDay(town.time.dayOf(clock.now()), inDays)
    await publishPost(earlier(deps, hoursAgo), staff, "event", {
      ...text,
      imageId: await upload(deps, staff, picture),
      startsAt: town.time.instantOf(day, from).toISOString(),
      endsAt: town.time.instantOf(day, to).toISOString(),
    })
  }
}

const renewStories = async (deps: Deps, staff: Caller): Promise<void> => {
  const { db, clock } = deps
  // They are replaced ahead of time, so that the strip is never empty between two renewals.
  if ((await db.$count(stories, gt(stories.expiresAt, after(clock.now(), 6 * HOUR)))) > 0) return
  const captions = STORIES.map(({ caption }) => caption)
  for (const { id } of await db.select().from(stories).where(inArray(stories.caption, captions))) {
    await removeStory(deps, staff, id)
  }
  for (const { picture, hoursAgo, ...text } of STORIES) {
    const imageId = await upload(deps, staff, picture)
    await publishStory(earlier(deps, hoursAgo), staff, { ...text, imageId })
  }
}

/** Creates check-ins, so that the weekly summary on Home is not empty. */
const seedVisits = async (deps: Deps): Promise<void> => {
  const visitor = await samplePerson(deps, "visitor", { displayName: "Selin Aydın" })
  const places = await searchPlaces(deps)
  for (const place of places.slice(0, SAMPLE_VISIT_COUNT)) {
    await checkIn(deps, visitor, place.id, place)
  }
}

/** Renders the guide's thumbnails in advance, so that the first page load does not wait. */
const warmThumbnailCache = async (deps: Deps, staff: Caller): Promise<void> => {
  const photoIds = (await searchPlaces(deps)).flatMap((place) => place.photoIds)
  await Promise.all(photoIds.map((id) => readPicture(deps, staff, id, "thumbnail")))
}

export const feed: SamplePart = {
  seed: async (deps, { staff }) => {
    await Promise.all([publishNews(deps, staff), seedVisits(deps), warmThumbnailCache(deps, staff)])
  },
  renew: async (deps, { staff, colleague }) => {
    await Promise.all([renewEvents(deps, colleague), renewStories(deps, staff)])
  },
}
