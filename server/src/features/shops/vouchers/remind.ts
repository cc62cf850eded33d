import { after, VOUCHER_LAST_CALL } from "@meydan/contracts"
import { and, inArray, lte, not } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { vouchers } from "../../../db/schema/shops.ts"
import { notify } from "../../notifications/index.ts"
import { usable } from "../conditions.ts"

const BATCH = 100

const remindBatch = (deps: Deps): Promise<number> =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now()
    const due = tx
      .select({ id: vouchers.id })
      .from(vouchers)
      .where(
        and(
          usable(now),
          lte(vouchers.expiresAt, after(now, VOUCHER_LAST_CALL)),
          not(vouchers.reminded),
        ),
      )
      .limit(BATCH)
      .for("no key update", { skipLocked: true })
    const reminded = await tx
      .update(vouchers)
      .set({ reminded: true })
      .where(inArray(vouchers.id, due))
      .returning()
    for (const { userId, title, titleEn, expiresAt } of reminded) {
      const clock = deps.town.time.clockOf(expiresAt)
      await notify(deps, tx, {
        to: userId ?? [],
        kind: "reward",
        title: { tr: "Kuponunuzun süresi doluyor", en: "Your voucher expires soon" },
        body: {
          tr: `${title}: son kullanım saati ${clock}.`,
          en: `${titleEn ?? title}: use it by ${clock}.`,
        },
        link: "wallet",
      })
    }
    return reminded.length
  })

export const remindOfVouchers = async (deps: Deps): Promise<void> => {
  if ((await remindBatch(deps)) >= BATCH) await remindOfVouchers(deps)
}
