import { lte } from "drizzle-orm"
import type { Feature } from "../../core/feature.ts"
import { quotas } from "../../db/schema/quotas.ts"
import { endpoints } from "./endpoints.ts"
import { serveMetrics } from "./metrics.ts"

export const operations: Feature = {
  endpoints,
  start: serveMetrics,
  schedules: [
    {
      name: "clear-lapsed-quotas",
      every: "hour",
      run: ({ db, clock }) => db.delete(quotas).where(lte(quotas.resetsAt, clock.now())),
    },
  ],
}
