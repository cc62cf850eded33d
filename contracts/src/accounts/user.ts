import { z } from "zod"
import { idSchema, instantSchema, languageSchema, typedText } from "../core/index.ts"
import { bloodGroupSchema, typedBloodGroupSchema } from "./blood-group.ts"

export const roleSchema = z.enum(["resident", "staff", "merchant"])
export type Role = z.infer<typeof roleSchema>

/** A user's own account. No other user ever receives it. */
export const userSchema = z.object({
  id: idSchema,
  role: roleSchema,
  /** Empty until the user has given a name. */
  displayName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  language: languageSchema,
  bloodGroup: bloodGroupSchema.nullable(),
  bloodConsentAt: instantSchema.nullable(),
  bloodAlerts: z.boolean(),
  requestAlerts: z.boolean(),
  rewardAlerts: z.boolean(),
  /** For staff: whether new blood requests alert them. */
  staffBloodAlerts: z.boolean(),
  inviteCode: z.string(),
  invitedBy: idSchema.nullable(),
  points: z.number().int(),
  createdAt: instantSchema,
})
export type User = z.infer<typeof userSchema>

export const nameSchema = z.object({ displayName: typedText(1, 60) })

export const profileChangeSchema = nameSchema
  .extend({
    language: languageSchema,
    /** Giving a group records consent; `null` withdraws it and erases the group. */
    bloodGroup: typedBloodGroupSchema.nullable(),
    bloodAlerts: z.boolean(),
    requestAlerts: z.boolean(),
    rewardAlerts: z.boolean(),
    staffBloodAlerts: z.boolean(),
    /** `null` ends pushes to this device. */
    pushToken: z.string().min(1).max(600).nullable(),
    pushPlatform: z.enum(["android", "ios"]),
  })
  .partial()
export type ProfileChange = z.infer<typeof profileChangeSchema>
