import type { Service } from "../model.ts"
import type { Archive } from "./archive.ts"
import { dayIn } from "./cells.ts"

const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"]

export const readServices = async ({ eachRow, report }: Archive): Promise<Map<string, Service>> => {
  const services = new Map<string, Service>()
  const serviceOf = (id: string): Service => {
    const service = services.get(id) ?? { id, weekly: [], exceptions: {} }
    services.set(id, service)
    return service
  }

  await eachRow("calendar.txt", ["service_id", ...WEEKDAYS, "start_date", "end_date"], (row) => {
    const id = row("service_id")
    const [firstDay, lastDay] = [dayIn(row("start_date")), dayIn(row("end_date"))]
    if (!firstDay || !lastDay || lastDay < firstDay) {
      return report.skipped("calendar rows with unusable dates", id)
    }
    const weekdays = WEEKDAYS.flatMap((name, weekday) => (row(name) === "1" ? [weekday] : []))
    serviceOf(id).weekly.push({ weekdays, firstDay, lastDay })
  })

  await eachRow("calendar_dates.txt", ["service_id", "date", "exception_type"], (row) => {
    const [id, day, type] = [row("service_id"), dayIn(row("date")), row("exception_type")]
    if (!day || !["1", "2"].includes(type)) return report.skipped("unreadable calendar dates", id)
    serviceOf(id).exceptions[day] = type === "1"
  })

  return services
}
