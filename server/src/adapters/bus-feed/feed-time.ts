import { tz } from "@date-fns/tz"
import { DAY, SECOND } from "@meydan/contracts"
import { format } from "date-fns/format"
import { parse } from "date-fns/parse"
import { parseISO } from "date-fns/parseISO"

/** As seconds this is the year 5138, and as milliseconds 1973. */
const LARGEST_IN_SECONDS = 1e11

/** Feeds count in seconds or in milliseconds, and write 0 for "unknown". */
export const fromEpoch = (count: number): number | undefined => {
  if (count === 0) return undefined
  return count < LARGEST_IN_SECONDS ? count * SECOND : count
}

export const isTimeFormat = (written: string): boolean => {
  if (written === "epoch" || written === "iso") return true
  // date-fns reads YYYY and DD as the week's year and the day of the year.
  if (/[YD]/.test(written) || !written.includes("mm")) return false
  try {
    return !Number.isNaN(parse(format(0, written), written, 0).getTime())
  } catch {
    return false
  }
}

/** Epoch milliseconds, or NaN. A time that names no zone is in `timeZone`. */
export const readFeedTime = (
  text: string,
  written: string,
  timeZone: string,
  now: Date,
): number | undefined => {
  if (written === "epoch") return fromEpoch(Number(/^\/Date\((\d+)/.exec(text)?.[1] ?? text))
  if (written === "iso") return parseISO(text, { in: tz(timeZone) }).getTime()
  const at = parse(text, written, now, { in: tz(timeZone) }).getTime()
  const isLastNight = !written.includes("d") && at - now.getTime() > DAY / 2
  return isLastNight ? at - DAY : at
}
