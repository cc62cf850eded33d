import type { BloodGroup, Language, Role } from "@meydan/contracts"
import { sql } from "drizzle-orm"
import {
  type AnyPgColumn,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"

export const users = pgTable(
  "users",
  {
    id: primaryId(),
    role: text().$type<Role>().notNull().default("resident"),
    displayName: text().notNull().default(""),
    phone: text().unique(),
    email: text().unique(),
    language: text().$type<Language>().notNull().default("tr"),
    bloodGroup: text().$type<BloodGroup>(),
    bloodConsentAt: instant(),
    bloodAlerts: boolean().notNull().default(false),
    requestAlerts: boolean().notNull().default(true),
    rewardAlerts: boolean().notNull().default(true),
    staffBloodAlerts: boolean().notNull().default(true),
    inviteCode: text().notNull().unique("users_invite_code_unique"),
    invitedBy: uuid().references((): AnyPgColumn => users.id, { onDelete: "set null" }),
    points: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    check("users_points_not_negative", sql`${table.points} >= 0`),
    index("users_by_joining").on(table.createdAt),
    index("users_listening_for_blood")
      .on(table.id, table.bloodGroup)
      .where(sql`${table.bloodAlerts}`),
    index("users_donors_by_group")
      .on(table.bloodGroup)
      .where(sql`${table.bloodAlerts}`),
    index("users_by_inviter")
      .on(table.invitedBy)
      .where(sql`${table.invitedBy} is not null`),
    index("users_with_a_role")
      .on(table.role)
      .where(sql`${table.role} <> 'resident'`),
  ],
)
export type UserRow = typeof users.$inferSelect

/** A column for the user a row belongs to. The row goes when the account does. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" })

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: primaryId(),
    addressHash: text().notNull(),
    codeHash: text().notNull(),
    wrongTries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index("sign_in_codes_by_address").on(table.addressHash)],
)

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    userId: ownerId(),
    refreshHash: text().notNull().unique("sessions_refresh_hash_unique"),
    previousHash: text(),
    rotatedAt: instant().notNull(),
  },
  (table) => [
    index("sessions_by_user").on(table.userId),
    index("sessions_by_previous_hash").on(table.previousHash),
  ],
)

/** Where pushes go. A device belongs to a sign-in, so signing out ends pushes to it. */
export const devices = pgTable(
  "devices",
  {
    token: text().primaryKey(),
    platform: text().$type<"android" | "ios">().notNull(),
    userId: ownerId(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    registeredAt: instant().notNull(),
  },
  (table) => [
    index("devices_by_user").on(table.userId),
    index("devices_by_session").on(table.sessionId),
  ],
)
