import type { Routes } from "navigation/route"

export type GamesParams = {
  Games: undefined
}

export const gamesRoutes: Routes<GamesParams> = {}
