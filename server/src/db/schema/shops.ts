import type { ShopCategory, VoucherStatus } from "@meydan/contracts"
import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"
import { users } from "./accounts.ts"

/** A merchant's business. It outlives their account, because other people's vouchers name it. */
export const shops = pgTable("shops", {
  id: primaryId(),
  merchantId: uuid()
    .unique("shops_merchant_unique")
    .references(() => users.id, { onDelete: "set null" }),
  /** Null, like the rest of the page, until the merchant fills it in. */
  name: text(),
  category: text().$type<ShopCategory>(),
  address: text(),
  openingHours: text(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  pictureId: uuid(),
  closedAt: instant(),
})
export type ShopRow = typeof shops.$inferSelect

/** What a campaign promises. A voucher keeps a copy, as it was when bought. */
const terms = () => ({
  title: text().notNull(),
  titleEn: text(),
  description: text().notNull(),
  descriptionEn: text(),
  pointsCost: integer().notNull(),
})

/** Kept after they end, for the shop's figures and the vouchers that name them. */
export const campaigns = pgTable(
  "campaigns",
  {
    id: primaryId(),
    shopId: uuid()
      .notNull()
      .references(() => shops.id),
    ...terms(),
    pictureId: uuid(),
    validUntil: instant().notNull(),
    limitPerPerson: integer().notNull(),
    /** Null for no limit. */
    stock: integer(),
    /** Vouchers that are waiting to be used or were used. */
    taken: integer().notNull().default(0),
    /** False while the merchant has paused it, and once it is taken down or the shop closes. */
    active: boolean().notNull().default(true),
    /** Set when staff take it down, which the merchant cannot undo. */
    takeDownReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check(
      "campaigns_within_stock",
      sql`${table.taken} between 0 and coalesce(${table.stock}, ${table.taken})`,
    ),
    index("campaigns_by_time").on(table.createdAt, table.id),
    index("campaigns_by_end").on(table.validUntil),
    index("campaigns_by_shop").on(table.shopId, table.createdAt, table.id),
  ],
)
export type CampaignRow = typeof campaigns.$inferSelect

/** Kept as the shop's books: its figures are counted from these. A deleted holder is unlinked. */
export const vouchers = pgTable(
  "vouchers",
  {
    id: primaryId(),
    campaignId: uuid()
      .notNull()
      .references(() => campaigns.id),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Numbers one person's vouchers of one campaign, so that parallel purchases collide. */
    turn: integer().notNull(),
    code: text().notNull().unique("vouchers_code_unique"),
    ...terms(),
    /** An `issued` voucher past `expiresAt` has expired, whether or not it is marked yet. */
    status: text().$type<VoucherStatus>().notNull().default("issued"),
    purchaseKey: text().notNull(),
    redeemKey: text(),
    reminded: boolean().notNull().default(false),
    issuedAt: instant().notNull(),
    expiresAt: instant().notNull(),
    redeemedAt: instant(),
  },
  (table) => [
    unique("vouchers_once_per_key").on(table.userId, table.purchaseKey),
    unique("vouchers_once_per_turn").on(table.campaignId, table.userId, table.turn),
    index("vouchers_by_holder").on(table.userId, table.issuedAt, table.id),
    index("vouchers_waiting")
      .on(table.expiresAt)
      .where(sql`${table.status} = 'issued'`),
  ],
)
export type VoucherRow = typeof vouchers.$inferSelect
