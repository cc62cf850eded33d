import type { MerchantAccount } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { type UserRow, users } from "../../db/schema/accounts.ts"
import type { Caller } from "../../http/endpoint.ts"
import { findOrCreateAccount, requireAddress } from "../accounts/index.ts"
import { recordStaffAction } from "../audit/index.ts"
import { setRole } from "./set-role.ts"

const isMerchant = eq(users.role, "merchant")

const present = ({ id, displayName, email, phone }: UserRow): MerchantAccount => ({
  id,
  displayName,
  address: email ?? phone ?? "",
})

export const listMerchants = async ({ db }: Deps): Promise<MerchantAccount[]> =>
  (await db.select().from(users).where(isMerchant).orderBy(users.displayName, users.id)).map(
    present,
  )

export const grantMerchant = (deps: Deps, staff: Caller, typed: string): Promise<MerchantAccount> =>
  deps.db.transaction(async (tx) => {
    const address = requireAddress(typed, deps.town.country)
    const { user } = await findOrCreateAccount(tx, deps.clock.now(), address)
    if (user.role === "staff") throw new AppError("already_staff")
    if (user.role === "merchant") return present(user)
    await setRole(deps, tx, user, "merchant")
    await recordStaffAction(deps, tx, staff, {
      action: "merchant.granted",
      subjectId: user.id,
      summary: { tr: "İşletme yetkisi verildi", en: "Merchant role granted" },
    })
    return present(user)
  })

export const revokeMerchant = (deps: Deps, staff: Caller, id: string): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const user = found(
      await tx
        .select()
        .from(users)
        .where(and(eq(users.id, id), isMerchant)),
    )
    await setRole(deps, tx, user, "resident")
    await recordStaffAction(deps, tx, staff, {
      action: "merchant.revoked",
      subjectId: id,
      summary: { tr: "İşletme yetkisi kaldırıldı", en: "Merchant role revoked" },
    })
  })
