import type * as Api from "@meydan/contracts"
import type { Line, Stop, Timetable } from "../../timetable/index.ts"

const naturally = new Intl.Collator("tr", { numeric: true })

export const byName = (a: { name: string }, b: { name: string }): number =>
  naturally.compare(a.name, b.name)

export const presentBadge = ({ name, colour, textColour }: Line): Api.Arrival["line"] => ({
  name,
  colour,
  textColour,
})

export const presentLine = (timetable: Timetable, line: Line): Api.Line => {
  const calls = (timetable.patternsByLine.get(line.id) ?? [])
    .toSorted((a, b) => a.direction - b.direction)
    .flatMap(({ stops }) => stops)
  const stopIds = [...new Set(calls.map(({ stop }) => stop.id))]
  return { id: line.id, ...presentBadge(line), longName: line.longName, stopIds }
}

const usualNextStop = (timetable: Timetable, stop: Stop): string | null => {
  const tripsTo = new Map<string, number>()
  for (const { pattern, index } of timetable.callsByStop.get(stop.id) ?? []) {
    const name = pattern.stops.find((call, at) => at > index && call.stop.name !== stop.name)?.stop
      .name
    if (name) tripsTo.set(name, (tripsTo.get(name) ?? 0) + pattern.trips.length)
  }
  return [...tripsTo].sort(([, a], [, b]) => b - a)[0]?.[0] ?? null
}

export const presentStop = (timetable: Timetable, stop: Stop): Api.Stop => {
  const lines = new Set(timetable.callsByStop.get(stop.id)?.map(({ pattern }) => pattern.line))
  return {
    id: stop.id,
    name: stop.name,
    lat: stop.lat,
    lng: stop.lng,
    towards: usualNextStop(timetable, stop),
    lineIds: [...lines].sort(byName).map(({ id }) => id),
  }
}
