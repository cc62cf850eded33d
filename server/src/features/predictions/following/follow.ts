import { metresBetween, SECOND } from "@meydan/contracts"
import type { Timetable } from "../../timetable/index.ts"
import type { BusReport } from "../types.ts"
import { type Candidate, nextCandidates } from "./candidates.ts"
import { choose } from "./choose.ts"
import { isAtStart, isPastHalfway } from "./course.ts"
import { advance, beginJourney, continues, type Journey, type Step } from "./journey.ts"
import { type Motion, move } from "./motion.ts"
import type { Roster } from "./roster.ts"

/** All that is remembered of where one bus has been. */
export type Trail = {
  motion?: Motion
  candidates: Candidate[]
  journey?: Journey
  lineId?: string
  tripId?: string
  /** The bus has run the trip that the feed still names. */
  isTripStale: boolean
}

/** `step` is missing at the start of a journey, and where the bus could not be timed. */
export type Progress = { journey: Journey; step?: Step }

export const emptyTrail = (): Trail => ({ candidates: [], isTripStale: false })

const trustedTripId = (trail: Trail): string | undefined =>
  trail.isTripStale ? undefined : trail.tripId

/** A new line or trip in the feed outweighs whatever the bus was doing before. */
const noteLabels = (timetable: Timetable, trail: Trail, report: BusReport): void => {
  const trip = timetable.tripsById.get(report.tripId ?? "")?.[0]
  const givenLine = timetable.patternsByLine.has(report.lineId ?? "") ? report.lineId : undefined
  const lineId = givenLine ?? trip?.pattern.line.id
  const tripId = trip?.pattern.line.id === lineId ? trip?.id : undefined
  const isNewTrip = tripId !== undefined && tripId !== trail.tripId
  if (isNewTrip || lineId !== trail.lineId) trail.candidates = []
  if (isNewTrip) trail.isTripStale = false
  trail.lineId = lineId
  trail.tripId = tripId
}

const locate = (
  timetable: Timetable,
  roster: Roster,
  trail: Trail,
  report: BusReport,
): Candidate | undefined => {
  const point = { lat: report.lat, lng: report.lng }
  const at = report.at / SECOND
  const metresMoved = metresBetween(trail.motion?.point ?? point, point)
  const motion = move(trail.motion, point, at)
  const isNews = motion !== trail.motion || trail.candidates.length === 0
  // Many feeds write 0 for a bearing that they do not know.
  const fix = { point, at, heading: report.bearing || motion.heading }
  const patterns = timetable.patternsByLine.get(trail.lineId ?? "") ?? []
  const candidates = nextCandidates(trail.candidates, patterns, fix, metresMoved)
  // A standing bus repeats one piece of evidence, which must not pile up.
  if (isNews) trail.candidates = candidates
  trail.motion = motion

  const tripId = trustedTripId(trail)
  const namedTrips = timetable.tripsById.get(tripId ?? "") ?? []
  const isNamed = ({ pattern }: Candidate): boolean =>
    namedTrips.some((trip) => trip.pattern === pattern)
  const clues = { vehicleId: report.vehicleId, tripId, isNamed, journey: trail.journey }
  return choose(roster, clues, candidates, fix)
}

const hasTurnedRound = (journey: Journey, place: Candidate): boolean =>
  isPastHalfway(journey.pattern, journey.along) && !isPastHalfway(place.pattern, place.along)

/** A guessed trip is open to change until the bus leaves the terminus, and then kept. */
const assignDuty = (
  roster: Roster,
  vehicleId: string,
  tripId: string | undefined,
  journey: Journey,
  isOpen: boolean,
): void => {
  const { duty, at } = journey
  const named = tripId === undefined ? undefined : roster.named(tripId, journey)
  if (named) journey.duty = named.duty
  else if (isOpen || !duty || roster.isTaken(vehicleId, duty.trip, at)) {
    journey.duty = roster.likeliest(vehicleId, journey)?.duty
  }
  if (journey.duty) roster.claim(vehicleId, journey.duty.trip, at)
}

/** Adds a report to a bus's trail. Returns nothing if the bus cannot be placed on its line. */
export const follow = (
  timetable: Timetable,
  roster: Roster,
  trail: Trail,
  report: BusReport,
): Progress | undefined => {
  noteLabels(timetable, trail, report)
  const place = locate(timetable, roster, trail, report)
  if (!place) return undefined

  const before = trail.journey
  if (before && continues(before, place)) {
    const wasAtStart = isAtStart(before.pattern, before.along)
    const step = advance(before, place)
    assignDuty(roster, report.vehicleId, trustedTripId(trail), before, wasAtStart)
    return { journey: before, step }
  }

  if (before?.duty && before.duty.trip.id === trail.tripId && hasTurnedRound(before, place)) {
    trail.isTripStale = true
  }
  trail.journey = beginJourney(place)
  assignDuty(roster, report.vehicleId, trustedTripId(trail), trail.journey, true)
  return { journey: trail.journey }
}
