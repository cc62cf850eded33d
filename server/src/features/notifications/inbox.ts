import {
  after,
  DAY,
  type InboxItem,
  type InboxReading,
  type InboxSummary,
  type Page,
  type PageQuery,
} from "@meydan/contracts"
import { and, desc, eq, inArray, isNull, lt, ne, not, notExists, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { newestFirst } from "../../db/paging.ts"
import { inboxEntries, notifications } from "../../db/schema/notifications.ts"
import type { Caller } from "../../http/endpoint.ts"
import { stillTrue } from "./record.ts"

const KEPT_FOR = 90 * DAY
const CLEARED_AT_ONCE = 200

const itemColumns = {
  id: notifications.id,
  kind: notifications.kind,
  title: notifications.title,
  body: notifications.body,
  link: notifications.link,
  validUntil: notifications.validUntil,
  read: inboxEntries.read,
  createdAt: inboxEntries.createdAt,
}

const itsNotification = eq(notifications.id, inboxEntries.notificationId)

type ItemRow = Omit<InboxItem, "outdated" | "createdAt"> & {
  validUntil: Date | null
  createdAt: Date
}

const present = ({ validUntil, createdAt, ...item }: ItemRow, now: Date): InboxItem => ({
  ...item,
  outdated: validUntil !== null && validUntil <= now,
  createdAt: createdAt.toISOString(),
})

export const listInbox = async (
  { db, clock }: Deps,
  caller: Caller,
  query: PageQuery,
): Promise<Page<InboxItem>> => {
  const paging = newestFirst(inboxEntries.createdAt, inboxEntries.notificationId, query)
  const rows = await db
    .select(itemColumns)
    .from(inboxEntries)
    .innerJoin(notifications, itsNotification)
    .where(and(eq(inboxEntries.userId, caller.id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.toPage(
    rows,
    (row) => row.createdAt,
    (row) => present(row, clock.now()),
  )
}

export const summariseInbox = async (
  { db, clock }: Deps,
  caller: Caller,
): Promise<InboxSummary> => {
  const [newest] = await db
    .select({ item: itemColumns, unread: sql<number>`(count(*) over ())::int` })
    .from(inboxEntries)
    .innerJoin(notifications, itsNotification)
    .where(and(eq(inboxEntries.userId, caller.id), not(inboxEntries.read), stillTrue(clock.now())))
    .orderBy(desc(inboxEntries.notificationId))
    .limit(1)
  return {
    unread: newest?.unread ?? 0,
    newestUnread: newest ? present(newest.item, clock.now()) : null,
  }
}

export const markNotificationsRead = async (
  { db }: Deps,
  caller: Caller,
  { id, link }: InboxReading,
): Promise<void> => {
  await db
    .update(inboxEntries)
    .set({ read: true })
    .from(notifications)
    .where(
      and(
        itsNotification,
        eq(inboxEntries.userId, caller.id),
        not(inboxEntries.read),
        id === undefined ? undefined : eq(notifications.id, id),
        link === undefined ? undefined : eq(notifications.link, link),
      ),
    )
}

/** Runs before an account is deleted. Deletes the notifications that were sent to no one else. */
export const deleteUserNotifications = async (tx: Transaction, userId: string): Promise<void> => {
  const receivedIds = tx
    .select({ id: inboxEntries.notificationId })
    .from(inboxEntries)
    .where(eq(inboxEntries.userId, userId))
  const otherRecipients = tx
    .select()
    .from(inboxEntries)
    .where(and(itsNotification, ne(inboxEntries.userId, userId)))
  await tx.delete(notifications).where(
    and(
      inArray(notifications.id, receivedIds),
      // A donor alert holds no personal data, and staff read its delivery counts.
      isNull(notifications.donors),
      notExists(otherRecipients),
    ),
  )
}

/** A few at a time, because each takes its inbox entries with it. */
export const clearOldNotifications = async ({ db, clock }: Deps): Promise<void> => {
  const old = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(lt(notifications.createdAt, after(clock.now(), -KEPT_FOR)))
    .limit(CLEARED_AT_ONCE)
  for (;;) {
    const { rowCount } = await db.delete(notifications).where(inArray(notifications.id, old))
    if (rowCount !== CLEARED_AT_ONCE) return
  }
}
