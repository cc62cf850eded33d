import { parseLatLng } from "@meydan/contracts"
import { usePosition } from "hooks/usePosition"
import { useTranslation } from "react-i18next"
import type { Waypoint, WaypointParams, WaypointRole } from "../waypoints"

type Waypoints = {
  start?: Waypoint
  destination?: Waypoint
  /** The waypoint that a tap on the map sets. */
  tapRole?: WaypointRole
}

export const useWaypoints = (params: WaypointParams): Waypoints => {
  const { t } = useTranslation()
  const { point: position, permission } = usePosition()

  const parseWaypoint = (latLng = "", name = t("route_map_point")): Waypoint | undefined => {
    const point = parseLatLng(latLng)
    return point && { point, name }
  }
  const currentPosition = position ? { point: position, name: t("my_position") } : undefined
  const start = parseWaypoint(params.from, params.fromName) ?? currentPosition
  const destination = parseWaypoint(params.to, params.name)

  const getTapRole = (): WaypointRole | undefined => {
    if (params.pick) return params.pick
    if (!destination) return "destination"
    if (!start && permission !== null) return "start"
    // A stray tap must not replace a named destination.
    return params.name ? undefined : "destination"
  }
  return { start, destination, tapRole: getTapRole() }
}
