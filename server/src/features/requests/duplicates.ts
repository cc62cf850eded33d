import { DUPLICATE_METRES, type ListedRequest, METRES_PER_DEGREE } from "@meydan/contracts"
import { and, between, eq, exists, ne, type SQL, sql } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import type { Queries } from "../../db/connect.ts"
import { civicRequests, isOpen } from "../../db/schema/requests.ts"
import { presentRequest } from "./present.ts"

const MOST_LISTED = 10

const other = alias(civicRequests, "other")
const { lat, lng } = civicRequests

// Lengths are in degrees of latitude. Over 50 m the earth is flat to within a millimetre.
const reach = sql`${DUPLICATE_METRES / METRES_PER_DEGREE}::float8`
const narrowing = sql`cos(radians(${lat}))`
const distance = sql`(point((${other.lng} - ${lng}) * ${narrowing}, ${other.lat}) <-> point(0, ${lat}))`

/** `other` is likely to report the same thing. The box is for the index; the distance decides. */
const otherIsDuplicate = and(
  isOpen(civicRequests),
  isOpen(other),
  ne(other.id, civicRequests.id),
  eq(other.category, civicRequests.category),
  between(other.lat, sql`${lat} - ${reach}`, sql`${lat} + ${reach}`),
  between(other.lng, sql`${lng} - ${reach} / ${narrowing}`, sql`${lng} + ${reach} / ${narrowing}`),
  sql`${distance} <= ${reach}`,
)

/** A column for a query over `civicRequests`. */
export const hasDuplicate = (db: Queries): SQL<boolean> =>
  exists(db.select({ id: other.id }).from(other).where(otherIsDuplicate)).mapWith(Boolean)

export const listDuplicates = async (db: Queries, id: string): Promise<ListedRequest[]> => {
  const rows = await db
    .select({ other })
    .from(civicRequests)
    .innerJoin(other, otherIsDuplicate)
    .where(eq(civicRequests.id, id))
    .orderBy(distance)
    .limit(MOST_LISTED)
  return rows.map((row) => presentRequest(row.other))
}
