import { z } from "zod"
import { instantSchema } from "../core/index.ts"
import { lineBadgeSchema, stopSchema, transitIdSchema } from "./network.ts"

/** `GET /stops/{id}/arrivals` lists these, soonest first, up to twelve hours ahead. */
export const arrivalSchema = z.object({
  /** The same for one trip's call at one stop, from poll to poll and whether live or not. */
  id: z.string(),
  lineId: z.string(),
  line: lineBadgeSchema,
  headsign: z.string(),
  arrivesAt: instantSchema,
  live: z.boolean(),
  /** The line's last bus of the day from this stop, in this direction. */
  lastBus: z.boolean(),
  vehicleId: z.string().optional(),
  /** 1 when this stop is the bus's next. Live arrivals only. */
  stopsAway: z.number().optional(),
  /** When the bus was last placed. Live arrivals only. */
  positionAt: instantSchema.optional(),
})
export type Arrival = z.infer<typeof arrivalSchema>

export const MAX_STOPS_PER_CALL = 30

export const stopBoardsQuerySchema = z.object({
  stopIds: z
    .string()
    .transform((ids) => ids.split(","))
    .pipe(z.array(transitIdSchema).max(MAX_STOPS_PER_CALL)),
})

/** `GET /arrivals?stopIds=a,b` lists these in the order asked, leaving out ids that are gone. */
export const stopBoardSchema = z.object({ stop: stopSchema, arrivals: z.array(arrivalSchema) })
export type StopBoard = z.infer<typeof stopBoardSchema>
