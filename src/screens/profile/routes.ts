import type { Routes } from "navigation/route"
import AccountRemovalScreen from "./AccountRemovalScreen/AccountRemovalScreen"
import NameScreen from "./NameScreen/NameScreen"
import PrivacyScreen from "./PrivacyScreen/PrivacyScreen"

export type ProfileParams = { Name: undefined; Privacy: undefined; AccountRemoval: undefined }

export const profileRoutes: Routes<ProfileParams> = {
  Name: { component: NameScreen, access: { for: "signedIn", title: "name_label" } },
  Privacy: { component: PrivacyScreen, path: "privacy" },
  AccountRemoval: {
    component: AccountRemovalScreen,
    access: { for: "signedIn", title: "removal_title" },
  },
}
