import { after, type GameRound, HOUR, type RoundRequest } from "@meydan/contracts"
import { and, eq, isNull } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { requireQuota } from "../../core/quota.ts"
import { keyedHash } from "../../core/secrets.ts"
import type { Transaction } from "../../db/connect.ts"
import { gameRounds, type Play, type RoundRow } from "../../db/schema/games.ts"
import type { Caller } from "../../http/endpoint.ts"
import { holdBalances } from "../points/index.ts"
import { chanceFor, type Deal } from "./chance.ts"
import { dealLine } from "./line/deal.ts"
import { dealPlaces } from "./place/deal.ts"
import { presentRound } from "./rounds.ts"
import { dealWord } from "./word/deal.ts"

const PRACTICE_ROUNDS_AN_HOUR = 120

type Request = Required<RoundRequest>

const dealPlay = async (
  deps: Deps,
  tx: Transaction,
  { game, language }: Request,
  deal: Deal,
): Promise<Play> => {
  switch (game) {
    case "place":
      return dealPlaces(deps, tx, deal)
    case "word":
      return dealWord(deps, deal, language)
    case "line":
      return dealLine(chanceFor(deal))
  }
}

/** A word's language can change until the first guess. */
const givesWay = ({ play, score }: RoundRow, { practice, language }: Request): boolean =>
  (practice && score !== null) ||
  (play.game === "word" && play.guesses.length === 0 && play.language !== language)

/** Issues today's round or a practice, or returns the one that the caller already has. */
export const startRound = (deps: Deps, caller: Caller, request: Request): Promise<GameRound> =>
  deps.db.transaction(async (tx) => {
    const { game, practice } = request
    const { id: userId } = found(await holdBalances(tx, [caller.id]))
    const now = deps.clock.now()
    const today = deps.town.time.dayOf(now)
    const asked = and(
      eq(gameRounds.userId, userId),
      eq(gameRounds.game, game),
      practice ? isNull(gameRounds.day) : eq(gameRounds.day, today),
    )
    const [existing] = await tx.select().from(gameRounds).where(asked)
    if (existing && !givesWay(existing, request)) return presentRound(existing)

    if (practice) {
      const quota = { limit: PRACTICE_ROUNDS_AN_HOUR, resetsAt: after(now, HOUR) }
      await requireQuota(tx, now, { key: `practice:${userId}`, ...quota })
    }
    const secret = (value: string): string => keyedHash(deps, `game-${game}`, value)
    const play = await dealPlay(deps, tx, request, { secret, today, practice })
    if (existing) await tx.delete(gameRounds).where(asked)
    const round = { userId, game, play, day: practice ? null : today, createdAt: now }
    return presentRound(found(await tx.insert(gameRounds).values(round).returning()))
  })
