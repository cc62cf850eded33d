import {
  type BusNotice,
  type BusStatus,
  type Day,
  dayKindOf,
  type Line,
  type LineDetail,
  type Stop,
  type StopBoard,
  type StopTimetable,
  type Vehicle,
  type VehicleDetail,
} from "@meydan/contracts"
import { api, keptOffline } from "./base"

const timetabled = { providesTags: ["Timetable" as const], ...keptOffline }
const live = { providesTags: ["LiveBuses" as const] }

export const transitApi = api
  .enhanceEndpoints({ addTagTypes: ["Timetable", "LiveBuses", "BusNotices"] })
  .injectEndpoints({
    endpoints: (build) => ({
      busLines: build.query<Line[], void>({ query: () => "/lines", ...timetabled }),
      busStops: build.query<Stop[], void>({ query: () => "/stops", ...timetabled }),
      busLine: build.query<LineDetail, string>({
        query: (id) => `/lines/${encodeURIComponent(id)}`,
        ...timetabled,
      }),
      stopTimetable: build.query<StopTimetable, { stopId: string; day: Day }>({
        query: ({ stopId, day }) => ({
          url: `/stops/${encodeURIComponent(stopId)}/timetable`,
          params: { day },
        }),
        // One answer is kept for each kind of day, so Monday's serves on Tuesday when offline.
        serializeQueryArgs: ({ queryArgs: { stopId, day } }) => ({ stopId, kind: dayKindOf(day) }),
        ...timetabled,
      }),
      stopBoards: build.query<StopBoard[], string[]>({
        query: (stopIds) => ({ url: "/arrivals", params: { stopIds: stopIds.join() } }),
        ...live,
      }),
      vehicles: build.query<Vehicle[], void>({ query: () => "/buses/vehicles", ...live }),
      vehicle: build.query<VehicleDetail, string>({
        query: (id) => `/buses/vehicles/${encodeURIComponent(id)}`,
        ...live,
      }),
      busStatus: build.query<BusStatus, void>({ query: () => "/buses/status", ...live }),
      busNotices: build.query<BusNotice[], void>({
        query: () => "/bus-notices",
        providesTags: ["BusNotices"],
        ...keptOffline,
      }),
    }),
  })

export const {
  useBusLinesQuery,
  useBusStopsQuery,
  useBusLineQuery,
  useStopTimetableQuery,
  useStopBoardsQuery,
  useVehiclesQuery,
  useVehicleQuery,
  useBusStatusQuery,
  useBusNoticesQuery,
} = transitApi
