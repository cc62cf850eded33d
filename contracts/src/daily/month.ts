import { z } from "zod"
import { type Day, daySchema, shiftDay } from "../core/index.ts"

/** A calendar month, `YYYY-MM`. */
export type Month = string

const MAX_DAYS_PER_MONTH = 31

export const getMonth = (day: Day): Month => day.slice(0, 7)

export const getFirstDay = (month: Month): Day => `${month}-01`

export const getPreviousMonth = (month: Month): Month => getMonth(shiftDay(getFirstDay(month), -1))

export const getNextMonth = (month: Month): Month =>
  getMonth(shiftDay(getFirstDay(month), MAX_DAYS_PER_MONTH))

export const listMonthDays = (month: Month): Day[] =>
  Array.from({ length: MAX_DAYS_PER_MONTH }, (_, index) =>
    shiftDay(getFirstDay(month), index),
  ).filter((day) => getMonth(day) === month)

export const monthQuerySchema = z.object({
  month: z
    .string()
    .regex(/^\d{4}-\d{2}$/)
    .refine((month) => daySchema.safeParse(getFirstDay(month)).success),
})
