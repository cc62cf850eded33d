import { SECOND } from "@meydan/contracts"
import type { BusReport, BusRun, Tracker } from "../types.ts"

const escapeCsvField = (text: string): string =>
  /[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text

const formatRows = (report: BusReport, { pattern, nextStop, arrivals }: BusRun): string => {
  const prefix = `${report.at / SECOND},${escapeCsvField(report.vehicleId)}`
  const rows = arrivals.map((arrival, index) => {
    const stopId = pattern.stops[nextStop + index]?.stop.id ?? ""
    return `${prefix},${escapeCsvField(stopId)},${Math.round(arrival / SECOND)}\n`
  })
  return rows.join("")
}

/** Passes `reports` to `tracker` in order, and yields the predictions after each one as CSV. */
export function* generatePredictionCsv(
  tracker: Tracker,
  reports: Iterable<BusReport>,
): Generator<string> {
  yield "made_at,vehicle_id,stop_id,arrives_at\n"
  for (const report of reports) {
    const { run } = tracker.processReport(report)
    if (run) yield formatRows(report, run)
  }
}
