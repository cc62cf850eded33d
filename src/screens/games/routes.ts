import type { Game } from "@meydan/contracts"
import type { Routes } from "navigation/route"
import GameScreen from "./GameScreen/GameScreen"
import GamesScreen from "./GamesScreen/GamesScreen"
import RoundScreen from "./RoundScreen/RoundScreen"

export type GamesParams = {
  Games: undefined
  Game: { id: Game }
  GameRound: { id: string }
}

export const gamesRoutes: Routes<GamesParams> = {
  Games: { component: GamesScreen, path: "games" },
  Game: { component: GameScreen, path: "games/:id(place|word|line)" },
  GameRound: { component: RoundScreen, access: { for: "signedIn", title: "games_title" } },
}
