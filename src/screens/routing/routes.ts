import type { Routes } from "navigation/route"
import RoutePlannerScreen from "./RoutePlannerScreen/RoutePlannerScreen"
import type { WaypointParams, WaypointRole } from "./waypoints"
import WaypointSearchScreen from "./WaypointSearchScreen/WaypointSearchScreen"

export type RoutingParams = {
  RoutePlanner: WaypointParams | undefined
  WaypointSearch: { role: WaypointRole }
}

export const routingRoutes: Routes<RoutingParams> = {
  RoutePlanner: { component: RoutePlannerScreen, path: "route" },
  WaypointSearch: { component: WaypointSearchScreen },
}
