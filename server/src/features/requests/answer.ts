import { type CivicRequest, NEXT_REQUEST_STATUSES, type RequestAnswer } from "@meydan/contracts"
import { and, eq, gt } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import type { Transaction } from "../../db/connect.ts"
import { civicRequests, type RequestRow, requestUpdates } from "../../db/schema/requests.ts"
import type { Caller } from "../../http/endpoint.ts"
import { recordStaffAction } from "../audit/index.ts"
import { attachPictures } from "../media/index.ts"
import { notify } from "../notifications/index.ts"
import { settleTasks } from "../tasks/index.ts"
import { answerMessage, answerSummary } from "./messages.ts"
import { withTimeline } from "./read.ts"
import { standingDetails } from "./rules.ts"

const findRequest = async (tx: Transaction, id: string): Promise<RequestRow> =>
  found(await tx.select().from(civicRequests).where(eq(civicRequests.id, id)))

/** Tells whoever lost a race what has happened since the revision that they read. */
const overtaken = async (tx: Transaction, id: string, revision: number): Promise<AppError> => {
  const request = await findRequest(tx, id)
  const since = and(eq(requestUpdates.requestId, id), gt(requestUpdates.revision, revision))
  const answered = (await tx.$count(requestUpdates, since)) > 0
  return new AppError(
    answered ? "request_answered_meanwhile" : "request_edited_meanwhile",
    standingDetails(request),
  )
}

/** The update names the revision that was read, so of two changes at once only one finds its row. */
const advance = async (
  tx: Transaction,
  now: Date,
  { id, status, revision }: RequestRow,
  { toStatus, revision: seen = revision }: RequestAnswer,
): Promise<RequestRow> => {
  if (seen !== revision) throw await overtaken(tx, id, seen)
  if (toStatus && !NEXT_REQUEST_STATUSES[status].includes(toStatus)) {
    throw new AppError("request_move_refused", standingDetails({ status, revision }))
  }
  const [advanced] = await tx
    .update(civicRequests)
    .set({
      status: toStatus ?? status,
      revision: revision + 1,
      updatedAt: now,
      ...(toStatus === "resolved" && { resolvedAt: now }),
    })
    .where(and(eq(civicRequests.id, id), eq(civicRequests.revision, revision)))
    .returning()
  if (!advanced) throw await overtaken(tx, id, revision)
  return advanced
}

/** Staff reply to a request, and may move it to its next status. */
export const answerRequest = (
  deps: Deps,
  staff: Caller,
  id: string,
  answer: RequestAnswer,
): Promise<CivicRequest> =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now()
    const before = await findRequest(tx, id)
    const request = await advance(tx, now, before, answer)
    await attachPictures(tx, staff, [answer.photoId], { isPublic: false })
    await tx.insert(requestUpdates).values({
      requestId: id,
      revision: request.revision,
      staffId: staff.id,
      fromStatus: before.status,
      toStatus: request.status,
      message: answer.message,
      photoId: answer.photoId,
      createdAt: now,
    })
    await recordStaffAction(deps, tx, staff, {
      action: answer.toStatus ? "request.status_changed" : "request.replied",
      subjectId: request.id,
      summary: answerSummary(request, answer),
    })
    if (request.userId) {
      await notify(deps, tx, { to: request.userId, ...answerMessage(request, answer) })
      if (answer.toStatus === "in_progress") await settleTasks(deps, tx, request.userId)
    }
    return withTimeline(tx, request)
  })
