import { shiftDay, TIMETABLE_WARNING_DAYS } from "@meydan/contracts"
import type { BaseDeps } from "../../core/deps.ts"
import type { Feature } from "../../core/feature.ts"
import { spanOf } from "./calendar.ts"
import { readGtfs } from "./gtfs/read.ts"
import { createImportReport } from "./gtfs/report.ts"
import type { Timetable } from "./model.ts"
import { replaceTimetable } from "./store.ts"

const calendarWarning = ({ clock, town }: BaseDeps, timetable: Timetable): string | undefined => {
  const today = town.time.dayOf(clock.now())
  const { firstDay, lastDay } = spanOf(timetable.services)
  if (!firstDay || !lastDay) {
    return "the file has no trips that run. Riders see its stops and lines, but no times."
  }
  if (lastDay < today) {
    return `the calendar has run out: it expired on ${lastDay}. Riders are told that the timetable is out of date, and see live arrivals only.`
  }
  if (firstDay > today) return `the calendar starts on ${firstDay}. No trip runs until then.`
  if (lastDay <= shiftDay(today, TIMETABLE_WARNING_DAYS)) return `the calendar ends on ${lastDay}.`
  return undefined
}

const zoneWarning = ({ town }: BaseDeps, { timeZone }: Timetable): string | undefined =>
  timeZone && timeZone !== town.timeZone
    ? `the file's time zone is ${timeZone}, but its times are read in the town's, ${town.timeZone}.`
    : undefined

export const commands: Feature["commands"] = (admin, withDeps) => {
  admin
    .command("import-gtfs <file>")
    .description("replace the bus timetable with a GTFS zip")
    .action((file: string) =>
      withDeps(async (deps) => {
        console.log(`Reading ${file}`)
        const report = createImportReport((step) => console.log(`  ${step}`))
        const timetable = await readGtfs(file, report)
        report.progress("Saving")
        await replaceTimetable(deps, timetable)

        const { stops, lines, patterns } = timetable
        const trips = patterns.reduce((sum, pattern) => sum + pattern.trips.length, 0)
        for (const finding of report.summary()) console.log(finding)
        console.log(`Imported ${lines.size} lines, ${stops.size} stops and ${trips} trips.`)
        for (const warning of [calendarWarning(deps, timetable), zoneWarning(deps, timetable)]) {
          if (warning) console.warn(`Warning: ${warning}`)
        }
      }),
    )
}
