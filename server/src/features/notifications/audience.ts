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

export const findRecipients = async (
  { db }: BaseDeps,
  kind: NotificationKind,
  userIds: string[],
): Promise<Recipient[]> => {
  const { rows } = await db.execute<Recipient>(sql`
    select ${users.id}, ${users.language}, ${hasKindEnabled(kind)} as "isEnabled",
      ${users.email} is not null as "hasEmail",
      (select coalesce(json_agg(device), '[]') from (
        select ${devices.token}, ${devices.platform} from ${devices}
        where ${eq(devices.userId, users.id)}) as device) as devices
    from ${users} where ${users.id} = any(${sql.param(userIds)})`)
  return rows
}

/** Sorts after every user id, so a completed fan-out stores no recipient's id as its cursor. */
export const FINAL_CURSOR = "ffffffff-ffff-ffff-ffff-ffffffffffff"

export type Batch = { recipients: Recipient[]; nextCursor: string }

/** Returns the recipients after `cursor` in id order, and writes their inbox rows. Idempotent. */
export const loadBatch = async (
  deps: BaseDeps,
  { id, kind, donors, createdAt }: NotificationRow,
  cursor: string | null,
): Promise<Batch> => {
  const audience = donors
    ? isInAudience(donors, deps.clock.now())
    : sql`${users.id} in (
        select ${inboxEntries.userId} from ${inboxEntries}
        where ${eq(inboxEntries.notificationId, id)})`
  const { rows } = await deps.db.execute<{ id: string }>(sql`
    select ${users.id} from ${users}
    where ${and(audience, cursor ? gt(users.id, cursor) : undefined)}
    order by ${users.id} limit ${RECIPIENTS_PER_BATCH}`)
  const userIds = rows.map((row) => row.id)

  const [recipients] = await Promise.all([
    findRecipients(deps, kind, userIds),
    // Named recipients received their inbox rows in the transaction that created the notification.
    donors &&
      deps.db.execute(sql`
        insert into ${inboxEntries} (notification_id, user_id, created_at)
        select ${id}, unnest(${sql.param(userIds)}::uuid[]), ${createdAt}
        on conflict do nothing`),
  ])
  return {
    recipients: recipients.filter(({ isEnabled }) => isEnabled),
    nextCursor: userIds[RECIPIENTS_PER_BATCH - 1] ?? FINAL_CURSOR,
  }
}
