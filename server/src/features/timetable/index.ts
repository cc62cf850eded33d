import type { Feature } from "../../core/feature.ts"

export { NO_TIMETABLE } from "./assemble.ts"
export {
  dayKindOf,
  type ServiceDay,
  serviceDay,
  serviceDaysBetween,
  servicesOn,
  spanOf,
} from "./calendar.ts"
export { addTo } from "./group.ts"
export * from "./model.ts"
export { pointAlong } from "./shape.ts"

export const timetable: Feature = {}
