import type { Routes } from "navigation/route"

export type RoutingParams = {
  /** `to` is `lat,lng`, and `name` what to call it. */
  RoutePlanner: { to?: string; name?: string } | undefined
}

export const routingRoutes: Routes<RoutingParams> = {}
