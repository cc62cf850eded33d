import { and, lte, type SQL } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { type BloodRequestRow, bloodRequests, donationOffers } from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"
import { recordStaffAction } from "../audit/index.ts"
import { notify } from "../notifications/index.ts"
import { retractNews } from "./ask-staff.ts"
import { expired, noNeedToCome, removed } from "./messages.ts"
import {
  comingTo,
  lockOwnRequest,
  lockRequest,
  notClosed,
  ownerOf,
  requireUnfinished,
  updateRequest,
} from "./store.ts"

type Ending = { status: "fulfilled" | "expired" | "removed"; removalReason?: string }

/** However a request ends, its alerts stop, and those who were coming are told not to. */
export const close = async (
  deps: BaseDeps,
  tx: Transaction,
  id: string,
  ending: Ending,
): Promise<BloodRequestRow> => {
  const request = await updateRequest(tx, id, { ...ending, closedAt: deps.clock.now() })
  await retractNews(deps, tx, request)
  const coming = await tx.select().from(donationOffers).where(comingTo(request))
  await notify(deps, tx, { to: coming.map(({ userId }) => userId), ...noNeedToCome(request) })
  return request
}

export const lockNotClosed = (tx: Transaction, which: SQL): Promise<BloodRequestRow[]> =>
  tx
    .select()
    .from(bloodRequests)
    .where(and(notClosed, which))
    .orderBy(bloodRequests.id)
    .for("no key update")

export const closeOwnRequest = (
  deps: BaseDeps,
  caller: Caller,
  id: string,
  status: "fulfilled" | "removed",
): Promise<BloodRequestRow> =>
  deps.db.transaction(async (tx) => {
    const request = await lockOwnRequest(tx, caller, id)
    if (request.status === status) return request
    requireUnfinished(request, deps.clock.now())
    return close(deps, tx, id, { status })
  })

export const removeRequest = (
  deps: BaseDeps,
  staff: Caller,
  id: string,
  reason: string,
): Promise<BloodRequestRow> =>
  deps.db.transaction(async (tx) => {
    requireUnfinished(await lockRequest(tx, staff, id), deps.clock.now())
    const request = await close(deps, tx, id, { status: "removed", removalReason: reason })
    await notify(deps, tx, { to: ownerOf(request), ...removed(request, reason) })
    await recordStaffAction(deps, tx, staff, {
      action: "blood_request.removed",
      subjectId: id,
      summary: {
        tr: `Kan çağrısı kaldırıldı: ${request.hospital}`,
        en: `Removed a blood request: ${request.hospital}`,
      },
    })
    return request
  })

export const expireOverdue = (deps: BaseDeps): Promise<void> =>
  deps.db.transaction(async (tx) => {
    for (const { id } of await lockNotClosed(tx, lte(bloodRequests.deadline, deps.clock.now()))) {
      const request = await close(deps, tx, id, { status: "expired" })
      await notify(deps, tx, { to: ownerOf(request), ...expired(request) })
    }
  })
