import type { Feature } from "../../core/feature.ts"
import { commands } from "./commands.ts"
import { startTimetablePolling } from "./store.ts"

export { NO_TIMETABLE } from "./assemble.ts"
export { type ServiceDay, serviceDay, serviceDaysBetween, servicesOn, spanOf } from "./calendar.ts"
export { addTo } from "./group.ts"
export { dayIn, timeIn } from "./gtfs/cells.ts"
export { readGtfs } from "./gtfs/read.ts"
export * from "./model.ts"
export { measureShape, projectStops, pointAlong } from "./shape.ts"
export { currentTimetable, refreshTimetable, replaceTimetable } from "./store.ts"

export const timetable: Feature = { commands, start: startTimetablePolling }
