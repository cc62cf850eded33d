import { z } from "zod"
import { idSchema, instantSchema } from "../core/index.ts"

export const merchantAccountSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** The phone number or e-mail address that they sign in with. */
  address: z.string(),
})
export type MerchantAccount = z.infer<typeof merchantAccountSchema>

export const staffActionSchema = z.object({
  id: idSchema,
  action: z.string(),
  subjectId: z.string(),
  summary: z.object({ tr: z.string(), en: z.string() }),
  /** Both are `null` once the account is deleted. */
  staffId: idSchema.nullable(),
  staffName: z.string().nullable(),
  createdAt: instantSchema,
})
export type StaffAction = z.infer<typeof staffActionSchema>
