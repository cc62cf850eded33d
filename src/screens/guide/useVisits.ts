import { useUser } from "hooks/useUser"
import { useMemo } from "react"
import { useVisitsQuery } from "services/api/places"

/** When the user checked in, by place id. A guest has visited nothing. */
export const useVisits = (): ReadonlyMap<string, string> => {
  const { currentData: visits } = useVisitsQuery(undefined, { skip: !useUser() })
  return useMemo(
    () => new Map(visits?.map(({ placeId, visitedAt }) => [placeId, visitedAt])),
    [visits],
  )
}
