import { type BloodRequest, bloodStatusAt, mostUrgentFirst, SECOND } from "@meydan/contracts"
import type { QueryState } from "components/QueryView/QueryView"
import { useNow } from "hooks/useNow"
import { usePolling } from "hooks/usePolling"
import { usePosition } from "hooks/usePosition"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import { useOpenBloodRequestsQuery } from "services/api/blood"

/** Sorted on the phone, so the user's position never leaves it. Each goes at its deadline. */
export const useOpenRequests = (pollEvery: number): QueryState<BloodRequest[]> => {
  const query = useOpenBloodRequestsQuery(undefined, usePolling(pollEvery))
  useRefetchOnReturn(query)
  const { point } = usePosition()
  const now = useNow(15 * SECOND)
  const open = query.currentData?.filter((request) => bloodStatusAt(request, now) === "open")
  return { ...query, currentData: open && mostUrgentFirst(open, now, point) }
}
