import type { Point } from "@meydan/contracts"
import { type RefObject, useEffect, useRef } from "react"
import type { LatLng, MapMarker } from "react-native-maps"
import { toLatLng } from "./geometry"

/** At street zoom a bus covers less than one screen point in this time. */
const STEP_INTERVAL_MS = 100

const interpolateLatLng = (from: LatLng, to: LatLng, progress: number): LatLng => ({
  latitude: from.latitude * (1 - progress) + to.latitude * progress,
  longitude: from.longitude * (1 - progress) + to.longitude * progress,
})

/**
 * Moves `marker` to `point` over `durationMs` without re-rendering, and returns its current position.
 * The library's `animateMarkerToCoordinate` cannot be interrupted: iOS drops a call made during an
 * animation, which would leave a bus one poll behind.
 */
export const useMarkerPosition = (
  marker: RefObject<MapMarker | null>,
  { lat, lng }: Point,
  durationMs: number,
): LatLng => {
  const position = useRef(toLatLng({ lat, lng }))

  useEffect(() => {
    const from = position.current
    if (from.latitude === lat && from.longitude === lng) return
    const startedAt = Date.now()
    let timer: ReturnType<typeof setTimeout> | undefined

    const advanceMarker = (): void => {
      const progress = durationMs > 0 ? Math.min(1, (Date.now() - startedAt) / durationMs) : 1
      position.current = interpolateLatLng(from, toLatLng({ lat, lng }), progress)
      marker.current?.setCoordinates(position.current)
      if (progress < 1) timer = setTimeout(advanceMarker, STEP_INTERVAL_MS)
    }
    advanceMarker()
    return () => clearTimeout(timer)
  }, [marker, lat, lng, durationMs])

  return position.current
}
