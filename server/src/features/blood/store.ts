import { bloodStatusAt, needsBlood } from "@meydan/contracts"
import { and, eq, gt, inArray, type SQL } from "drizzle-orm"
import { AppError, found } from "../../core/errors.ts"
import type { Transaction } from "../../db/connect.ts"
import { type BloodRequestRow, bloodRequests, donationOffers } from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"

/** Far more than any town has at once. It keeps a flood of requests from slowing every reader. */
export const MOST_LISTED = 500

export const notClosed = inArray(bloodRequests.status, ["pending", "open"])

export const unfinishedAt = (now: Date, status?: "pending" | "open"): SQL | undefined =>
  and(status ? eq(bloodRequests.status, status) : notClosed, gt(bloodRequests.deadline, now))

export const comingTo = ({ id }: BloodRequestRow): SQL | undefined =>
  and(eq(donationOffers.bloodRequestId, id), eq(donationOffers.status, "coming"))

/** Nobody, once the account is deleted. */
export const ownerOf = ({ userId }: BloodRequestRow): string[] => (userId ? [userId] : [])

export const manages = (caller: Caller | undefined, request: BloodRequestRow): boolean =>
  caller !== undefined && (caller.role === "staff" || caller.id === request.userId)

/** Until staff have verified it, nobody else can tell that a request exists. */
export const requireVisible = (caller: Caller | undefined, request: BloodRequestRow): void => {
  if (!request.verifiedAt && !manages(caller, request)) throw new AppError("not_found")
}

export const requireUnfinished = (request: BloodRequestRow, now: Date): void => {
  if (!needsBlood(bloodStatusAt(request, now))) throw new AppError("blood_request_closed")
}

/** Every change to a request or its offers holds this lock, so they happen one at a time. */
export const lockRequest = async (
  tx: Transaction,
  caller: Caller,
  id: string,
): Promise<BloodRequestRow> => {
  const request = found(
    await tx.select().from(bloodRequests).where(eq(bloodRequests.id, id)).for("no key update"),
  )
  requireVisible(caller, request)
  return request
}

export const lockOwnRequest: typeof lockRequest = async (tx, caller, id) => {
  const request = await lockRequest(tx, caller, id)
  if (request.userId !== caller.id) throw new AppError("forbidden")
  return request
}

export const updateRequest = async (
  tx: Transaction,
  id: string,
  changes: Partial<BloodRequestRow>,
): Promise<BloodRequestRow> =>
  found(await tx.update(bloodRequests).set(changes).where(eq(bloodRequests.id, id)).returning())
