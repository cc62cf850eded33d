import type { CheckIn, Place, PlaceContent, Point, Visit } from "@meydan/contracts"
import { api, keptOffline } from "./base"
import { saving } from "./saving"

export const placesApi = api
  .enhanceEndpoints({ addTagTypes: ["Places", "Visits", "Me"] })
  .injectEndpoints({
    endpoints: (build) => ({
      places: build.query<Place[], void>({
        ...keptOffline,
        query: () => "/places",
        providesTags: ["Places"],
      }),
      place: build.query<Place, string>({
        query: (id) => `/places/${encodeURIComponent(id)}`,
        providesTags: ["Places"],
      }),
      savePlace: build.mutation<Place, { id?: string; content: PlaceContent }>({
        query: ({ id, content }) => saving("/places", id, content),
        invalidatesTags: ["Places"],
      }),
      deletePlace: build.mutation<void, string>({
        query: (id) => ({ method: "delete", url: `/places/${id}` }),
        invalidatesTags: ["Places"],
      }),
      visits: build.query<Visit[], void>({
        ...keptOffline,
        query: () => "/visits",
        providesTags: ["Visits"],
      }),
      checkIn: build.mutation<CheckIn, { placeId: string; position: Point }>({
        query: ({ placeId, position }) => ({
          method: "post",
          url: `/places/${placeId}/visits`,
          data: position,
        }),
        // Any other failure may hide a visit that was counted, such as one whose reply was lost.
        invalidatesTags: (_result, error) =>
          error?.code === "too_far_to_check_in" ? [] : ["Visits", "Me"],
      }),
    }),
  })

export const {
  usePlacesQuery,
  usePlaceQuery,
  useSavePlaceMutation,
  useDeletePlaceMutation,
  useVisitsQuery,
  useCheckInMutation,
} = placesApi
