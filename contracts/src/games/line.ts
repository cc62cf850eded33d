import { z } from "zod"

/** The board is this many tiles wide and high. Cells are numbered row by row. */
export const LINE_SIZE = 6
export const MOST_TURNS = 300

/** 0 is north, and each quarter turn clockwise adds one. */
export type TileSide = number

const lineTileSchema = z.object({
  kind: z.enum(["start", "end", "straight", "bend", "park", "houses"]),
  /** Quarter turns clockwise. */
  turn: z.number(),
  stop: z.boolean(),
})
export type LineTile = z.infer<typeof lineTileSchema>

export const lineBoardSchema = z.object({
  game: z.literal("line"),
  /** As they were dealt. */
  tiles: z.array(lineTileSchema),
  /** The cells turned since, in order. */
  turns: z.array(z.number()),
  /** The fewest turns that join the line. */
  par: z.number(),
  /** Such turns. Null until the round is over. */
  solution: z.array(z.number()).nullable(),
})
export type LineBoard = z.infer<typeof lineBoardSchema>

const cellSchema = z
  .number()
  .int()
  .min(0)
  .lt(LINE_SIZE ** 2)

export const lineMoveSchema = z.object({
  game: z.literal("line"),
  /** Every turn so far, so that calls may be lost, repeated or overtaken. */
  turns: z.array(cellSchema).max(MOST_TURNS),
  giveUp: z.boolean().optional(),
})
export type LineMove = z.infer<typeof lineMoveSchema>

const OPENINGS: Record<LineTile["kind"], TileSide[]> = {
  start: [0],
  end: [0],
  straight: [0, 2],
  bend: [0, 1],
  park: [],
  houses: [],
}

export const isTurnable = ({ kind }: LineTile): boolean => kind === "straight" || kind === "bend"

export const openingsOf = ({ kind, turn }: LineTile): TileSide[] =>
  OPENINGS[kind].map((side) => (side + turn) % 4)

export const oppositeSide = (side: TileSide): TileSide => (side + 2) % 4

/** Nothing at the board's edge. */
export const cellBeside = (cell: number, side: TileSide): number | undefined => {
  const row = Math.floor(cell / LINE_SIZE) + Number(side === 2) - Number(side === 0)
  const column = (cell % LINE_SIZE) + Number(side === 1) - Number(side === 3)
  const inside = [row, column].every((place) => place >= 0 && place < LINE_SIZE)
  return inside ? row * LINE_SIZE + column : undefined
}

export const turnTiles = (tiles: LineTile[], turns: number[]): LineTile[] =>
  tiles.map((tile, cell) => ({
    ...tile,
    turn: tile.turn + turns.filter((turned) => turned === cell).length,
  }))

export const continuesTurns = (later: number[], earlier: number[]): boolean =>
  earlier.every((cell, index) => cell === later[index])

export type LineTrace = {
  /** The cells that a bus can drive along from the start, in order. */
  cells: number[]
  stopsMissed: number
  reachesEnd: boolean
  joined: boolean
}

const driveFrom = (tiles: LineTile[], cell: number | undefined, entry?: TileSide): number[] => {
  const tile = cell === undefined ? undefined : tiles[cell]
  if (cell === undefined || !tile) return []
  const openings = openingsOf(tile)
  if (entry !== undefined && !openings.includes(entry)) return []
  const exit = openings.find((side) => side !== entry)
  if (exit === undefined) return [cell]
  return [cell, ...driveFrom(tiles, cellBeside(cell, exit), oppositeSide(exit))]
}

export const startOfLine = (tiles: LineTile[]): number =>
  tiles.findIndex(({ kind }) => kind === "start")

export const stopsMissedBy = (cells: number[], tiles: LineTile[]): number =>
  tiles.filter(({ stop }, cell) => stop && !cells.includes(cell)).length

export const traceLine = (tiles: LineTile[]): LineTrace => {
  const cells = driveFrom(tiles, startOfLine(tiles))
  const stopsMissed = stopsMissedBy(cells, tiles)
  const reachesEnd = cells.some((cell) => tiles[cell]?.kind === "end")
  return { cells, stopsMissed, reachesEnd, joined: reachesEnd && stopsMissed === 0 }
}
