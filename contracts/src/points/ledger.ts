import { z } from "zod"
import { instantSchema } from "../core/index.ts"

export const DAILY_GAME_POINTS = 50

/** `redeem` is everything about vouchers: negative for a purchase, positive for a refund. */
const pointsReasonSchema = z.enum(["invite", "task", "game", "redeem", "checkin"])
export type PointsReason = z.infer<typeof pointsReasonSchema>

export const pointsEntrySchema = z.object({
  id: z.string(),
  amount: z.number().int(),
  reason: pointsReasonSchema,
  /** What the entry is for, such as a place or a voucher. */
  refId: z.string(),
  /** The entry in words: "Visit: Clock Tower". */
  label: z.object({ tr: z.string(), en: z.string() }),
  createdAt: instantSchema,
})
export type PointsEntry = z.infer<typeof pointsEntrySchema>
