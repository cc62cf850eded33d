import { shiftDay } from "@meydan/contracts"
import { gte } from "drizzle-orm"
import { busNotices } from "../../server/src/db/schema/buses.ts"
import { createNotice } from "../../server/src/features/buses/index.ts"
import {
  currentTimetable,
  readGtfs,
  replaceTimetable,
} from "../../server/src/features/timetable/index.ts"
import { sampleGtfs } from "./buses/gtfs.ts"
import type { SamplePart } from "./part.ts"

export const transit: SamplePart = {
  seed: async (deps) => replaceTimetable(deps, await readGtfs(sampleGtfs())),

  renew: async (deps, { staff }) => {
    const today = deps.town.time.dayOf(deps.clock.now())
    // An imported timetable may have taken the sample's place.
    const line = currentTimetable(deps).lines.get("7")
    if (line?.name !== "Ç7") return
    if ((await deps.db.$count(busNotices, gte(busNotices.lastDay, today))) > 0) return
    await createNotice(deps, staff, {
      title: "Ç7: Troya Caddesi'nde yol çalışması",
      titleEn: "Ç7: roadworks on Troya Caddesi",
      body: "Asfalt yenileme nedeniyle trafik tek şeritten veriliyor. Seferler birkaç dakika gecikebilir.",
      bodyEn: "One lane is closed for resurfacing, so buses may run a few minutes late.",
      lineIds: [line.id],
      stopIds: [],
      firstDay: today,
      lastDay: shiftDay(today, 5),
    })
  },
}
