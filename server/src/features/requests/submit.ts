import { after, type CivicRequest, DAY, type NewRequest } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { requireQuota } from "../../core/quota.ts"
import { takeTurn } from "../../db/locks.ts"
import { civicRequests } from "../../db/schema/requests.ts"
import type { Caller } from "../../http/endpoint.ts"
import { attachPictures } from "../media/index.ts"
import { withTimeline } from "./read.ts"
import { searchTextOf } from "./rules.ts"

const REQUESTS_A_DAY = 120

/** Creates the request of a draft. Sending the same draft again gives the same request. */
export const submitRequest = (
  { db, clock }: BaseDeps,
  caller: Caller,
  draftKey: string,
  request: NewRequest,
): Promise<CivicRequest> =>
  db.transaction(async (tx) => {
    const key = `requests:${caller.id}`
    await takeTurn(tx, key)
    const [sent] = await tx
      .select()
      .from(civicRequests)
      .where(and(eq(civicRequests.userId, caller.id), eq(civicRequests.draftKey, draftKey)))
    if (sent) return withTimeline(tx, sent)

    const now = clock.now()
    await requireQuota(tx, now, { key, limit: REQUESTS_A_DAY, resetsAt: after(now, DAY) })
    await attachPictures(tx, caller, request.photoIds, { isPublic: false })
    const created = await tx
      .insert(civicRequests)
      .values({
        ...request,
        userId: caller.id,
        draftKey,
        searchText: searchTextOf(request),
        createdAt: now,
        updatedAt: now,
      })
      .returning()
    return withTimeline(tx, found(created))
  })
