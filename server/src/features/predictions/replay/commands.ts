import { createWriteStream } from "node:fs"
import { resolve } from "node:path"
import { pipeline } from "node:stream/promises"
import type { TownTime } from "@meydan/contracts"
import { OperatorError, rootCause } from "../../../core/errors.ts"
import type { Feature } from "../../../core/feature.ts"
import { timeInZone } from "../../../core/town.ts"
import { readGtfs, type Timetable } from "../../timetable/index.ts"
import { type Accuracy, summariseAccuracy } from "../accuracy.ts"
import { createModelStore } from "../learning/model-store.ts"
import { createTracker } from "../tracker.ts"
import { generatePredictionCsv } from "./prediction-csv.ts"
import { readRecording } from "./recording.ts"

/** With the default buffer, the replay would wait for the disk every few reports. */
const WRITE_BUFFER_BYTES = 1024 * 1024

const formatPercent = (share: number | null): string =>
  share === null ? "-" : `${share.toFixed(1)}%`

const formatAccuracy = ({ score, meanErrorSeconds, checked, horizons }: Accuracy): string =>
  [
    `Accuracy ${formatPercent(score)}, mean error ${meanErrorSeconds.toFixed(0)} s, over ${checked} checked predictions.`,
    ...horizons.map(
      ({ fromMinutes, toMinutes, share }) =>
        `  ${fromMinutes} to ${toMinutes} min away: ${formatPercent(share)}`,
    ),
  ].join("\n")

const getAgencyTime = ({ timeZone = "" }: Timetable, gtfsPath: string): TownTime => {
  const time = timeZone ? timeInZone(timeZone) : undefined
  if (time && !Number.isNaN(time.offsetAt(0))) return time
  throw new OperatorError(
    `Invalid agency_timezone "${timeZone}" in ${gtfsPath}: expected an IANA time zone in agency.txt.`,
  )
}

const writeOutput = async (path: string, chunks: Iterable<string>): Promise<void> => {
  try {
    await pipeline(chunks, createWriteStream(path, { highWaterMark: WRITE_BUFFER_BYTES }))
  } catch (error) {
    throw new OperatorError(`Cannot write ${path}: ${rootCause(error).message}`)
  }
}

const replayArrivals = async (
  gtfsPath: string,
  positionsPath: string,
  outputPath: string,
): Promise<void> => {
  if ([resolve(gtfsPath), resolve(positionsPath)].includes(resolve(outputPath))) {
    throw new OperatorError(`Cannot write ${outputPath}: it is one of the input files.`)
  }
  const { reports, rowErrors } = await readRecording(positionsPath)
  const timetable = await readGtfs(gtfsPath)
  const tracker = createTracker(timetable, getAgencyTime(timetable, gtfsPath), createModelStore())
  await writeOutput(outputPath, generatePredictionCsv(tracker, reports))

  console.log(`Replayed ${reports.length} reports into ${outputPath}.`)
  if (rowErrors.length > 0) console.log(`Skipped rows: ${rowErrors.length}. First: ${rowErrors[0]}`)
  const accuracy = summariseAccuracy(tracker.drainAccuracy())
  console.log(
    accuracy
      ? formatAccuracy(accuracy)
      : `No arrival was observed. Check that route_id or trip_id values match ${gtfsPath}.`,
  )
}

export const commands: Feature["commands"] = (admin) => {
  admin
    .command("replay-arrivals <gtfs.zip> <positions.csv.gz> <out.csv>")
    .description("run a recording of bus positions through the predictor, and print its accuracy")
    .action(replayArrivals)
}
