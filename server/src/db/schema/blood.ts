import type { BloodGroup, BloodRequestStatus, OfferStatus, Point } from "@meydan/contracts"
import { sql } from "drizzle-orm"
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"
import { ownerId, users } from "./accounts.ts"
import { notifications } from "./notifications.ts"

/** Kept for forwarded links and donors' histories, but without its phone number and note. */
export const bloodRequests = pgTable(
  "blood_requests",
  {
    id: primaryId(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    bloodGroup: text().$type<BloodGroup>().notNull(),
    units: integer().notNull(),
    hospital: text().notNull(),
    /** Set by staff, for a hospital that the town's folder does not place. */
    pin: jsonb().$type<Point>(),
    contactPhone: text(),
    note: text(),
    deadline: instant().notNull(),
    status: text().$type<BloodRequestStatus>().notNull().default("pending"),
    revision: integer().notNull().default(1),
    pendingSince: instant().notNull(),
    remindersSent: integer().notNull().default(0),
    verifiedBy: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Null until staff have checked the present group and hospital. */
    verifiedAt: instant(),
    alertId: bigint({ mode: "number" }).references(() => notifications.id, {
      onDelete: "set null",
    }),
    removalReason: text(),
    closedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("blood_requests_by_owner").on(table.userId, table.createdAt, table.id),
    index("blood_requests_by_status").on(table.status, table.deadline),
    index("blood_requests_by_verifier").on(table.verifiedBy),
    index("blood_requests_by_alert").on(table.alertId),
    index("blood_requests_pinned")
      .on(table.hospital, table.createdAt)
      .where(sql`${table.pin} is not null`),
    index("blood_requests_to_erase")
      .on(table.closedAt)
      .where(sql`${table.contactPhone} is not null`),
  ],
)
export type BloodRequestRow = typeof bloodRequests.$inferSelect

const requestId = () =>
  uuid()
    .notNull()
    .references(() => bloodRequests.id, { onDelete: "cascade" })

/** A donor's own history, so it lasts as long as the account. */
export const donationOffers = pgTable(
  "donation_offers",
  {
    id: primaryId(),
    bloodRequestId: requestId(),
    userId: ownerId(),
    status: text().$type<OfferStatus>().notNull(),
    /** After a donation, the first day on which the donor may give again. */
    restEndsOn: date(),
    changedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("donation_offers_once").on(table.bloodRequestId, table.userId),
    index("donation_offers_by_donor").on(table.userId, table.changedAt),
  ],
)
export type DonationOfferRow = typeof donationOffers.$inferSelect

/** Who was shown a request's phone number, and on which of the town's days. */
export const contactReveals = pgTable(
  "contact_reveals",
  {
    bloodRequestId: requestId(),
    userId: ownerId(),
    day: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.bloodRequestId, table.userId, table.day] }),
    index("contact_reveals_by_user").on(table.userId),
    index("contact_reveals_by_time").on(table.createdAt),
  ],
)

/** A donor's rest from alerts. The row goes when its end has been announced. */
export const alertPauses = pgTable(
  "alert_pauses",
  { userId: ownerId().primaryKey(), until: instant().notNull() },
  (table) => [index("alert_pauses_by_end").on(table.until)],
)
