import { readGtfs, replaceTimetable } from "../../server/src/features/timetable/index.ts"
import { sampleGtfs } from "./buses/gtfs.ts"
import type { SamplePart } from "./part.ts"

export const transit: SamplePart = {
  seed: async (deps) => replaceTimetable(deps, await readGtfs(sampleGtfs())),
}
