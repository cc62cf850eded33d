import type { Day, Pharmacy } from "@meydan/contracts"
import type { Routes } from "navigation/route"
import DutyAssignmentScreen from "./DutyAssignmentScreen/DutyAssignmentScreen"
import PharmaciesScreen from "./PharmaciesScreen/PharmaciesScreen"
import PharmacyEditorScreen from "./PharmacyEditorScreen/PharmacyEditorScreen"
import PrayerTimesScreen from "./PrayerTimesScreen/PrayerTimesScreen"
import StaffPharmaciesScreen from "./StaffPharmaciesScreen/StaffPharmaciesScreen"

export type DailyParams = {
  Pharmacies: undefined
  PrayerTimes: undefined
  StaffPharmacies: undefined
  PharmacyEditor: { pharmacy: Pharmacy } | undefined
  DutyAssignment: { day: Day }
}

const access = { for: "staff", title: "staff_menu_pharmacies" } as const

export const dailyRoutes: Routes<DailyParams> = {
  Pharmacies: { component: PharmaciesScreen, path: "pharmacies" },
  PrayerTimes: { component: PrayerTimesScreen, path: "prayer-times" },
  StaffPharmacies: { component: StaffPharmaciesScreen, path: "staff/pharmacies", access },
  PharmacyEditor: { component: PharmacyEditorScreen, access },
  DutyAssignment: { component: DutyAssignmentScreen, access },
}
