import {
  daySchema,
  lineDetailSchema,
  lineSchema,
  stopSchema,
  stopTimetableSchema,
  transitIdParamsSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { AppError } from "../../../core/errors.ts"
import { memoizeByObject } from "../../../core/memoize.ts"
import { endpoint } from "../../../http/endpoint.ts"
import { prepareJson } from "../../../http/prepared-json.ts"
import { currentTimetable, type Timetable } from "../../timetable/index.ts"
import { stopTimetable } from "./departures.ts"
import { describeLine } from "./line-detail.ts"
import { byName, presentLine, presentStop } from "./present.ts"
import { usualServiceDay } from "./service-hours.ts"

const preparedLines = memoizeByObject((timetable: Timetable) =>
  prepareJson(
    [...timetable.lines.values()].sort(byName).map((line) => presentLine(timetable, line)),
  ),
)

const preparedStops = memoizeByObject((timetable: Timetable) =>
  prepareJson([...timetable.stops.values()].map((stop) => presentStop(timetable, stop))),
)

export const networkEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/lines",
      summary: "Every bus line",
      access: "public",
      reply: z.array(lineSchema),
    },
    ({ deps, c }) => preparedLines(currentTimetable(deps))(c),
  ),
  endpoint(
    {
      method: "get",
      path: "/lines/{id}",
      summary: "A line's directions, each with its shape, stops and timetables",
      access: "public",
      params: transitIdParamsSchema,
      reply: lineDetailSchema,
    },
    ({ deps, params }) => {
      const { time } = deps.town
      const timetable = currentTimetable(deps)
      const line = timetable.lines.get(params.id)
      if (!line) throw new AppError("not_found")
      return describeLine(timetable, time, line, time.dayOf(deps.clock.now()))
    },
  ),
  endpoint(
    {
      method: "get",
      path: "/stops",
      summary: "Every bus stop",
      access: "public",
      reply: z.array(stopSchema),
    },
    ({ deps, c }) => preparedStops(currentTimetable(deps))(c),
  ),
  endpoint(
    {
      method: "get",
      path: "/stops/{id}/timetable",
      summary: "A stop's departures on one day",
      access: "public",
      params: transitIdParamsSchema,
      query: z.object({ day: daySchema.optional() }),
      reply: stopTimetableSchema,
    },
    ({ deps, params, query }) => {
      const { time } = deps.town
      const timetable = currentTimetable(deps)
      if (!timetable.stops.has(params.id)) throw new AppError("not_found")
      const day = query.day ?? time.dayOf(deps.clock.now())
      return stopTimetable(timetable, params.id, usualServiceDay(timetable, time, day))
    },
  ),
]
