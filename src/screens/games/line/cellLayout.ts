import { LINE_SIZE } from "@meydan/contracts"
import type { ViewStyle } from "react-native"

// Sizes and offsets are percentages of the board.
const CELL_SIZE = 100 / LINE_SIZE
export const getCellLeft = (cell: number): number => (cell % LINE_SIZE) * CELL_SIZE
export const getCellTop = (cell: number): number => Math.floor(cell / LINE_SIZE) * CELL_SIZE

export const getCellStyle = (cell: number): ViewStyle => ({
  position: "absolute",
  left: `${getCellLeft(cell)}%`,
  top: `${getCellTop(cell)}%`,
  width: `${CELL_SIZE}%`,
  height: `${CELL_SIZE}%`,
})
