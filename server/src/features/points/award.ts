import { DAILY_GAME_POINTS, type PointsReason } from "@meydan/contracts"
import { and, eq, gte, inArray, lt, sql, type SQLWrapper } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import type { Queries, Transaction } from "../../db/connect.ts"
import { users } from "../../db/schema/accounts.ts"
import { pointsEntries } from "../../db/schema/points.ts"
import { enterPoints, type NewEntry } from "./ledger.ts"
import { extendStreak } from "./streak.ts"

type Award = NewEntry & { reason: Exclude<PointsReason, "redeem"> }

/** Makes other changes to these users' points wait. Returns those whose account still exists. */
export const holdBalances = (
  tx: Transaction,
  userIds: string[] | SQLWrapper,
): Promise<{ id: string; points: number }[]> =>
  tx
    .select({ id: users.id, points: users.points })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for("no key update")

export const gamePointsOnDayOf = async (
  { town }: BaseDeps,
  db: Queries,
  userId: string,
  now: Date,
): Promise<number> =>
  found(
    await db
      .select({ total: sql`coalesce(sum(${pointsEntries.amount}), 0)`.mapWith(Number) })
      .from(pointsEntries)
      .where(
        and(
          eq(pointsEntries.userId, userId),
          eq(pointsEntries.reason, "game"),
          gte(pointsEntries.createdAt, town.time.instantOf(town.time.dayOf(now))),
          lt(pointsEntries.createdAt, town.time.nextMidnight(now)),
        ),
      ),
  ).total

/**
 * Pays a user and counts the day towards their streak, even if nothing is due. A game is paid only
 * as much as the day's cap leaves. Returns the amount paid: 0 if the cause was already paid.
 */
export const awardPoints = async (
  deps: BaseDeps,
  tx: Transaction,
  award: Award,
): Promise<number> => {
  const { id: userId } = found(await holdBalances(tx, [award.userId]))
  const now = deps.clock.now()
  const room =
    award.reason === "game"
      ? DAILY_GAME_POINTS - (await gamePointsOnDayOf(deps, tx, userId, now))
      : Infinity
  const amount = Math.min(award.amount, room)
  await extendStreak(tx, userId, deps.town.time.dayOf(now))
  return amount > 0 ? enterPoints(tx, now, { ...award, amount }) : 0
}
