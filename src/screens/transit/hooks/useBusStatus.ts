import { type BusStatus, MINUTE } from "@meydan/contracts"
import { usePolling } from "hooks/usePolling"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import { useBusStatusQuery } from "services/api/transit"

export const useBusStatus = (): BusStatus | undefined => {
  const query = useBusStatusQuery(undefined, usePolling(MINUTE))
  useRefetchOnReturn(query)
  return query.data
}
