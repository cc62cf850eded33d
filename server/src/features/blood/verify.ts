import { type BloodVerification, donorGroupsFor } from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import type { BloodRequestRow } from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"
import { recordStaffAction } from "../audit/index.ts"
import { alertDonors, notify } from "../notifications/index.ts"
import { retractNews } from "./ask-staff.ts"
import { donorAlert, opened } from "./messages.ts"
import { lockRequest, ownerOf, requireUnfinished, updateRequest } from "./store.ts"

export const verifyRequest = (
  deps: Deps,
  staff: Caller,
  id: string,
  { location, revision }: BloodVerification,
): Promise<BloodRequestRow> =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now()
    const current = await lockRequest(tx, staff, id)
    if (current.userId === staff.id) throw new AppError("own_blood_request_verified")
    requireUnfinished(current, now)
    // Already verified by a concurrent call, which sent the alert.
    if (current.status === "open") return current
    if (revision !== undefined && revision !== current.revision) {
      throw new AppError("blood_request_changed")
    }

    const request = await updateRequest(tx, id, {
      status: "open",
      verifiedBy: staff.id,
      verifiedAt: now,
      pin: location ?? current.pin,
    })
    await retractNews(deps, tx, request)
    const donors = { bloodGroups: donorGroupsFor(request.bloodGroup), bloodRequestId: id }
    const alertId = await alertDonors(deps, tx, donors, donorAlert(request))
    await notify(deps, tx, { to: ownerOf(request), ...opened(request) })
    await recordStaffAction(deps, tx, staff, {
      action: "blood_request.verified",
      subjectId: id,
      summary: {
        tr: `Kan çağrısı onaylandı: ${request.hospital}`,
        en: `Verified a blood request: ${request.hospital}`,
      },
    })
    return updateRequest(tx, id, { alertId })
  })
