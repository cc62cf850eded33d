import { type Point, SECOND } from "@meydan/contracts"
import Geolocation, { type GeolocationResponse } from "@react-native-community/geolocation"
import type { Unsubscribe } from "device/Device"
import { Platform } from "react-native"

const TIMEOUT_MS = 15 * SECOND
/** How long to wait for an accurate fix after an inaccurate one or a provider error. */
const GRACE_PERIOD_MS = 4 * SECOND
/** Half of the 200 m check-in radius. */
const TARGET_ACCURACY_METRES = 100
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  interval: SECOND,
  distanceFilter: 0,
  maximumAge: 0,
}

// The library falls back to Android's own provider on a phone without Play Services.
Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: "playServices" })

type Fix = { point: Point; accuracyMetres: number; timestamp: number }
type Observer = { onFix: (fix: Fix) => void; onError: () => void }

const toFix = ({ coords, timestamp }: GeolocationResponse): Fix => ({
  point: { lat: coords.latitude, lng: coords.longitude },
  accuracyMetres: coords.accuracy,
  // iOS starts a watch with a cached fix of any age. Android honours `maximumAge`, but may stamp a
  // fix with satellite time, which is not comparable with the phone's clock.
  timestamp: Platform.OS === "ios" ? timestamp : Date.now(),
})

const isFresh = (fix: Fix, maxAgeMs: number): boolean => Date.now() - fix.timestamp <= maxAgeMs

const observers = new Set<Observer>()
let watchId = 0

/**
 * All observers share one watch. `getCurrentPosition` is avoided: with Play Services it ignores
 * `timeout` and keeps one callback for all concurrent calls.
 */
const subscribeToFixes = (observer: Observer): Unsubscribe => {
  if (observers.size === 0) {
    watchId = Geolocation.watchPosition(
      (position) => observers.forEach(({ onFix }) => onFix(toFix(position))),
      () => observers.forEach(({ onError }) => onError()),
      WATCH_OPTIONS,
    )
  }
  observers.add(observer)
  return () => {
    observers.delete(observer)
    if (observers.size === 0) Geolocation.clearWatch(watchId)
  }
}

const waitForFix = (maxAgeMs: number): Promise<Fix> =>
  new Promise((resolve, reject) => {
    let latestFix: Fix | undefined
    let graceTimer: ReturnType<typeof setTimeout> | undefined

    const settlePromise = (): void => {
      clearTimeout(timeoutTimer)
      clearTimeout(graceTimer)
      unsubscribe()
      if (latestFix) resolve(latestFix)
      else
        reject(
          new Error(`No position fix newer than maxAgeMs=${maxAgeMs} arrived before the timeout`),
        )
    }
    const startGracePeriod = (): void => {
      graceTimer ??= setTimeout(settlePromise, GRACE_PERIOD_MS)
    }
    const handleFix = (fix: Fix): void => {
      if (!isFresh(fix, maxAgeMs)) return
      latestFix = fix
      if (fix.accuracyMetres <= TARGET_ACCURACY_METRES) settlePromise()
      else startGracePeriod()
    }

    const timeoutTimer = setTimeout(settlePromise, TIMEOUT_MS)
    const unsubscribe = subscribeToFixes({ onFix: handleFix, onError: startGracePeriod })
  })

let cachedFix: Fix | undefined

export const readPosition = async (maxAgeMs: number): Promise<Point> => {
  if (!cachedFix || !isFresh(cachedFix, maxAgeMs)) cachedFix = await waitForFix(maxAgeMs)
  return cachedFix.point
}
