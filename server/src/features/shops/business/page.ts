import type { Shop, ShopDraft } from "@meydan/contracts"
import { and, eq, isNull } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { AppError, found } from "../../../core/errors.ts"
import type { Transaction } from "../../../db/connect.ts"
import { takeTurn } from "../../../db/locks.ts"
import { users } from "../../../db/schema/accounts.ts"
import { type ShopRow, shops } from "../../../db/schema/shops.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { replacePictures } from "../../media/index.ts"
import { presentShop } from "../present.ts"

/** Makes a merchant's own changes and the closing of their shop run one after another. */
export const holdShop = (tx: Transaction, merchantId: string): Promise<void> =>
  takeTurn(tx, `shop:${merchantId}`)

/** The merchant's shop, opened if need be. Refuses one whose role went while their call waited. */
export const enterShop = async (tx: Transaction, merchant: Caller): Promise<ShopRow> => {
  await holdShop(tx, merchant.id)
  const [user] = await tx.select({ role: users.role }).from(users).where(eq(users.id, merchant.id))
  if (user?.role !== "merchant") throw new AppError("forbidden")
  return found(
    await tx
      .insert(shops)
      .values({ merchantId: merchant.id })
      .onConflictDoUpdate({ target: shops.merchantId, set: { closedAt: null } })
      .returning(),
  )
}

export const readOwnShop = async ({ db }: Deps, merchant: Caller): Promise<Shop> =>
  presentShop(await db.transaction((tx) => enterShop(tx, merchant)))

export const saveShop = (
  { db }: Deps,
  merchant: Caller,
  { point, ...page }: ShopDraft,
): Promise<Shop> =>
  db.transaction(async (tx) => {
    const shop = await enterShop(tx, merchant)
    const pictures = { before: [shop.pictureId], after: [page.pictureId] }
    await replacePictures(tx, merchant, pictures, { isPublic: true })
    const saved = await tx
      .update(shops)
      .set({ ...page, ...point })
      .where(eq(shops.id, shop.id))
      .returning()
    return presentShop(found(saved))
  })

export const readShop = async ({ db }: Deps, id: string): Promise<Shop> => {
  const open = await db
    .select()
    .from(shops)
    .where(and(eq(shops.id, id), isNull(shops.closedAt)))
  return presentShop(found(open))
}
