import {
  type QueueSummary,
  type RequestCategory,
  requestCategorySchema,
  RESOLVED_IN_MEDIAN,
} from "@meydan/contracts"
import { and, desc, eq, isNotNull, sql } from "drizzle-orm"
import { found } from "../../core/errors.ts"
import type { Queries } from "../../db/connect.ts"
import { civicRequests, isOpen } from "../../db/schema/requests.ts"

const medianSecondsToResolve = async (
  db: Queries,
  category?: RequestCategory,
): Promise<number | null> => {
  const { createdAt, resolvedAt } = civicRequests
  const latest = db
    .select({ seconds: sql`extract(epoch from ${resolvedAt} - ${createdAt})`.as("seconds") })
    .from(civicRequests)
    .where(and(isNotNull(resolvedAt), category && eq(civicRequests.category, category)))
    .orderBy(desc(resolvedAt))
    .limit(RESOLVED_IN_MEDIAN)
    .as("latest")
  const median = sql<number | null>`percentile_cont(0.5) within group (order by ${latest.seconds})`
  return found(await db.select({ median }).from(latest)).median
}

export const summariseQueue = async (db: Queries): Promise<QueueSummary> => {
  const categories = await Promise.all(
    requestCategorySchema.options.map(async (category) => ({
      category,
      open: await db.$count(
        civicRequests,
        and(isOpen(civicRequests), eq(civicRequests.category, category)),
      ),
      medianSecondsToResolve: await medianSecondsToResolve(db, category),
    })),
  )
  return {
    open: categories.reduce((sum, { open }) => sum + open, 0),
    medianSecondsToResolve: await medianSecondsToResolve(db),
    categories: categories.toSorted((a, b) => b.open - a.open),
  }
}
