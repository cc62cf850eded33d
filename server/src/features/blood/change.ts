import type { BloodRequestChange, Language } from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { type BloodRequestRow, donationOffers } from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"
import { keepNotificationsUntil, notify } from "../notifications/index.ts"
import { askStaffToCheck, retractNews } from "./ask-staff.ts"
import { checkedFields } from "./fields.ts"
import { resolveHospital } from "./hospitals.ts"
import { holdOn, topicOf } from "./messages.ts"
import { isSameNeed } from "./rules.ts"
import { comingTo, lockOwnRequest, requireUnfinished, updateRequest } from "./store.ts"

const sendBackToStaff = async (
  deps: Deps,
  tx: Transaction,
  owner: Caller,
  asItWas: BloodRequestRow,
): Promise<BloodRequestRow> => {
  const now = deps.clock.now()
  const request = await updateRequest(tx, asItWas.id, {
    status: "pending",
    verifiedAt: null,
    verifiedBy: null,
    alertId: null,
    // One that was already waiting keeps its place in the queue.
    ...(asItWas.status === "open" && { pendingSince: now, remindersSent: 0 }),
  })
  await retractNews(deps, tx, request)
  await askStaffToCheck(deps, tx, owner, request)

  const released = await tx
    .update(donationOffers)
    .set({ status: "withdrew", changedAt: now })
    .where(comingTo(request))
    .returning()
  await notify(deps, tx, { to: released.map(({ userId }) => userId), ...holdOn(asItWas) })
  return request
}

export const changeRequest = (
  deps: Deps,
  caller: Caller,
  id: string,
  change: BloodRequestChange,
  language: Language,
): Promise<BloodRequestRow> =>
  deps.db.transaction(async (tx) => {
    const asItWas = await lockOwnRequest(tx, caller, id)
    requireUnfinished(asItWas, deps.clock.now())
    const wanted = { ...asItWas, ...change }
    const sameNeed = isSameNeed(asItWas, wanted)
    const request = await updateRequest(tx, id, {
      bloodGroup: wanted.bloodGroup,
      units: wanted.units,
      revision: asItWas.revision + 1,
      ...checkedFields(deps, wanted, language),
      ...(!sameNeed && (await resolveHospital(deps, tx, wanted.hospital))),
    })
    if (!sameNeed) return sendBackToStaff(deps, tx, caller, asItWas)
    await keepNotificationsUntil(deps, tx, topicOf(request), request.deadline)
    return request
  })
