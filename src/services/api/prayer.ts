import type { Month, PrayerDay } from "@meydan/contracts"
import { api, keptOffline } from "./base"

export const prayerApi = api.enhanceEndpoints({ addTagTypes: ["PrayerTimes"] }).injectEndpoints({
  endpoints: (build) => ({
    getPrayerMonth: build.query<PrayerDay[], Month>({
      ...keptOffline,
      query: (month) => ({ url: "/prayer-times", params: { month } }),
      providesTags: ["PrayerTimes"],
    }),
  }),
})

export const { useGetPrayerMonthQuery } = prayerApi
