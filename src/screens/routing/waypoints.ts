import { formatLatLng, type Point } from "@meydan/contracts"

export type WaypointRole = "start" | "destination"

export type Waypoint = { point: Point; name: string }

/** `from` and `to` are `lat,lng`. Without `from`, the route starts at the user's position. */
export type WaypointParams = {
  from?: string
  fromName?: string
  to?: string
  /** The destination's name. */
  name?: string
  /** The waypoint that the user asked to choose on the map. */
  pick?: WaypointRole
}

/** The params that set one waypoint, or clear it when `point` is undefined. */
export const toWaypointParams = (
  role: WaypointRole,
  point?: Point,
  name?: string,
): WaypointParams => {
  const latLng = point && formatLatLng(point)
  return role === "start"
    ? { from: latLng, fromName: name, pick: undefined }
    : { to: latLng, name, pick: undefined }
}
