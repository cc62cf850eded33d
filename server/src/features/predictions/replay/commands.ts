import { createWriteStream } from "node:fs"
import { pipeline } from "node:stream/promises"
import { OperatorError, rootCause } from "../../../core/errors.ts"
import type { Feature } from "../../../core/feature.ts"
import { timeInZone } from "../../../core/town.ts"
import { readGtfs } from "../../timetable/index.ts"
import { type Accuracy, summariseAccuracy } from "../accuracy.ts"
import { createExperience } from "../learning/experience.ts"
import { createTracker } from "../tracker.ts"
import { readRecording } from "./recording.ts"
import { predictionRows } from "./replay.ts"

const percent = (share: number | null): string => (share === null ? "-" : `${share.toFixed(1)}%`)

const describe = ({ score, meanErrorSeconds, checked, horizons }: Accuracy): string =>
  [
    `Accuracy ${percent(score)}, mean error ${meanErrorSeconds.toFixed(0)} s, over ${checked} checked predictions.`,
    ...horizons.map(
      ({ fromMinutes, toMinutes, share }) =>
        `  ${fromMinutes} to ${toMinutes} min away: ${percent(share)}`,
    ),
  ].join("\n")

const replayArrivals = async (gtfs: string, positions: string, out: string): Promise<void> => {
  const timetable = await readGtfs(gtfs)
  const time = timetable.timeZone ? timeInZone(timetable.timeZone) : undefined
  if (!time || Number.isNaN(time.offsetAt(0))) {
    throw new OperatorError(`${gtfs} has no known agency_timezone in agency.txt.`)
  }
  const { reports, skipped } = await readRecording(positions)
  const tracker = createTracker(timetable, time, createExperience())
  await pipeline(predictionRows(tracker, reports), createWriteStream(out)).catch(
    (error: unknown) => {
      throw new OperatorError(`Cannot write ${out}: ${rootCause(error).message}`)
    },
  )

  console.log(`Replayed ${reports.length} reports into ${out}.`)
  if (skipped > 0) console.log(`Unreadable rows skipped: ${skipped}.`)
  const accuracy = summariseAccuracy(tracker.takeAccuracy())
  console.log(accuracy ? describe(accuracy) : "No bus was seen reaching a stop.")
}

export const commands: Feature["commands"] = (admin) => {
  admin
    .command("replay-arrivals <gtfs.zip> <positions.csv.gz> <out.csv>")
    .description("run a recording of bus positions through the predictor, and print its accuracy")
    .action(replayArrivals)
}
