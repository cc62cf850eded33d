import { LINE_SIZE, type LineTile, openingsOf } from "@meydan/contracts"
import type { TFunction } from "i18next"

const SIDES = ["up", "right", "down", "left"] as const

/** A tile's accessibility label. It includes all state needed to play with a screen reader. */
export const describeTile = (
  t: TFunction,
  tile: LineTile,
  cell: number,
  isConnected: boolean,
): string =>
  [
    t("games_tile_position", {
      row: Math.floor(cell / LINE_SIZE) + 1,
      column: (cell % LINE_SIZE) + 1,
    }),
    t(`games_tile_${tile.kind}`),
    ...SIDES.map((name, side) => openingsOf(tile).includes(side) && t(`games_tile_${name}`)),
    tile.stop && t("games_tile_stop"),
    isConnected && t("games_tile_served"),
  ]
    .filter(Boolean)
    .join(", ")
