import { after, DAY, MINUTE } from "@meydan/contracts"
import { and, eq, ne } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { requireQuota, takeQuota } from "../../core/quota.ts"
import type { Transaction } from "../../db/connect.ts"
import { users } from "../../db/schema/accounts.ts"
import { type BloodRequestRow, bloodRequests } from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"
import { notify, withdrawNotifications } from "../notifications/index.ts"
import { awaitingCheck, REMINDER_TOPIC, staffReminder, topicOf } from "./messages.ts"
import { remindersDue } from "./rules.ts"
import { unfinishedAt, updateRequest } from "./store.ts"

/** Each check wakes staff, so posting and withdrawing in a loop must come to an end. */
const CHECKS_PER_DAY = 20

/** Just under the shortest step between reminders, so that a late run does not delay the next. */
const QUIET_AFTER_REMINDER = 9 * MINUTE

export const askStaffToCheck = async (
  deps: BaseDeps,
  tx: Transaction,
  owner: Caller,
  request: BloodRequestRow,
): Promise<void> => {
  const now = deps.clock.now()
  const key = `blood:checks:${owner.id}`
  await requireQuota(tx, now, { key, limit: CHECKS_PER_DAY, resetsAt: after(now, DAY) })
  const staff = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, "staff"), ne(users.id, owner.id)))
  await notify(deps, tx, { to: staff.map(({ id }) => id), ...awaitingCheck(request) })
}

/** One reminder covers every pending request, however their waits are staggered. */
export const remindStaff = (deps: BaseDeps): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now()
    const pending = await tx
      .select()
      .from(bloodRequests)
      .where(unfinishedAt(now, "pending"))
      .orderBy(bloodRequests.pendingSince)
      .for("no key update", { skipLocked: true })
    const [oldest] = pending
    const due = pending.filter((one) => remindersDue(one.pendingSince, now) > one.remindersSent)
    if (!oldest || due.length === 0) return

    const quiet = { key: REMINDER_TOPIC, limit: 1, resetsAt: after(now, QUIET_AFTER_REMINDER) }
    if ((await takeQuota(tx, now, quiet)).granted === 0) return
    for (const { id, pendingSince } of due) {
      await updateRequest(tx, id, { remindersSent: remindersDue(pendingSince, now) })
    }
    const minutes = Math.floor((now.getTime() - oldest.pendingSince.getTime()) / MINUTE)
    await withdrawNotifications(deps, tx, REMINDER_TOPIC)
    await notify(deps, tx, { to: "staff", ...staffReminder(pending.length, minutes) })
  })

/** Call it once a request's new status is written: what was said of the old one is now untrue. */
export const retractNews = async (
  deps: BaseDeps,
  tx: Transaction,
  request: BloodRequestRow,
): Promise<void> => {
  await withdrawNotifications(deps, tx, topicOf(request))
  const pending = await tx.$count(bloodRequests, unfinishedAt(deps.clock.now(), "pending"))
  if (pending === 0) await withdrawNotifications(deps, tx, REMINDER_TOPIC)
}
