import { HOUR, type NotificationKind, SECOND } from "@meydan/contracts"

const URGENT_KINDS: NotificationKind[] = ["blood", "bloodUpdate", "staffBlood"]

/** Urgent kinds are delivered first, and fall back to e-mail or SMS when push fails. */
export const isUrgent = (kind: NotificationKind): boolean => URGENT_KINDS.includes(kind)

export const RECIPIENTS_PER_BATCH = 1000

export const getJobPriority = (kind: NotificationKind): number => (isUrgent(kind) ? -10 : 0)

/** With the pauses below, about a minute. */
export const PUSH_ATTEMPTS_BEFORE_FALLBACK = 6

/** With the pauses below, about six hours. */
export const PUSH_ATTEMPTS = 17

export const pauseAfterAttempt = (attempt: number): number => Math.min(2 ** attempt * SECOND, HOUR)

/** Alerts to donors leave a tenth of the day's SMS, so that families and staff are still told. */
export const smsAllowance = (kind: NotificationKind, dailyBudget: number): number =>
  kind === "blood" ? dailyBudget - Math.floor(dailyBudget / 10) : dailyBudget
