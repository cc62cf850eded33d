import {
  continuesTurns,
  GAMES,
  isTurnable,
  type LineBoard,
  type LineMove,
  MOST_TURNS,
  traceLine,
  turnTiles,
} from "@meydan/contracts"
import { AppError } from "../../../core/errors.ts"
import type { LinePlay } from "../../../db/schema/games.ts"

const SPARE_TURNS_A_POINT = 3
const LEAST_FOR_JOINING = 5

export const lineScore = ({ tiles, turns, solution, gaveUp }: LinePlay): number | null => {
  if (!traceLine(turnTiles(tiles, turns)).joined) {
    return gaveUp || turns.length >= MOST_TURNS ? 0 : null
  }
  const lost = Math.ceil((turns.length - solution.length) / SPARE_TURNS_A_POINT)
  return Math.max(LEAST_FOR_JOINING, GAMES.line.topScore - lost)
}

/** Turns are only ever added, so a shorter or a different history is ignored. */
export const playTurns = (play: LinePlay, { turns, giveUp }: LineMove): LinePlay => {
  if (play.tiles.some((tile, cell) => !isTurnable(tile) && turns.includes(cell))) {
    throw new AppError("move_not_allowed")
  }
  const adds = turns.length > play.turns.length && continuesTurns(turns, play.turns)
  const turned = adds ? { ...play, turns } : play
  return giveUp ? { ...turned, gaveUp: true } : turned
}

export const lineBoard = (play: LinePlay): LineBoard => ({
  game: "line",
  tiles: play.tiles,
  turns: play.turns,
  par: play.solution.length,
  solution: lineScore(play) === null ? null : play.solution,
})
