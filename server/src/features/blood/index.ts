import type { Feature } from "../../core/feature.ts"
import { remindStaff } from "./ask-staff.ts"
import { expireOverdue } from "./close.ts"
import { endPauses } from "./donor.ts"
import { donorEndpoints } from "./endpoints/donor.ts"
import { requesterEndpoints } from "./endpoints/requester.ts"
import { staffEndpoints } from "./endpoints/staff.ts"
import { eraseOldContacts } from "./forget.ts"
import { listedHospitals } from "./hospitals.ts"

export { closeBloodActivity, forgetDonor } from "./forget.ts"

export const blood: Feature = {
  endpoints: [...donorEndpoints, ...requesterEndpoints, ...staffEndpoints],
  schedules: [
    { name: "expire-blood-requests", every: "minute", run: expireOverdue },
    { name: "remind-staff-of-blood", every: "minute", run: remindStaff },
    { name: "end-alert-pauses", every: "hour", run: endPauses },
    { name: "erase-old-blood-contacts", every: "hour", run: eraseOldContacts },
  ],
  // A mistake in hospitals.json should stop the start, not a family's request.
  start: (deps) => Promise.resolve(void listedHospitals(deps)),
}
