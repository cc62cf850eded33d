import type { Game } from "@meydan/contracts"
import LineDrawing from "assets/images/game-line.svg"
import PlaceDrawing from "assets/images/game-place.svg"
import WordDrawing from "assets/images/game-word.svg"
import type { FC } from "react"
import type { SvgProps } from "react-native-svg"

export const GAME_ILLUSTRATIONS: Record<Game, FC<SvgProps>> = {
  place: PlaceDrawing,
  word: WordDrawing,
  line: LineDrawing,
}
