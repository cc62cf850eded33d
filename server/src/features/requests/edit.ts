import { type CivicRequest, isRequestEditable, type RequestEdit } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import type { Transaction } from "../../db/connect.ts"
import { civicRequests, type RequestRow } from "../../db/schema/requests.ts"
import type { Caller } from "../../http/endpoint.ts"
import { releasePictures, replacePictures } from "../media/index.ts"
import { withdrawNotifications } from "../notifications/index.ts"
import { topicOf } from "./messages.ts"
import { holdOwnRequest, withTimeline } from "./read.ts"
import { searchTextOf, standingDetails } from "./rules.ts"

const holdEditable = async (tx: Transaction, caller: Caller, id: string): Promise<RequestRow> => {
  const request = await holdOwnRequest(tx, caller, id)
  if (isRequestEditable(request)) return request
  throw new AppError("request_locked", standingDetails(request))
}

export const editRequest = (
  { db, clock }: BaseDeps,
  caller: Caller,
  id: string,
  edit: RequestEdit,
): Promise<CivicRequest> =>
  db.transaction(async (tx) => {
    const request = await holdEditable(tx, caller, id)
    const edited = { ...request, ...edit }
    const photos = { before: request.photoIds, after: edited.photoIds }
    await replacePictures(tx, caller, photos, { isPublic: false })
    const saved = await tx
      .update(civicRequests)
      .set({
        ...edit,
        searchText: searchTextOf(edited),
        revision: request.revision + 1,
        updatedAt: clock.now(),
      })
      .where(eq(civicRequests.id, id))
      .returning()
    return withTimeline(tx, found(saved))
  })

export const withdrawRequest = (deps: BaseDeps, caller: Caller, id: string): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const request = await holdEditable(tx, caller, id)
    await releasePictures(tx, request.photoIds)
    await withdrawNotifications(deps, tx, topicOf(request))
    await tx.delete(civicRequests).where(eq(civicRequests.id, id))
  })
