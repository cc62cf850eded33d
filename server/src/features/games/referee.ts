import type { GameMove, GameRound } from "@meydan/contracts"
import { AppError } from "../../core/errors.ts"
import type { Play } from "../../db/schema/games.ts"
import { lineBoard, lineScore, playTurns } from "./line/rules.ts"
import { placeBoard, placeScore, playPin } from "./place/rules.ts"
import { playGuess, wordBoard, wordScore } from "./word/rules.ts"

/** A move that was already made gives back the same play. */
export const playMove = (play: Play, move: GameMove): Play => {
  if (play.game === "place" && move.game === "place") return playPin(play, move)
  if (play.game === "word" && move.game === "word") return playGuess(play, move)
  if (play.game === "line" && move.game === "line") return playTurns(play, move)
  throw new AppError("move_not_allowed")
}

/** Null until the round is over. */
export const scoreOf = (play: Play): number | null => {
  switch (play.game) {
    case "place":
      return placeScore(play)
    case "word":
      return wordScore(play)
    case "line":
      return lineScore(play)
  }
}

/** As much of the play as the player may know. */
export const boardOf = (play: Play): GameRound["board"] => {
  switch (play.game) {
    case "place":
      return placeBoard(play)
    case "word":
      return wordBoard(play)
    case "line":
      return lineBoard(play)
  }
}
