import {
  cellBeside,
  LINE_SIZE,
  type LineTile,
  oppositeSide,
  type TileSide,
} from "@meydan/contracts"
import type { LinePlay } from "../../../db/schema/games.ts"
import { type Chance, shuffled } from "../chance.ts"
import { fewestTurns } from "./solve.ts"

const SIDES: TileSide[] = [0, 1, 2, 3]
const STOPS = 3
/** Between its two ends, the line has one stop on each stretch of this many tiles. */
const STRETCH = 6
const ROUTE_LENGTH = STOPS * STRETCH + 2
const LEAST_PAR = 14

/** What lies beside the line: roads that mislead, and scenery. */
const SPARE_KINDS = [
  "bend",
  "bend",
  "bend",
  "straight",
  "straight",
  "park",
  "houses",
  "houses",
] as const

/** A cell of the route, and the side that the bus comes in by. */
type Step = { cell: number; entry: TileSide }

/** A route that never crosses itself. One that walks into a dead end is begun again. */
const wander = (chance: Chance, route: Step[] = []): Step[] => {
  const last = route.at(-1)
  if (!last) return wander(chance, [{ cell: chance(LINE_SIZE) * LINE_SIZE, entry: 3 }])
  if (route.length === ROUTE_LENGTH) return route
  const [step] = shuffled(SIDES, chance).flatMap((side) => {
    const cell = cellBeside(last.cell, side)
    const free = cell !== undefined && route.every((taken) => taken.cell !== cell)
    return free ? { cell, entry: oppositeSide(side) } : []
  })
  return wander(chance, step && [...route, step])
}

/** Roads get their turn by chance alone, so how they lie says nothing about the solution. */
const layTiles = (route: Step[], chance: Chance): LineTile[] => {
  const tiles = Array.from({ length: LINE_SIZE ** 2 }, (): LineTile => {
    const kind = SPARE_KINDS[chance(SPARE_KINDS.length)] ?? "park"
    return { kind, turn: chance(4), stop: false }
  })
  const stops = Array.from({ length: STOPS }, (_, nth) => 1 + nth * STRETCH + chance(STRETCH))
  const tileAt = ({ entry }: Step, index: number): LineTile => {
    const next = route[index + 1]
    if (!next) return { kind: "end", turn: entry, stop: false }
    if (index === 0) return { kind: "start", turn: oppositeSide(next.entry), stop: false }
    const kind = next.entry === entry ? "straight" : "bend"
    return { kind, turn: chance(4), stop: stops.includes(index) }
  }
  route.forEach((step, index) => (tiles[step.cell] = tileAt(step, index)))
  return tiles
}

/** A board is built around a working line, so it can always be solved. Easy ones are dealt again. */
export const dealLine = (chance: Chance): LinePlay => {
  const tiles = layTiles(wander(chance), chance)
  const solution = fewestTurns(tiles)
  if (solution.length < LEAST_PAR) return dealLine(chance)
  return { game: "line", tiles, solution, turns: [], gaveUp: false }
}
