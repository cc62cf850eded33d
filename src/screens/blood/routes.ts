import type { Routes } from "navigation/route"

export type BloodParams = {
  BloodRequests: undefined
  BloodRequest: { id: string }
  DonorSettings: undefined
}

export const bloodRoutes: Routes<BloodParams> = {}
