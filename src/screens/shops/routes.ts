import type { Routes } from "navigation/route"
import CampaignReviewScreen from "./CampaignReviewScreen/CampaignReviewScreen"
import CampaignScreen from "./CampaignScreen/CampaignScreen"
import CampaignsScreen from "./CampaignsScreen/CampaignsScreen"
import ShopScreen from "./ShopScreen/ShopScreen"
import TakeDownScreen from "./TakeDownScreen/TakeDownScreen"
import WalletScreen from "./WalletScreen/WalletScreen"

export type ShopsParams = {
  Campaigns: undefined
  Campaign: { id: string }
  Shop: { id: string }
  Wallet: undefined
  CampaignReview: undefined
  TakeDown: { id: string }
}

export const shopsRoutes: Routes<ShopsParams> = {
  Campaigns: { component: CampaignsScreen, path: "campaigns" },
  Campaign: { component: CampaignScreen, path: "campaigns/:id" },
  Shop: { component: ShopScreen, path: "shops/:id" },
  Wallet: {
    component: WalletScreen,
    path: "wallet",
    access: { for: "signedIn", title: "shops_wallet" },
  },
  CampaignReview: {
    component: CampaignReviewScreen,
    path: "staff/campaigns",
    access: { for: "staff", title: "shops_campaigns" },
  },
  TakeDown: { component: TakeDownScreen, access: { for: "staff", title: "shops_take_down" } },
}
