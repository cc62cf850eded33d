import type { Routes } from "navigation/route"

export type ShopsParams = {
  Campaigns: undefined
  Campaign: { id: string }
  Wallet: undefined
}

export const shopsRoutes: Routes<ShopsParams> = {}
