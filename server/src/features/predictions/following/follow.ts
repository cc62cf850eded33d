import { metresBetween, SECOND } from "@meydan/contracts"
import type { Pattern, Timetable, Trip } from "../../timetable/index.ts"
import type { BusReport } from "../types.ts"
import { approaching, type Sighting, type Stage } from "./approach.ts"
import { type Candidate, nextCandidates } from "./candidates.ts"
import { choose } from "./choose.ts"
import { isAtStart, isNearEnd, isPastHalfway } from "./course.ts"
import { dueToLeave } from "./duty.ts"
import { advance, beginJourney, continues, hasEnded, type Journey, type Step } from "./journey.ts"
import { type Motion, move } from "./motion.ts"
import type { Roster } from "./roster.ts"

/** A bus that is late for its next trip spends less than this at the terminus. */
const TURNING_ROUND_SECONDS = 8 * 60

/** All that is remembered of where one bus has been. */
export type Trail = {
  readonly vehicleId: string
  /** The patterns of the line that the feed names. */
  patterns?: readonly Pattern[]
  /** The trips with the id that the feed names. */
  namedTrips?: readonly Trip[]
  stage: Stage
  motion?: Motion
  candidates: Candidate[]
  journey?: Journey
  /** When the bus last pulled in at the end of a journey. */
  cameInAt?: number
}

export type Progress = {
  journey: Journey
  /** Missing at the start of a journey, and where the bus could not be timed. */
  step?: Step
  /** Seconds since the bus last moved. */
  standing: number
}

export const emptyTrail = (vehicleId: string): Trail => ({
  vehicleId,
  stage: "unknown",
  candidates: [],
})

const trustedTrips = ({ stage, namedTrips = [] }: Trail): readonly Trip[] =>
  stage === "stale" ? [] : namedTrips

/** A new line or trip in the feed outweighs whatever the bus was doing before. */
const noteLabels = (timetable: Timetable, trail: Trail, { lineId, tripId }: BusReport): void => {
  const trips = timetable.tripsById.get(tripId ?? "")
  const ofTrip = timetable.patternsByLine.get(trips?.[0]?.pattern.line.id ?? "")
  const patterns = timetable.patternsByLine.get(lineId ?? "") ?? ofTrip
  const namedTrips = trips?.some(({ pattern }) => patterns?.includes(pattern)) ? trips : undefined
  const isNewTrip = namedTrips !== undefined && namedTrips !== trail.namedTrips
  if (isNewTrip || patterns !== trail.patterns) trail.candidates = []
  if (isNewTrip) trail.stage = trail.motion ? "assigned" : "unknown"
  trail.patterns = patterns
  trail.namedTrips = namedTrips
}

const sight = (roster: Roster, trail: Trail, report: BusReport): Sighting => {
  const point = { lat: report.lat, lng: report.lng }
  const at = report.at / SECOND
  const metresMoved = metresBetween(trail.motion?.point ?? point, point)
  const motion = move(trail.motion, point, at)
  // Many feeds write 0 for a bearing that they do not know.
  const fix = { point, at, heading: report.bearing || motion.heading }
  const candidates = nextCandidates(trail.candidates, trail.patterns ?? [], fix, metresMoved)
  // A standing bus repeats one piece of evidence, which must not pile up.
  if (motion !== trail.motion || trail.candidates.length === 0) trail.candidates = candidates
  trail.motion = motion

  const clues = { vehicleId: trail.vehicleId, named: trustedTrips(trail), journey: trail.journey }
  return { fix, movedTowards: motion.heading, place: choose(roster, clues, candidates, fix) }
}

const placeBeforeTrip = (roster: Roster, trail: Trail, seen: Sighting): Candidate | undefined => {
  const trips = trustedTrips(trail)
  const pattern = trips[0]?.pattern
  // The runs of a frequency share an id, which then does not say when the bus is due out.
  if (!pattern || trips.length > 1 || trail.stage === "begun") return undefined
  const duty = roster.named(trips, { pattern, along: 0, at: seen.fix.at })?.duty
  const place = duty && approaching(duty, trail.stage, seen)
  if (place) trail.stage = "approaching"
  return place
}

/** Whether the bus ran the trip that the feed names, and is now setting out on another. */
const hasTurnedRound = ({ stage, journey }: Trail, place: Candidate): boolean =>
  stage === "begun" &&
  journey !== undefined &&
  isPastHalfway(journey.pattern, journey.along) &&
  !isPastHalfway(place.pattern, place.along)

/** A guessed trip is open to change until the bus has left the terminus, and is then kept. */
const assignDuty = (roster: Roster, trail: Trail, journey: Journey, isOpen: boolean): void => {
  const { vehicleId } = trail
  const { pattern, duty, along, at } = journey
  const named = roster.named(trustedTrips(trail), journey)
  if (named) {
    journey.duty = named.duty
    const isUnderWay = journey.isOnShape && !isAtStart(pattern, along)
    if (isUnderWay && at >= dueToLeave(named.duty, 0)) trail.stage = "begun"
  } else if (isOpen || !duty || roster.isTaken(vehicleId, duty.trip, journey)) {
    const hasJustComeIn = at - (trail.cameInAt ?? -Infinity) < TURNING_ROUND_SECONDS
    journey.duty = roster.likeliest(vehicleId, journey, hasJustComeIn)?.duty
  }
  if (journey.duty) roster.claim(vehicleId, journey.duty.trip, journey)
}

/** Adds a report to a bus's trail. Returns nothing if the bus cannot be placed on its line. */
export const follow = (
  timetable: Timetable,
  roster: Roster,
  trail: Trail,
  report: BusReport,
): Progress | undefined => {
  noteLabels(timetable, trail, report)
  const seen = sight(roster, trail, report)
  const place = placeBeforeTrip(roster, trail, seen) ?? seen.place
  if (!place) return undefined

  const ongoing = trail.journey && continues(trail.journey, place) ? trail.journey : undefined
  if (!ongoing && hasTurnedRound(trail, place)) trail.stage = "stale"
  const isSettingOut = !ongoing || isAtStart(ongoing.pattern, ongoing.along)
  const step = ongoing && advance(ongoing, place)
  const journey = ongoing ?? beginJourney(place)
  assignDuty(roster, trail, journey, isSettingOut)

  const standing = journey.at - (trail.motion?.at ?? journey.at)
  journey.isOver = hasEnded(journey, standing)
  if (isNearEnd(journey.pattern, journey.along)) trail.cameInAt = trail.motion?.at
  trail.journey = journey
  return { journey, step, standing }
}
