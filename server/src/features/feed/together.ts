import { after, DAY, MINUTE, type WeekTogether } from "@meydan/contracts"
import { and, eq, gt, sql } from "drizzle-orm"
import { LRUCache } from "lru-cache"
import { type Deps, perServer } from "../../core/deps.ts"
import { users } from "../../db/schema/accounts.ts"
import { visits } from "../../db/schema/places.ts"
import { civicRequests } from "../../db/schema/requests.ts"

const WEEK = 7 * DAY

const countWeek = async ({ db, clock }: Deps): Promise<WeekTogether> => {
  const since = after(clock.now(), -WEEK)
  const fixed = and(
    gt(civicRequests.resolvedAt, since),
    eq(civicRequests.kind, "problem"),
    // Whoever reported it has the last word.
    sql`${civicRequests.fixed} is not false`,
  )
  const [problemsFixed, placesVisited, neighboursJoined] = await Promise.all([
    db.$count(civicRequests, fixed),
    db.$count(visits, gt(visits.visitedAt, since)),
    db.$count(users, gt(users.createdAt, since)),
  ])
  return { problemsFixed, placesVisited, neighboursJoined }
}

const countsByMinute = perServer(
  (deps) =>
    new LRUCache<number, WeekTogether>({
      max: 1,
      ignoreFetchAbort: true,
      fetchMethod: () => countWeek(deps),
    }),
)

/** Every Home asks for these, so they are counted once a minute. */
export const weekTogether = (deps: Deps): Promise<WeekTogether> =>
  countsByMinute(deps).forceFetch(Math.floor(deps.clock.now().getTime() / MINUTE))
