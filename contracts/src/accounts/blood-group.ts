import { z } from "zod"

export const bloodGroupSchema = z.enum(["0+", "0-", "A+", "A-", "B+", "B-", "AB+", "AB-"])
export type BloodGroup = z.infer<typeof bloodGroupSchema>

/** A group as people write it: `o+`, `A Rh(-)`, or `AB ` where a query string lost the plus. */
export const typedBloodGroupSchema = z
  .string()
  .max(20)
  .transform((typed) =>
    typed
      .toUpperCase()
      .replace(/^(AB|[AB0O]) $/, "$1+")
      .replace(/RH|[\s()]/g, "")
      .replace("O", "0")
      .replace(/[−–]/, "-"),
  )
  .pipe(bloodGroupSchema)
