import type { Route, Routes } from "navigation/route"
import CampaignEditorScreen from "./CampaignEditorScreen/CampaignEditorScreen"
import CampaignFiguresScreen from "./CampaignFiguresScreen/CampaignFiguresScreen"
import CounterScreen from "./CounterScreen/CounterScreen"
import MerchantConsoleScreen from "./MerchantConsoleScreen/MerchantConsoleScreen"
import ShopEditorScreen from "./ShopEditorScreen/ShopEditorScreen"

export type MerchantParams = {
  MerchantConsole: undefined
  Counter: undefined
  ShopEditor: undefined
  CampaignEditor: { id: string } | undefined
  CampaignFigures: { id: string }
}

const access: Route["access"] = { for: "merchant", title: "merchant_title" }

export const merchantRoutes: Routes<MerchantParams> = {
  MerchantConsole: { component: MerchantConsoleScreen, path: "merchant", access },
  Counter: { component: CounterScreen, path: "merchant/redeem", access },
  ShopEditor: { component: ShopEditorScreen, access },
  CampaignEditor: { component: CampaignEditorScreen, access },
  CampaignFigures: { component: CampaignFiguresScreen, access },
}
