import { z } from "zod"
import { instantSchema } from "../core/index.ts"

const notificationKindSchema = z.enum([
  /** To donors who asked for alerts. */
  "blood",
  /** About the user's own blood request or offer. */
  "bloodUpdate",
  "staffBlood",
  "request",
  "reward",
  "operations",
])
export type NotificationKind = z.infer<typeof notificationKindSchema>

type AlertToggle = "bloodAlerts" | "staffBloodAlerts" | "requestAlerts" | "rewardAlerts"

/** The user setting that enables each kind. A disabled kind goes to the inbox only. */
export const NOTIFICATION_TOGGLES: Partial<Record<NotificationKind, AlertToggle>> = {
  blood: "bloodAlerts",
  staffBlood: "staffBloodAlerts",
  request: "requestAlerts",
  reward: "rewardAlerts",
}

const notificationIdSchema = z.number().int().positive()
const wordingSchema = z.object({ tr: z.string(), en: z.string() })

export const inboxItemSchema = z.object({
  id: notificationIdSchema,
  kind: notificationKindSchema,
  title: wordingSchema,
  body: wordingSchema,
  /** The screen to open, as a path under `meydan://`. */
  link: z.string(),
  read: z.boolean(),
  /** It is no longer true, and so does not count as unread. */
  outdated: z.boolean(),
  createdAt: instantSchema,
})
export type InboxItem = z.infer<typeof inboxItemSchema>

export const inboxSummarySchema = z.object({
  unread: z.number().int(),
  newestUnread: inboxItemSchema.nullable(),
})
export type InboxSummary = z.infer<typeof inboxSummarySchema>

/** Selects the notifications to mark as read. With neither field, all are marked. */
export const inboxReadingSchema = z.object({
  id: notificationIdSchema.optional(),
  link: z.string().max(200).optional(),
})
export type InboxReading = z.infer<typeof inboxReadingSchema>
