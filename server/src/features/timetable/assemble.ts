import { spanOf } from "./calendar.ts"
import { addTo } from "./group.ts"
import {
  endTime,
  type Line,
  type Pattern,
  type Service,
  type Stop,
  type StopCall,
  type Timetable,
  type Trip,
} from "./model.ts"

type Parts = {
  version: string
  timeZone?: string
  stops: ReadonlyMap<string, Stop>
  lines: ReadonlyMap<string, Line>
  services: Service[]
  patterns: Pattern[]
}

/** Adds the indexes. Services that no trip uses are left out, so they cannot extend the calendar. */
export const assemble = (parts: Parts): Timetable => {
  const patterns = parts.patterns.toSorted((a, b) => b.trips.length - a.trips.length)
  const patternsByLine = new Map<string, Pattern[]>()
  const tripsById = new Map<string, Trip[]>()
  const callsByStop = new Map<string, StopCall[]>()
  const used = new Set<string>()
  let latestTime = 0

  for (const pattern of patterns) {
    addTo(patternsByLine, pattern.line.id, pattern)
    pattern.stops.forEach(({ stop }, index) => addTo(callsByStop, stop.id, { pattern, index }))
    for (const trip of pattern.trips) {
      addTo(tripsById, trip.id, trip)
      used.add(trip.serviceId)
      latestTime = Math.max(latestTime, endTime(trip))
    }
  }

  const services = parts.services.filter(({ id }) => used.has(id))
  const { lastDay } = spanOf(services)
  return {
    ...parts,
    patterns,
    services,
    patternsByLine,
    tripsById,
    callsByStop,
    lastDay,
    latestTime,
  }
}

/** What a town has before its first import. */
export const NO_TIMETABLE = assemble({
  version: "",
  stops: new Map(),
  lines: new Map(),
  services: [],
  patterns: [],
})
