import { createPlaceSearch, type Place, type PlaceFilter } from "@meydan/contracts"
import type { QueryState } from "components/QueryView/QueryView"
import { useMemo } from "react"
import { usePlacesQuery } from "services/api/places"

/** Searches the phone's own copy of the guide, so it answers at each key and works offline. */
export const usePlaceSearch = ({
  q,
  category,
}: PlaceFilter): { query: QueryState<Place[]>; found: Place[] } => {
  const query = usePlacesQuery()
  const search = useMemo(() => createPlaceSearch(query.data ?? []), [query.data])
  return { query, found: useMemo(() => search({ q, category }), [search, q, category]) }
}
