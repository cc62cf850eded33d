import type { Routes } from "navigation/route"

export type MerchantParams = {
  MerchantConsole: undefined
}

export const merchantRoutes: Routes<MerchantParams> = {}
