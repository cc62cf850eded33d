import { type Language, NOTIFICATION_TOGGLES, type NotificationKind } from "@meydan/contracts"
import { and, eq, gt, inArray, type SQL, sql } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { devices, users } from "../../db/schema/accounts.ts"
import { alertPauses, bloodRequests } from "../../db/schema/blood.ts"
import {
  type DonorAudience,
  inboxEntries,
  type NotificationRow,
} from "../../db/schema/notifications.ts"
import type { Push } from "../../ports/push-gateway.ts"
import { RECIPIENTS_PER_BATCH } from "./rules.ts"

export type Recipient = {
  id: string
  language: Language
  /** False if the user has switched this kind off. */
  isEnabled: boolean
  hasEmail: boolean
  devices: { token: string; platform: Push["platform"] }[]
}

/** Users who gave a blood group, chose alerts and have not paused them. */
export const listeningForAlerts = (now: Date): SQL =>
  sql`${users.bloodAlerts} and ${users.bloodGroup} is not null and not exists (
    select from ${alertPauses}
    where ${eq(alertPauses.userId, users.id)} and ${gt(alertPauses.until, now)})`

const isInAudience = (
  { bloodGroups, bloodRequestId }: DonorAudience,
  now: Date,
): SQL | undefined => {
  const requesterId = sql`(
    select ${bloodRequests.userId} from ${bloodRequests}
    where ${eq(bloodRequests.id, bloodRequestId)})`
  return and(
    listeningForAlerts(now),
    inArray(users.bloodGroup, bloodGroups),
    sql`${users.id} is distinct from ${requesterId}`,
  )
}

export const hasKindEnabled = (kind: NotificationKind): SQL<boolean> => {
  const toggle = NOTIFICATION_TOGGLES[kind]
  return toggle ? sql`${users[toggle]}` : sql`true`
}

const selectRecipients = (kind: NotificationKind, where: SQL | undefined): SQL => sql`
  select ${users.id}, ${users.language}, ${hasKindEnabled(kind)} as "isEnabled",
    ${users.email} is not null as "hasEmail",
    (select coalesce(json_agg(device), '[]') from (
      select ${devices.token}, ${devices.platform} from ${devices}
      where ${eq(devices.userId, users.id)}) as device) as devices
  from ${users} where ${where}
  order by ${users.id} limit ${RECIPIENTS_PER_BATCH}`

export const findRecipients = async (
  { db }: BaseDeps,
  kind: NotificationKind,
  ids: string[],
): Promise<Recipient[]> =>
  (await db.execute<Recipient>(selectRecipients(kind, inArray(users.id, ids)))).rows

/** The next batch in order of id, each with the notification now in their inbox. */
export const takeBatch = async (
  { db, clock }: BaseDeps,
  { id, kind, donors, createdAt }: NotificationRow,
  afterUserId: string | null,
): Promise<Recipient[]> => {
  const audience = donors
    ? isInAudience(donors, clock.now())
    : sql`${users.id} in (
        select ${inboxEntries.userId} from ${inboxEntries}
        where ${eq(inboxEntries.notificationId, id)})`
  const remaining = and(audience, afterUserId ? gt(users.id, afterUserId) : undefined)
  const { rows } = await db.execute<Recipient>(sql`
    with batch as (${selectRecipients(kind, remaining)}),
    filed as (
      insert into ${inboxEntries} (notification_id, user_id, created_at)
      select ${id}, id, ${createdAt} from batch on conflict do nothing)
    select * from batch order by id`)
  return rows
}
