import type { Routes } from "navigation/route"

export type ProfileParams = {
  Privacy: undefined
}

export const profileRoutes: Routes<ProfileParams> = {}
