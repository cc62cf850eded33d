import type { NotificationKind, Wording } from "@meydan/contracts"
import { and, eq, type SQL, sql } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import type { Transaction } from "../../db/connect.ts"
import { users } from "../../db/schema/accounts.ts"
import { type DonorAudience, inboxEntries, notifications } from "../../db/schema/notifications.ts"
import { fanOut } from "./fan-out.ts"
import { stillTrue } from "./record.ts"
import { getJobPriority } from "./rules.ts"

export type Message = {
  kind: NotificationKind
  title: Wording
  body: Wording
  /** The screen to open, as a path under `meydan://`. */
  link: string
  /** A page on this server, which mail and SMS link to. */
  publicPath?: string
  /** A name by which `withdrawNotifications` finds it. */
  topic?: string
  /** From then on it is not sent, and inboxes show it as outdated. */
  validUntil?: Date
}

const insertNotification = async (
  tx: Transaction,
  values: typeof notifications.$inferInsert,
): Promise<number> => {
  const { id } = found(
    await tx.insert(notifications).values(values).returning({ id: notifications.id }),
  )
  await fanOut.enqueue(tx, { id }, { priority: getJobPriority(values.kind) })
  return id
}

const named = (to: string | string[]): SQL =>
  to === "staff" ? eq(users.role, "staff") : sql`${users.id} = any(${sql.param([to].flat())})`

/** Call it in the transaction of its cause. `to` is a user's id, several ids, or `"staff"`. */
export const notify = async (
  { clock }: BaseDeps,
  tx: Transaction,
  { to, ...message }: Message & { to: string | string[] },
): Promise<void> => {
  if (to.length === 0) return
  const createdAt = clock.now()
  const id = await insertNotification(tx, { ...message, createdAt })
  await tx.execute(sql`
    insert into ${inboxEntries} (notification_id, user_id, created_at)
    select ${id}, ${users.id}, ${createdAt} from ${users} where ${named(to)}`)
}

/** Costs the caller the same for ten donors as for 50,000. Returns the notification's id. */
export const alertDonors = (
  { clock }: BaseDeps,
  tx: Transaction,
  donors: DonorAudience,
  message: Message,
): Promise<number> => insertNotification(tx, { ...message, donors, createdAt: clock.now() })

/** Moves the end of whatever is still true under this topic. */
export const keepNotificationsUntil = async (
  { clock }: BaseDeps,
  tx: Transaction,
  topic: string,
  validUntil: Date,
): Promise<void> => {
  await tx
    .update(notifications)
    .set({ validUntil })
    .where(and(eq(notifications.topic, topic), stillTrue(clock.now())))
}

/** What was said under this topic is no longer true, so what has not gone out yet is dropped. */
export const withdrawNotifications = (
  deps: BaseDeps,
  tx: Transaction,
  topic: string,
): Promise<void> => keepNotificationsUntil(deps, tx, topic, deps.clock.now())
