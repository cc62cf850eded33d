import { z } from "zod"
import { createTownTime, instantSchema, pointSchema, type TownTime } from "../core/index.ts"

export const townSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  centre: pointSchema,
  /** The zone's offsets around now, oldest first. Phones cannot be relied on to know named zones. */
  utcOffsets: z.array(z.object({ from: instantSchema, minutes: z.number() })),
  callingCode: z.string(),
  privacyContact: z.string().optional(),
  sms: z.boolean(),
  push: z.boolean(),
  busFeed: z.boolean(),
})
export type Town = z.infer<typeof townSchema>

export const townTimeOf = (utcOffsets: Town["utcOffsets"]): TownTime => {
  const periods = utcOffsets.map(({ from, minutes }) => ({ from: Date.parse(from), minutes }))
  const oldest = periods[0]?.minutes ?? 0
  periods.reverse()
  return createTownTime((epoch) => periods.find(({ from }) => from <= epoch)?.minutes ?? oldest)
}
