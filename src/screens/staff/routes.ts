import type { Routes } from "navigation/route"
import ActionLogScreen from "./ActionLogScreen/ActionLogScreen"
import MerchantAccountsScreen from "./MerchantAccountsScreen/MerchantAccountsScreen"
import StaffConsoleScreen from "./StaffConsoleScreen/StaffConsoleScreen"

export type StaffParams = {
  StaffConsole: undefined
  MerchantAccounts: undefined
  ActionLog: undefined
}

export const staffRoutes: Routes<StaffParams> = {
  StaffConsole: {
    component: StaffConsoleScreen,
    path: "staff",
    access: { for: "staff", title: "staff_title" },
  },
  MerchantAccounts: {
    component: MerchantAccountsScreen,
    path: "staff/merchants",
    access: { for: "staff", title: "staff_menu_merchants" },
  },
  ActionLog: {
    component: ActionLogScreen,
    path: "staff/log",
    access: { for: "staff", title: "staff_menu_log" },
  },
}
