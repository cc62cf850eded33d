import { setupListeners } from "@reduxjs/toolkit/query"
import { useEffect } from "react"
import { AppState } from "react-native"
import { useServices } from "./useServices"
import { useAppDispatch } from "./useStore"

/** Tells the queries when the connection or the app itself comes and goes. */
export const useDeviceSignals = (): void => {
  const { device, client } = useServices()
  const dispatch = useAppDispatch()

  useEffect(
    () =>
      setupListeners(dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
        let wasOnline: boolean | undefined
        const stopWatching = device.onNetworkChange((online) => {
          if (online === wasOnline) return
          // The queries start out believing that they are online.
          if (!online || wasOnline === false) dispatch(online ? onOnline() : onOffline())
          if (online) void client.reportSignOuts()
          wasOnline = online
        })
        const appState = AppState.addEventListener("change", (state) => {
          if (state !== "inactive") dispatch(state === "active" ? onFocus() : onFocusLost())
        })
        return () => {
          stopWatching()
          appState.remove()
        }
      }),
    [device, client, dispatch],
  )
}
