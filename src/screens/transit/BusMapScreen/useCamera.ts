import type { Point } from "@meydan/contracts"
import type { MapHandle } from "device/map"
import { useBusStops } from "hooks/useBusNetwork"
import { useAppSelector } from "hooks/useStore"
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react"
import { CLOSE_ZOOM, openingFocus, zoomLevelOf } from "utils/transit/geography"
import { stopsOnLine } from "utils/transit/stops"
import type { MapScene } from "./useMapMarkers"

type Camera = {
  map: RefObject<MapHandle | null>
  /** The map keeps the open bus in its middle. */
  following: boolean
  follow: () => void
  /** The user has taken the map over. */
  release: () => void
  closeInOn: (point: Point) => void
}

/** Moves the map to whatever is opened, and otherwise leaves it where the user put it. */
export const useCamera = ({ stop, lineId, vehicleId, viewport }: MapScene, bus?: Point): Camera => {
  const map = useRef<MapHandle>(null)
  const stops = useBusStops().currentData
  const { point: user, permission } = useAppSelector((state) => state.position)
  const placed = useRef(false)
  const [letGoOf, setLetGoOf] = useState<string>()
  if (letGoOf !== undefined && letGoOf !== vehicleId) setLetGoOf(undefined)

  const ready = viewport !== undefined && stops !== undefined
  const following = letGoOf === undefined
  const closeInOn = (centre: Point): void => {
    placed.current = true
    map.current?.show({ centre, zoom: Math.max(CLOSE_ZOOM, viewport ? zoomLevelOf(viewport) : 0) })
  }

  const showLine = useEffectEvent((id: string) => {
    const points = [...stopsOnLine(stops ?? [], id)]
    if (stop || vehicleId || points.length === 0) return
    placed.current = true
    map.current?.show({ points })
  })
  useEffect(() => {
    if (ready && lineId) showLine(lineId)
  }, [ready, lineId])

  const { lat, lng } = (vehicleId ? bus : stop) ?? {}
  const shownBus = useRef<string>(undefined)
  const showPoint = useEffectEvent((centre: Point) => {
    // Only the first sight of a bus sets the zoom, so the user can pull back and still follow it.
    if (vehicleId && vehicleId === shownBus.current) map.current?.show({ centre })
    else closeInOn(centre)
    shownBus.current = vehicleId
  })
  useEffect(() => {
    if (ready && following && lat !== undefined && lng !== undefined) showPoint({ lat, lng })
  }, [ready, following, lat, lng])

  const showOpening = useEffectEvent(() => {
    const focus = placed.current ? undefined : openingFocus(stops ?? [], user)
    if (!focus) return
    placed.current = true
    map.current?.show(focus)
  })
  useEffect(() => {
    if (ready && permission !== null) showOpening()
  }, [ready, permission, stops])

  return {
    map,
    following,
    closeInOn,
    follow: () => setLetGoOf(undefined),
    release: () => {
      placed.current = true
      setLetGoOf(vehicleId)
    },
  }
}
