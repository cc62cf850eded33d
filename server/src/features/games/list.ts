import { type Game, type GameDay, gameSchema, type GameStanding, shiftDay } from "@meydan/contracts"
import { and, eq, gte } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { gameRounds } from "../../db/schema/games.ts"
import type { Caller } from "../../http/endpoint.ts"
import { hasEnoughPlaces } from "./place/deal.ts"

const DAYS_AGO = [6, 5, 4, 3, 2, 1]

/** The games that this town can play, each with the caller's last seven days. */
export const listGames = async (
  { db, clock, town }: Deps,
  caller: Caller | undefined,
): Promise<GameStanding[]> => {
  const today = town.time.dayOf(clock.now())
  const thisWeek = gte(gameRounds.day, shiftDay(today, -DAYS_AGO.length))
  const [withPlaces, rounds = []] = await Promise.all([
    hasEnoughPlaces(db),
    caller &&
      db
        .select({ game: gameRounds.game, day: gameRounds.day, score: gameRounds.score })
        .from(gameRounds)
        .where(and(eq(gameRounds.userId, caller.id), thisWeek)),
  ])

  const played = (game: Game, daysAgo: number): GameDay => {
    const day = shiftDay(today, -daysAgo)
    const round = rounds.find((row) => row.game === game && row.day === day)
    return { day, started: round !== undefined, score: round?.score ?? null }
  }
  return gameSchema.options
    .filter((game) => game !== "place" || withPlaces)
    .map((game) => ({
      game,
      today: played(game, 0),
      earlier: DAYS_AGO.map((daysAgo) => played(game, daysAgo)),
    }))
}
