import { eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { deleteUserQuotas } from "../../core/quota.ts"
import { users } from "../../db/schema/accounts.ts"
import type { Caller } from "../../http/endpoint.ts"
import { closeBloodActivity } from "../blood/index.ts"
import { deleteUserNotifications } from "../notifications/index.ts"
import { closeMerchant, deleteUnusedVouchers } from "../shops/index.ts"

/** Foreign keys delete or anonymise the user's rows in every table that is not handled here. */
export const removeAccount = (deps: Deps, caller: Caller): Promise<void> =>
  deps.db.transaction(async (tx) => {
    await deleteUnusedVouchers(deps, tx, caller.id)
    await closeBloodActivity(deps, tx, caller.id)
    await closeMerchant(deps, tx, caller.id)
    await deleteUserNotifications(tx, caller.id)
    await deleteUserQuotas(tx, caller.id)
    await tx.delete(users).where(eq(users.id, caller.id))
  })
