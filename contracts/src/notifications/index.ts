import { z } from "zod"
import { instantSchema } from "../core/index.ts"

export const notificationKindSchema = z.enum([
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

export const inboxReadingSchema = z.object({
  /** Without it, everything is marked. */
  id: notificationIdSchema.optional(),
})
export type InboxReading = z.infer<typeof inboxReadingSchema>
