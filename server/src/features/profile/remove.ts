import { eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { users } from "../../db/schema/accounts.ts"
import type { Caller } from "../../http/endpoint.ts"
import { forgetUser as closeBloodBusiness } from "../blood/index.ts"
import { closeMerchant } from "../shops/index.ts"

/** What must happen before the row goes. Foreign keys then delete or anonymise everything else. */
const FAREWELLS = [closeBloodBusiness, closeMerchant]

export const removeAccount = (deps: Deps, caller: Caller): Promise<void> =>
  deps.db.transaction(async (tx) => {
    for (const farewell of FAREWELLS) await farewell(deps, tx, caller.id)
    await tx.delete(users).where(eq(users.id, caller.id))
  })
