import type { Routes } from "navigation/route"

export type StaffParams = {
  StaffConsole: undefined
}

export const staffRoutes: Routes<StaffParams> = {}
