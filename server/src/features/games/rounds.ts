import { after, DAY, type GameRound } from "@meydan/contracts"
import { and, eq, lt, type SQL } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { gameRounds, type RoundRow } from "../../db/schema/games.ts"
import type { Caller } from "../../http/endpoint.ts"
import { boardOf } from "./referee.ts"

/** Players see only their last week. What a round paid stays in the ledger. */
const KEPT_FOR = 8 * DAY

export const ownRound = (caller: Caller, id: string): SQL | undefined =>
  and(eq(gameRounds.id, id), eq(gameRounds.userId, caller.id))

export const presentRound = ({ play, score, pointsEarned, ...round }: RoundRow): GameRound => ({
  id: round.id,
  day: round.day,
  revision: round.revision,
  board: boardOf(play),
  result: score === null ? null : { score, pointsEarned },
})

export const readRound = async ({ db }: Deps, caller: Caller, id: string): Promise<GameRound> =>
  presentRound(found(await db.select().from(gameRounds).where(ownRound(caller, id))))

export const clearOldRounds = async ({ db, clock }: Deps): Promise<void> => {
  await db.delete(gameRounds).where(lt(gameRounds.createdAt, after(clock.now(), -KEPT_FOR)))
}
