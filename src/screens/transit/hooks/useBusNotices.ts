import { type BusNotice, MINUTE } from "@meydan/contracts"
import { usePolling } from "hooks/usePolling"
import { useBusNoticesQuery } from "services/api/transit"
import { useToday } from "./useBusClock"

/** The notices in force. One that was kept for offline use still ends on its day. */
export const useBusNotices = (): BusNotice[] => {
  const today = useToday()
  const { data = [] } = useBusNoticesQuery(undefined, usePolling(5 * MINUTE))
  return data.filter(({ lastDay }) => lastDay >= today)
}
