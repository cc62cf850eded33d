import { SECOND } from "@meydan/contracts"
import type { BusReport, Tracker } from "../types.ts"

const csvField = (text: string): string =>
  /[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text

/** The CSV of what the tracker says after each report, knowing only the reports before it. */
export function* predictionRows(tracker: Tracker, reports: Iterable<BusReport>): Generator<string> {
  yield "made_at,vehicle_id,stop_id,arrives_at\n"
  for (const report of reports) {
    const { run } = tracker.observe(report)
    if (!run) continue
    const made = `${report.at / SECOND},${csvField(report.vehicleId)}`
    yield run.arrivals
      .map((arrival, index) => {
        const stopId = run.pattern.stops[run.nextStop + index]?.stop.id ?? ""
        return `${made},${csvField(stopId)},${Math.round(arrival / SECOND)}\n`
      })
      .join("")
  }
}
