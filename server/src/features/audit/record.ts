import type { Wording } from "@meydan/contracts"
import type { BaseDeps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { staffActions } from "../../db/schema/audit.ts"
import type { Caller } from "../../http/endpoint.ts"

type StaffAction = { action: `${string}.${string}`; subjectId: string; summary: Wording }

/** Call it in the action's own transaction, so that nothing is done without a record. */
export const recordStaffAction = async (
  { clock }: BaseDeps,
  tx: Transaction,
  staff: Caller,
  action: StaffAction,
): Promise<void> => {
  await tx.insert(staffActions).values({ ...action, staffId: staff.id, createdAt: clock.now() })
}
