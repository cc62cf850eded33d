import { getMonth, monthQuerySchema, prayerDaySchema } from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../http/endpoint.ts"
import { getPrayerMonth } from "./read.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/prayer-times",
      summary: "The prayer times of each day of a month, by default the current one",
      access: "public",
      query: monthQuerySchema.partial(),
      reply: z.array(prayerDaySchema),
    },
    ({ deps, query }) =>
      getPrayerMonth(deps, query.month ?? getMonth(deps.town.time.dayOf(deps.clock.now()))),
  ),
]
