import {
  DAY,
  type Day,
  type DutyPeriod,
  fold,
  ROTA_SWITCH_TIME,
  shiftDay,
  type TownTime,
} from "@meydan/contracts"
import { type DateTimeParts, parseDateTime } from "../../../tables/date-time.ts"
import { CellError } from "../../../tables/read-table.ts"
import type { RotaColumn, RotaRow } from "./columns.ts"

/** Small districts rotate weekly or monthly. A longer duty is a mistyped month or year. */
const MAX_DUTY_DAYS = 31
const EXPECTED_FORMAT = "expected a valid DD.MM.YYYY or DD.MM.YYYY HH:mm"

/** A chamber's one-cell period: `16.08.2026 08:30 - 17.08.2026 08:30 arasında nöbetçidir.` */
const RANGE_PATTERN = /^(?<start>.+?) [-–] (?<end>.+?)(?: arasi.*)?$/

const parseOptionalCell = (column: RotaColumn, text: string): DateTimeParts => {
  if (text === "") return {}
  const parts = parseDateTime(text)
  if (!parts) throw new CellError(column, EXPECTED_FORMAT)
  return parts
}

/** Collects the start and the end from whichever of the five period columns the row fills. */
const parseBounds = (row: RotaRow): { start: DateTimeParts; end: DateTimeParts } => {
  const range = RANGE_PATTERN.exec(fold(row.date))?.groups
  const date = parseOptionalCell("date", range?.start ?? row.date)
  // Database exports append 00:00:00 to a date alone.
  const defaultStart = date.clock === "00:00" && !range ? {} : date
  const start = row.start ? parseOptionalCell("start", row.start) : defaultStart
  const end = row.end
    ? parseOptionalCell("end", row.end)
    : parseOptionalCell("date", range?.end ?? "")
  return {
    start: {
      ...start,
      day: start.day ?? date.day,
      clock: parseOptionalCell("startTime", row.startTime).clock ?? start.clock,
    },
    end: { ...end, clock: parseOptionalCell("endTime", row.endTime).clock ?? end.clock },
  }
}

const toInstant = (day: Day, parts: DateTimeParts, time: TownTime): Date => {
  const { clock = ROTA_SWITCH_TIME, utcOffset } = parts
  return utcOffset ? new Date(`${day}T${clock}${utcOffset}`) : time.instantOf(day, clock)
}

/** A missing time is 08:30. An end without a date is the first such time after the start. */
export const parseDutyPeriod = (row: RotaRow, time: TownTime): DutyPeriod => {
  const { start, end } = parseBounds(row)
  if (!start.day) throw new CellError(row.start || row.end ? "start" : "date", EXPECTED_FORMAT)
  if (!row.date && !end.day && !end.clock) throw new CellError("end", EXPECTED_FORMAT)

  const dutyStart = toInstant(start.day, start, time)
  const endsOnStartDay = toInstant(start.day, end, time) > dutyStart
  const endDay = end.day ?? (endsOnStartDay ? start.day : shiftDay(start.day, 1))
  const dutyEnd = toInstant(endDay, end, time)

  const durationMs = dutyEnd.getTime() - dutyStart.getTime()
  if (durationMs > 0 && durationMs <= MAX_DUTY_DAYS * DAY) return { dutyStart, dutyEnd }
  throw new CellError(
    row.end ? "end" : "date",
    `expected an end after the start and within ${MAX_DUTY_DAYS} days of it`,
  )
}
