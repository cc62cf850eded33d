import type { Routes } from "navigation/route"
import BloodQueueScreen from "./BloodQueueScreen/BloodQueueScreen"
import BloodRemovalScreen from "./BloodRemovalScreen/BloodRemovalScreen"
import BloodRequestScreen from "./BloodRequestScreen/BloodRequestScreen"
import BloodRequestsScreen from "./BloodRequestsScreen/BloodRequestsScreen"
import DonorSettingsScreen from "./DonorSettingsScreen/DonorSettingsScreen"
import EditBloodRequestScreen from "./EditBloodRequestScreen/EditBloodRequestScreen"
import NewBloodRequestScreen from "./NewBloodRequestScreen/NewBloodRequestScreen"

export type BloodParams = {
  BloodRequests: undefined
  /** With `offering`, it opens on the donor's self-check. */
  BloodRequest: { id: string; offering?: boolean }
  NewBloodRequest: undefined
  EditBloodRequest: { id: string }
  DonorSettings: undefined
  BloodQueue: undefined
  BloodRemoval: { id: string }
}

export const bloodRoutes: Routes<BloodParams> = {
  BloodRequests: { component: BloodRequestsScreen, path: "blood" },
  BloodRequest: { component: BloodRequestScreen, path: "blood/:id" },
  NewBloodRequest: {
    component: NewBloodRequestScreen,
    path: "blood/new",
    access: { for: "signedIn", title: "blood_new_title" },
  },
  EditBloodRequest: {
    component: EditBloodRequestScreen,
    access: { for: "signedIn", title: "blood_edit" },
  },
  DonorSettings: {
    component: DonorSettingsScreen,
    path: "donor",
    access: { for: "signedIn", title: "blood_donor_title" },
  },
  BloodQueue: {
    component: BloodQueueScreen,
    path: "staff/blood",
    access: { for: "staff", title: "blood_queue_title" },
  },
  BloodRemoval: {
    component: BloodRemovalScreen,
    access: { for: "staff", title: "blood_remove_title" },
  },
}
