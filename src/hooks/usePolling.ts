import { SECOND } from "@meydan/contracts"
import { useIsFocused } from "@react-navigation/native"

type PollingOptions = {
  pollingInterval: number
  skipPollingIfUnfocused: true
  refetchOnMountOrArgChange: number
}

/** Query options that poll only while the screen shows. `useRefetchOnReturn` catches up after. */
export const usePolling = (interval: number): PollingOptions => ({
  pollingInterval: useIsFocused() ? interval : 0,
  skipPollingIfUnfocused: true,
  refetchOnMountOrArgChange: interval / SECOND,
})
