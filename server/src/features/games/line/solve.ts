import {
  cellBeside,
  isTurnable,
  type LineTile,
  openingsOf,
  oppositeSide,
  startOfLine,
  stopsMissedBy,
  type TileSide,
} from "@meydan/contracts"

/** The numbers of turns that each leave a tile lying differently. */
const turnsWorthTrying = (tile: LineTile): number[] => {
  if (!isTurnable(tile)) return [0]
  return tile.kind === "straight" ? [0, 1] : [0, 1, 2, 3]
}

/** The shortest list of turns that joins the line. It is empty if there is nothing to be done. */
export const fewestTurns = (tiles: LineTile[]): number[] => {
  const waysOn = (behind: number[], cell: number | undefined, entry?: TileSide): number[][] => {
    const tile = cell === undefined ? undefined : tiles[cell]
    if (cell === undefined || !tile || behind.includes(cell)) return []
    return turnsWorthTrying(tile).flatMap((turns) => {
      const openings = openingsOf({ ...tile, turn: tile.turn + turns })
      if (entry !== undefined && !openings.includes(entry)) return []
      const exit = openings.find((side) => side !== entry)
      if (exit === undefined) return stopsMissedBy(behind, tiles) === 0 ? [[]] : []
      const onward = waysOn([...behind, cell], cellBeside(cell, exit), oppositeSide(exit))
      return onward.map((rest) => [...Array<number>(turns).fill(cell), ...rest])
    })
  }
  return waysOn([], startOfLine(tiles)).sort((a, b) => a.length - b.length)[0] ?? []
}
