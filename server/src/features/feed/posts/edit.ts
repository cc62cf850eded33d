import type { Post, PostContent, PostRef, PostType } from "@meydan/contracts"
import type { Deps } from "../../../core/deps.ts"
import { found } from "../../../core/errors.ts"
import { posts } from "../../../db/schema/feed.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { recordStaffAction } from "../../audit/index.ts"
import { attachPictures, releasePictures, replacePictures } from "../../media/index.ts"
import { editorialAction } from "../editorial-action.ts"
import { presentPost } from "./present.ts"
import { isPost } from "./read.ts"

type Columns = Omit<typeof posts.$inferInsert, "type" | "publishedAt">

const columnsOf = (content: PostContent): Columns =>
  "venue" in content
    ? { ...content, startsAt: new Date(content.startsAt), endsAt: new Date(content.endsAt) }
    : content

export const publishPost = (
  deps: Deps,
  staff: Caller,
  type: PostType,
  content: PostContent,
): Promise<Post> =>
  deps.db.transaction(async (tx) => {
    await attachPictures(tx, staff, [content.imageId], { isPublic: true })
    const values = { ...columnsOf(content), type, publishedAt: deps.clock.now() }
    const post = found(await tx.insert(posts).values(values).returning())
    await recordStaffAction(deps, tx, staff, editorialAction("published", post))
    return presentPost(post)
  })

/** An edit keeps the post's place in the feed, so nobody who is paging meets it twice. */
export const revisePost = (
  deps: Deps,
  staff: Caller,
  ref: PostRef,
  content: PostContent,
): Promise<Post> =>
  deps.db.transaction(async (tx) => {
    const old = found(await tx.select().from(posts).where(isPost(ref)).for("update"))
    const pictures = { before: [old.imageId], after: [content.imageId] }
    await replacePictures(tx, staff, pictures, { isPublic: true })
    const post = found(
      await tx.update(posts).set(columnsOf(content)).where(isPost(ref)).returning(),
    )
    await recordStaffAction(deps, tx, staff, editorialAction("edited", post))
    return presentPost(post)
  })

export const removePost = (deps: Deps, staff: Caller, ref: PostRef): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const post = found(await tx.delete(posts).where(isPost(ref)).returning())
    await releasePictures(tx, [post.imageId])
    await recordStaffAction(deps, tx, staff, editorialAction("deleted", post))
  })
