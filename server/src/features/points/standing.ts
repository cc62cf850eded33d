import type { Standing } from "@meydan/contracts"
import { and, eq, ne, type SQL, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { pointsEntries, streaks } from "../../db/schema/points.ts"
import { vouchers } from "../../db/schema/shops.ts"
import type { Caller } from "../../http/endpoint.ts"
import { gamePointsOnDayOf } from "./award.ts"
import { badgesFor, levelFor, streakOn } from "./rules.ts"

/** The cause of what a newcomer earns by joining with a code. */
export const JOINED_BY_INVITE = "joined"

/** The entries that a user earned by bringing someone in. */
export const forInviting = sql`(${pointsEntries.reason} = 'invite' and ${pointsEntries.cause} <> ${JOINED_BY_INVITE})`

const countOf = (condition: SQL): SQL<number> =>
  sql`count(*) filter (where ${condition})`.mapWith(Number)

export const readStanding = async (deps: Deps, caller: Caller): Promise<Standing> => {
  const { db, clock, town } = deps
  const now = clock.now()
  const [earnings, vouchersUsed, [run], gamePointsToday] = await Promise.all([
    db
      .select({
        earned: sql`coalesce(sum(${pointsEntries.amount}), 0)`.mapWith(Number),
        visits: countOf(eq(pointsEntries.reason, "checkin")),
        games: countOf(eq(pointsEntries.reason, "game")),
        tasks: countOf(eq(pointsEntries.reason, "task")),
        invites: countOf(forInviting),
      })
      .from(pointsEntries)
      .where(and(eq(pointsEntries.userId, caller.id), ne(pointsEntries.reason, "redeem"))),
    db.$count(vouchers, and(eq(vouchers.userId, caller.id), eq(vouchers.status, "redeemed"))),
    db.select().from(streaks).where(eq(streaks.userId, caller.id)),
    gamePointsOnDayOf(deps, db, caller.id, now),
  ])
  const { earned, ...deeds } = found(earnings)
  const streak = streakOn(town.time.dayOf(now), run)
  return {
    earned,
    gamePointsToday,
    streak,
    level: levelFor(earned),
    badges: badgesFor({ ...deeds, vouchersUsed, longestStreak: streak.longest }),
  }
}
