import {
  after,
  type Day,
  type GameMove,
  type GameRound,
  GAMES,
  HOUR,
  shiftDay,
} from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import type { Transaction } from "../../db/connect.ts"
import { gameRounds, type RoundRow } from "../../db/schema/games.ts"
import type { Caller } from "../../http/endpoint.ts"
import { awardPoints, holdBalances } from "../points/index.ts"
import { playMove, scoreOf } from "./referee.ts"
import { ownRound, presentRound } from "./rounds.ts"

/** Midnight does not cut a player short. What they then earn counts towards the new day's cap. */
const GRACE = HOUR

const hasClosed = ({ clock, town }: Deps, day: Day): boolean =>
  clock.now() >= after(town.time.instantOf(shiftDay(day, 1)), GRACE)

const pay = (deps: Deps, tx: Transaction, round: RoundRow, score: number): Promise<number> =>
  awardPoints(deps, tx, {
    userId: round.userId,
    amount: score,
    reason: "game",
    cause: `${round.game}:${round.day}`,
    label: GAMES[round.game].name,
  })

/** Any move may be sent again: one that was already made, or comes after the end, changes nothing. */
export const makeMove = (
  deps: Deps,
  caller: Caller,
  id: string,
  move: GameMove,
): Promise<GameRound> =>
  deps.db.transaction(async (tx) => {
    // A player's moves take turns, here and in other processes.
    await holdBalances(tx, [caller.id])
    const round = found(await tx.select().from(gameRounds).where(ownRound(caller, id)))
    if (round.score !== null) return presentRound(round)
    if (round.day && hasClosed(deps, round.day)) throw new AppError("round_closed")

    const play = playMove(round.play, move)
    if (play === round.play) return presentRound(round)
    const score = scoreOf(play)
    const pointsEarned = round.day && score !== null ? await pay(deps, tx, round, score) : 0
    const moved = await tx
      .update(gameRounds)
      .set({ play, score, pointsEarned, revision: round.revision + 1 })
      .where(ownRound(caller, id))
      .returning()
    return presentRound(found(moved))
  })
