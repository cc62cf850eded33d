import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import { useBloodQueueQuery } from "services/api/blood"
import { useQueueSummaryQuery } from "services/api/requestQueue"

const ALWAYS_REFETCH = { refetchOnMountOrArgChange: true }

/** The number of items in each staff queue, keyed by the queue's link. */
export const useQueueCounts = (): Record<string, number | undefined> => {
  const bloodQuery = useBloodQueueQuery(undefined, ALWAYS_REFETCH)
  const requestQuery = useQueueSummaryQuery(undefined, ALWAYS_REFETCH)
  useRefetchOnReturn(bloodQuery)
  useRefetchOnReturn(requestQuery)
  return {
    "staff/blood": bloodQuery.data?.pending.length,
    "staff/requests": requestQuery.data?.open,
  }
}
