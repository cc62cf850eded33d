import { z } from "zod"
import { bloodGroupSchema, typedBloodGroupSchema } from "../accounts/index.ts"
import { idSchema, instantSchema, optionalText, pointSchema, typedText } from "../core/index.ts"
import { offerStatusSchema } from "./donor.ts"

export const MAX_BLOOD_UNITS = 10

const statusSchema = z.enum(["pending", "open", "fulfilled", "expired", "removed"])
export type BloodRequestStatus = z.infer<typeof statusSchema>

const count = z.number().int()

export const hospitalSchema = z.object({
  name: typedText(1, 120).overwrite((name) => name.replace(/\s+/g, " ")),
  location: pointSchema.nullable().default(null),
  /** Where in the hospital donors should go. */
  whereToGo: z.string().nullable().default(null),
  whereToGoEn: z.string().nullable().default(null),
})
export type Hospital = z.infer<typeof hospitalSchema>

export const newBloodRequestSchema = z.object({
  bloodGroup: typedBloodGroupSchema,
  units: count.min(1).max(MAX_BLOOD_UNITS),
  /** A listed hospital's name, or any other. */
  hospital: hospitalSchema.shape.name,
  deadline: instantSchema,
  contactPhone: z.string().trim().min(1).max(40),
  note: optionalText(300),
})
export type NewBloodRequest = z.infer<typeof newBloodRequestSchema>

/** The note is public, so it stays as staff read it. */
export const bloodRequestChangeSchema = newBloodRequestSchema.omit({ note: true }).partial()
export type BloodRequestChange = z.infer<typeof bloodRequestChangeSchema>

export const bloodVerificationSchema = z.object({
  /** A pin for a hospital that has none. */
  location: pointSchema.optional(),
  /** The revision that was checked. If the owner has changed it since, nothing is verified. */
  revision: count.optional(),
})
export type BloodVerification = z.infer<typeof bloodVerificationSchema>

export const bloodRemovalSchema = z.object({ reason: typedText(3, 200) })

/** What anyone may know of a request that staff have verified. */
export const bloodRequestSchema = hospitalSchema.omit({ name: true }).extend({
  id: idSchema,
  bloodGroup: bloodGroupSchema,
  units: count,
  hospital: z.string(),
  note: z.string().nullable(),
  deadline: instantSchema,
  status: statusSchema,
  coming: count,
  donated: count,
  mine: z.boolean(),
  myOffer: offerStatusSchema.nullable(),
  shareUrl: z.string(),
  createdAt: instantSchema,
})
export type BloodRequest = z.infer<typeof bloodRequestSchema>

/** What only its owner and staff know. */
const privateFieldsSchema = z.object({
  userId: idSchema.nullable(),
  verifiedBy: idSchema.nullable(),
  contactPhone: z.string().nullable(),
  /** Null when the owner withdrew it. */
  removalReason: z.string().nullable(),
  revision: count,
  pendingSince: instantSchema,
  dutyPhone: z.string().nullable(),
  alerts: z.object({ recipients: count, sent: count, failed: count, overBudget: count }).nullable(),
  /** `donorName` is empty unless the caller owns the request. */
  offers: z.array(
    z.object({ id: idSchema, donorName: z.string(), status: offerStatusSchema, at: instantSchema }),
  ),
})

export const managedBloodRequestSchema = bloodRequestSchema.extend(privateFieldsSchema.shape)
export type ManagedBloodRequest = z.infer<typeof managedBloodRequestSchema>

export const bloodRequestDetailSchema = z.union([managedBloodRequestSchema, bloodRequestSchema])
export type BloodRequestDetail = ManagedBloodRequest | BloodRequest

export const isManaged = (request: BloodRequestDetail): request is ManagedBloodRequest =>
  "offers" in request

const queuedSchema = managedBloodRequestSchema.extend({
  donorsToTell: count,
  /** False where the town's folder places the hospital. */
  canBePinned: z.boolean(),
  duplicates: z.array(
    z.object({ id: idSchema, status: statusSchema, same: z.enum(["phone", "need"]) }),
  ),
})
export type QueuedBloodRequest = z.infer<typeof queuedSchema>

export const bloodQueueSchema = z.object({
  /** Longest wait first. */
  pending: z.array(queuedSchema),
  open: z.array(managedBloodRequestSchema),
  donors: z.array(z.object({ bloodGroup: bloodGroupSchema, count })),
})
export type BloodQueue = z.infer<typeof bloodQueueSchema>
