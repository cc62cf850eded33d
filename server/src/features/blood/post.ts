import type { Language, NewBloodRequest } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { takeTurn } from "../../db/locks.ts"
import { type BloodRequestRow, bloodRequests } from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"
import { askStaffToCheck } from "./ask-staff.ts"
import { checkedFields } from "./fields.ts"
import { resolveHospital } from "./hospitals.ts"
import { isRepeat, UNFINISHED_PER_USER } from "./rules.ts"
import { unfinishedAt } from "./store.ts"

export const postRequest = (
  deps: Deps,
  caller: Caller,
  input: NewBloodRequest,
  language: Language,
): Promise<BloodRequestRow> =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now()
    const posting = {
      ...input,
      ...checkedFields(deps, input, language),
      ...(await resolveHospital(deps, tx, input.hospital)),
    }

    await takeTurn(tx, `blood-requests:${caller.id}`)
    const unfinished = await tx
      .select()
      .from(bloodRequests)
      .where(and(eq(bloodRequests.userId, caller.id), unfinishedAt(now)))
    const earlier = unfinished.find((request) => isRepeat(request, posting))
    if (earlier) return earlier
    if (unfinished.length >= UNFINISHED_PER_USER) {
      throw new AppError("too_many_blood_requests", { limit: UNFINISHED_PER_USER })
    }

    const request = found(
      await tx
        .insert(bloodRequests)
        .values({ ...posting, userId: caller.id, pendingSince: now, createdAt: now })
        .returning(),
    )
    await askStaffToCheck(deps, tx, caller, request)
    return request
  })
