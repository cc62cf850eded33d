import { z } from "zod"
import {
  daySchema,
  idSchema,
  instantSchema,
  optionalText,
  pointSchema,
  queryInstantSchema,
  saying,
  typedText,
} from "../core/index.ts"

export const MAX_PHARMACY_NAME_LENGTH = 100
export const MAX_PHARMACY_ADDRESS_LENGTH = 300
const MAX_PHARMACIES_PER_ASSIGNMENT = 200

export const pharmacyInputSchema = z.object({
  name: typedText(1, MAX_PHARMACY_NAME_LENGTH),
  /** In any spelling. The server validates it against the town's country. */
  phone: z.string().trim().min(1).max(40),
  address: optionalText(MAX_PHARMACY_ADDRESS_LENGTH),
  location: pointSchema.nullable().default(null),
})
export type PharmacyInput = z.infer<typeof pharmacyInputSchema>

export const pharmacySchema = z.object({
  id: idSchema,
  name: z.string(),
  /** E.164 */
  phone: z.string(),
  address: z.string().nullable(),
  location: pointSchema.nullable(),
})
export type Pharmacy = z.infer<typeof pharmacySchema>

export const pharmacyDutySchema = z.object({
  id: idSchema,
  pharmacyId: idSchema,
  pharmacyName: z.string(),
  /** E.164 */
  phone: z.string(),
  address: z.string().nullable(),
  /** `lat` and `lng` are both `null` for a pharmacy without coordinates. */
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Inclusive. */
  dutyStart: instantSchema,
  /** Exclusive. */
  dutyEnd: instantSchema,
})
export type PharmacyDuty = z.infer<typeof pharmacyDutySchema>

export const dutyQuerySchema = z.object({ at: queryInstantSchema.optional() })

export const dutyAssignmentSchema = z.object({
  day: daySchema,
  pharmacyIds: z
    .array(idSchema)
    .max(MAX_PHARMACIES_PER_ASSIGNMENT)
    .refine(
      (ids) => ids.length > 0,
      saying({ tr: "En az bir eczane seçin.", en: "Choose at least one pharmacy." }),
    ),
})
export type DutyAssignment = z.infer<typeof dutyAssignmentSchema>
