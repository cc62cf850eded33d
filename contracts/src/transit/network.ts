import { z } from "zod"
import { type Day, daySchema, instantSchema, weekdayOf } from "../core/index.ts"

export const MAX_TRANSIT_ID_LENGTH = 200

/** A timetable's `route_id` or `stop_id`, or a feed's id for a bus. */
export const transitIdSchema = z.string().min(1).max(MAX_TRANSIT_ID_LENGTH)

export const transitIdParamsSchema = z.object({ id: transitIdSchema })

export const directionSchema = z.literal([0, 1])
export type Direction = z.infer<typeof directionSchema>

/** All that a line's badge needs. Colours are `#RRGGBB`, and the text's contrast is 4.5 or more. */
export const lineBadgeSchema = z.object({
  name: z.string(),
  colour: z.string(),
  textColour: z.string(),
})

/** `GET /lines` lists these, in the natural order of their names. */
export const lineSchema = lineBadgeSchema.extend({
  id: z.string(),
  longName: z.string(),
  stopIds: z.array(z.string()),
})
export type Line = z.infer<typeof lineSchema>

/** `GET /stops` lists these. */
export const stopSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** The stop that most buses reach next, which tells two stops of one name apart. */
  towards: z.string().nullable(),
  lineIds: z.array(z.string()),
})
export type Stop = z.infer<typeof stopSchema>

export const dayKindSchema = z.enum(["weekday", "saturday", "sunday"])
export type DayKind = z.infer<typeof dayKindSchema>

export const dayKindOf = (day: Day): DayKind => {
  const weekday = weekdayOf(day)
  if (weekday === 0) return "sunday"
  return weekday === 6 ? "saturday" : "weekday"
}

const lineDepartureSchema = z.object({
  /** `HH:mm`. Departures after midnight come last. */
  time: z.string(),
  /** Set when the trip starts or ends elsewhere than its direction's stops do. */
  variant: z.object({ from: z.string(), to: z.string() }).optional(),
})
export type LineDeparture = z.infer<typeof lineDepartureSchema>

const lineDirectionSchema = z.object({
  direction: directionSchema,
  headsign: z.string(),
  /** An encoded polyline, with five decimals. */
  shape: z.string(),
  /** The ladder. A loop names a stop twice; `minutes` is the usual ride from the first stop. */
  stops: z.array(
    stopSchema.pick({ id: true, name: true, lat: true, lng: true }).extend({ minutes: z.number() }),
  ),
  timetables: z.record(dayKindSchema, z.array(lineDepartureSchema)),
})
export type LineDirection = z.infer<typeof lineDirectionSchema>

/** `GET /lines/{id}`. A line with no trips has no directions. */
export const lineDetailSchema = lineSchema.extend({ directions: z.array(lineDirectionSchema) })
export type LineDetail = z.infer<typeof lineDetailSchema>

/** `GET /stops/{id}/timetable?day=`, today by default: a row for each line and destination. */
export const stopTimetableSchema = z.object({
  day: daySchema,
  rows: z.array(
    z.object({
      lineId: z.string(),
      line: lineBadgeSchema,
      headsign: z.string(),
      departures: z.array(instantSchema),
    }),
  ),
})
export type StopTimetable = z.infer<typeof stopTimetableSchema>
