import {
  arrivalSchema,
  busStatusSchema,
  stopBoardSchema,
  stopBoardsQuerySchema,
  transitIdParamsSchema,
  vehicleDetailSchema,
  vehicleSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { AppError } from "../../../core/errors.ts"
import { memoizeByObject } from "../../../core/memoize.ts"
import { endpoint } from "../../../http/endpoint.ts"
import { prepareJson } from "../../../http/prepared-json.ts"
import type { Stop } from "../../timetable/index.ts"
import { arrivalsIn } from "./arrivals.ts"
import { stopBoards } from "./boards.ts"
import { presentStatus, presentVehicle, presentVehicleDetail } from "./present.ts"
import { currentSnapshot, requireLiveSnapshot, type Snapshot } from "./snapshot.ts"

const preparedVehicles = memoizeByObject((snapshot: Snapshot) =>
  prepareJson(snapshot.buses.map((bus) => presentVehicle(snapshot, bus))),
)

const preparedStatus = memoizeByObject((snapshot: Snapshot) => prepareJson(presentStatus(snapshot)))

const preparedArrivals = memoizeByObject((snapshot: Snapshot) =>
  memoizeByObject((stop: Stop) => prepareJson(arrivalsIn(snapshot)(stop))),
)

export const liveEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/buses/vehicles",
      summary: "Every bus on the road; 503 while the feed is down",
      access: "public",
      reply: z.array(vehicleSchema),
    },
    ({ deps, c }) => preparedVehicles(requireLiveSnapshot(deps))(c),
  ),
  endpoint(
    {
      method: "get",
      path: "/buses/vehicles/{id}",
      summary: "One bus and its next stops",
      access: "public",
      params: transitIdParamsSchema,
      reply: vehicleDetailSchema,
    },
    ({ deps, params }) => {
      const snapshot = requireLiveSnapshot(deps)
      const bus = snapshot.buses.find(({ sighting }) => sighting.vehicleId === params.id)
      if (!bus) throw new AppError("not_found")
      return presentVehicleDetail(snapshot, bus)
    },
  ),
  endpoint(
    {
      method: "get",
      path: "/buses/status",
      summary: "Whether the feed works, buses are running and the timetable is current",
      access: "public",
      reply: busStatusSchema,
    },
    ({ deps, c }) => preparedStatus(currentSnapshot(deps))(c),
  ),
  endpoint(
    {
      method: "get",
      path: "/stops/{id}/arrivals",
      summary: "A stop's next buses, live or by the timetable",
      access: "public",
      params: transitIdParamsSchema,
      reply: z.array(arrivalSchema),
    },
    ({ deps, params, c }) => {
      const snapshot = currentSnapshot(deps)
      const stop = snapshot.timetable.stops.get(params.id)
      if (!stop) throw new AppError("not_found")
      return preparedArrivals(snapshot)(stop)(c)
    },
  ),
  endpoint(
    {
      method: "get",
      path: "/arrivals",
      summary: "Several stops, each with its next buses",
      access: "public",
      query: stopBoardsQuerySchema,
      reply: z.array(stopBoardSchema),
    },
    ({ deps, query, c }) => prepareJson(stopBoards(deps, query.stopIds))(c),
  ),
]
