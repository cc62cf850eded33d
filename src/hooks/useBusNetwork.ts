import { HOUR, type Line, SECOND, type Stop } from "@meydan/contracts"
import type { QueryState } from "components/QueryView/QueryView"
import { useBusLinesQuery, useBusStopsQuery } from "services/api/transit"

/** These lists are large, and change only with an import, which the bus status tells of. */
const SELDOM = {
  refetchOnFocus: false,
  refetchOnMountOrArgChange: (6 * HOUR) / SECOND,
}

export const useBusLines = (): QueryState<Line[]> => useBusLinesQuery(undefined, SELDOM)

export const useBusStops = (): QueryState<Stop[]> => useBusStopsQuery(undefined, SELDOM)
