import type {
  DutyAssignment,
  Month,
  Pharmacy,
  PharmacyDuty,
  PharmacyInput,
} from "@meydan/contracts"
import { api, keptOffline } from "./base"
import { saving } from "./saving"

export const pharmaciesApi = api
  .enhanceEndpoints({ addTagTypes: ["Pharmacies", "PharmacyDuties"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getUpcomingDuties: build.query<PharmacyDuty[], void>({
        ...keptOffline,
        query: () => "/pharmacies/upcoming",
        providesTags: ["PharmacyDuties"],
      }),
      getMonthDuties: build.query<PharmacyDuty[], Month>({
        query: (month) => ({ url: "/staff/pharmacy-duties", params: { month } }),
        providesTags: ["PharmacyDuties"],
      }),
      assignDuties: build.mutation<void, DutyAssignment>({
        query: (data) => ({ method: "post", url: "/staff/pharmacy-duties", data }),
        invalidatesTags: ["PharmacyDuties"],
      }),
      deleteDuty: build.mutation<void, string>({
        query: (id) => ({ method: "delete", url: `/staff/pharmacy-duties/${id}` }),
        invalidatesTags: ["PharmacyDuties"],
      }),
      getPharmacies: build.query<Pharmacy[], void>({
        query: () => "/staff/pharmacies",
        providesTags: ["Pharmacies"],
      }),
      savePharmacy: build.mutation<Pharmacy, { id?: string; input: PharmacyInput }>({
        query: ({ id, input }) => saving("/staff/pharmacies", id, input),
        invalidatesTags: ["Pharmacies", "PharmacyDuties"],
      }),
      deletePharmacy: build.mutation<void, string>({
        query: (id) => ({ method: "delete", url: `/staff/pharmacies/${id}` }),
        invalidatesTags: ["Pharmacies", "PharmacyDuties"],
      }),
    }),
  })

export const {
  useGetUpcomingDutiesQuery,
  useGetMonthDutiesQuery,
  useAssignDutiesMutation,
  useDeleteDutyMutation,
  useGetPharmaciesQuery,
  useSavePharmacyMutation,
  useDeletePharmacyMutation,
} = pharmaciesApi
