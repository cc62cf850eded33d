import type { Role } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { type UserRow, users } from "../../db/schema/accounts.ts"
import { closeMerchant } from "../shops/index.ts"

export const setRole = async (
  deps: BaseDeps,
  tx: Transaction,
  user: UserRow,
  role: Role,
): Promise<void> => {
  if (user.role === "merchant" && role !== "merchant") await closeMerchant(deps, tx, user.id)
  await tx.update(users).set({ role }).where(eq(users.id, user.id))
}
