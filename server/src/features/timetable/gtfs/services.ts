import type { Service } from "../model.ts"
import type { Archive } from "./archive.ts"
import { dayIn, numberIn } from "./cells.ts"

const WEEKDAYS = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"]

export const readServices = async ({
  forEachRow,
  report,
}: Archive): Promise<Map<string, Service>> => {
  const services = new Map<string, Service>()
  const getOrCreateService = (id: string): Service => {
    const service = services.get(id) ?? { id, weekly: [], exceptions: {} }
    services.set(id, service)
    return service
  }

  await forEachRow("calendar.txt", ["service_id", ...WEEKDAYS, "start_date", "end_date"], (row) => {
    const id = row("service_id")
    const [firstDay, lastDay] = [dayIn(row("start_date")), dayIn(row("end_date"))]
    if (!firstDay || !lastDay || lastDay < firstDay) {
      return report.skipped("calendar rows with unusable dates", id)
    }
    const flags = WEEKDAYS.map((column) => numberIn(row(column)))
    if (flags.some((flag) => flag !== 0 && flag !== 1)) {
      report.repaired("calendar rows with a weekday flag other than 0 or 1, by reading it as 0", id)
    }
    const weekdays = flags.flatMap((flag, weekday) => (flag === 1 ? [weekday] : []))
    getOrCreateService(id).weekly.push({ weekdays, firstDay, lastDay })
  })

  await forEachRow("calendar_dates.txt", ["service_id", "date", "exception_type"], (row) => {
    const [id, day, type] = [row("service_id"), dayIn(row("date")), numberIn(row("exception_type"))]
    if (!day || ![1, 2].includes(type)) return report.skipped("unreadable calendar dates", id)
    getOrCreateService(id).exceptions[day] = type === 1
  })

  return services
}
