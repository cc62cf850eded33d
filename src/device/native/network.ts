import NetInfo from "@react-native-community/netinfo"
import type { Unsubscribe } from "device/Device"
import { AppState } from "react-native"

// By default NetInfo polls a Google URL on iOS to compute `isInternetReachable`, which is unused.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const subscribeToNetwork = (listener: (online: boolean) => void): Unsubscribe => {
  // `isConnected` is null while the state is unknown. Requests are attempted in that state.
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
  // iOS delivers no network events to a suspended app.
  const appStateSubscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void NetInfo.refresh()
  })
  return () => {
    unsubscribe()
    appStateSubscription.remove()
  }
}
