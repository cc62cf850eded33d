import { HOUR, type NotificationKind, SECOND } from "@meydan/contracts"

type KindRule = {
  /** The user's switch. With it off, the notification only stands in the inbox. */
  toggle?: "bloodAlerts" | "staffBloodAlerts" | "requestAlerts" | "rewardAlerts"
  /** Goes first, and by e-mail or SMS to those whom push cannot reach. */
  urgent: boolean
}

export const KINDS: Record<NotificationKind, KindRule> = {
  blood: { toggle: "bloodAlerts", urgent: true },
  bloodUpdate: { urgent: true },
  staffBlood: { toggle: "staffBloodAlerts", urgent: true },
  request: { toggle: "requestAlerts", urgent: false },
  reward: { toggle: "rewardAlerts", urgent: false },
  operations: { urgent: false },
}

export const RECIPIENTS_PER_BATCH = 1000

export const priorityOf = (kind: NotificationKind): number => (KINDS[kind].urgent ? -10 : 0)

/** With the pauses below, about a minute. */
export const PUSH_ATTEMPTS_BEFORE_FALLBACK = 6

/** With the pauses below, about six hours. */
export const PUSH_ATTEMPTS = 17

export const pauseAfterAttempt = (attempt: number): number => Math.min(2 ** attempt * SECOND, HOUR)

/** Alerts to donors leave a tenth of the day's SMS, so that families and staff are still told. */
export const smsAllowance = (kind: NotificationKind, dailyBudget: number): number =>
  kind === "blood" ? dailyBudget - Math.floor(dailyBudget / 10) : dailyBudget
