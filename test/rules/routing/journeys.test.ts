import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { findJourneys } from "../../../server/src/features/routing/bus/search.ts"
import { MAX_RIDES, TRANSFER_BUFFER_SECONDS } from "../../../server/src/features/routing/rules.ts"
import { assemble } from "../../../server/src/features/timetable/assemble.ts"
import { holds } from "../../support/property.ts"

const DAY_SECONDS = 86_400
const STOPS = Array.from({ length: 9 }, (_, index) => ({ id: String(index) }))

/** Today starts at time 0. Only `daily` trips also ran yesterday, and `never` trips do not run. */
const SERVICE_DAYS = [
  { startsAt: -DAY_SECONDS * 1000, services: new Set(["daily"]) },
  { startsAt: 0, services: new Set(["daily", "today"]) },
]

const buildPattern = ({ calls, trips }) => {
  const stops = calls.map(({ stop, boards = true, alights = true }) => ({
    stop: STOPS[stop],
    boards,
    alights,
  }))
  const pattern = { line: { id: "line" }, stops }
  pattern.trips = trips
    .map(({ start, hopSeconds, dwellSeconds = 0, serviceId = "today" }) => {
      const departures = calls.map((_, index) => index * (hopSeconds + dwellSeconds))
      const arrivals = departures.map((departure) => Math.max(0, departure - dwellSeconds))
      return { id: "trip", pattern, serviceId, start, timing: { arrivals, departures } }
    })
    .sort((a, b) => a.start - b.start)
  return pattern
}

/** Walks are `[stop, seconds]`, and transfers `[fromStop, toStop, seconds]`. */
const buildQuery = ({ patterns, access, egress, transfers = [], deadline = 10_000 }) => {
  const toWalk = ([stop, seconds]) => ({ stop: STOPS[stop], seconds })
  const getTransfers = (fromStop) => [
    toWalk([fromStop, 0]),
    ...transfers.filter(([from]) => from === fromStop).map(([, ...walk]) => toWalk(walk)),
  ]
  return {
    timetable: assemble({ patterns: patterns.map(buildPattern), services: [] }),
    serviceDays: SERVICE_DAYS,
    accessWalks: access.map(toWalk),
    egressWalks: egress.map(toWalk),
    transfers: new Map(STOPS.map((stop, index) => [stop, getTransfers(index)])),
    startTime: 0,
    deadline,
  }
}

const createPattern = (stops, ...trips) => ({ calls: stops.map((stop) => ({ stop })), trips })

const searchJourneys = (scenario) => findJourneys(buildQuery(scenario))

describe("findJourneys", () => {
  test("takes a later trip that overtakes an earlier one", () => {
    const patterns = [
      createPattern([0, 1], { start: 100, hopSeconds: 900 }, { start: 200, hopSeconds: 300 }),
    ]
    expect(searchJourneys({ patterns, access: [[0, 0]], egress: [[1, 0]] })).toMatchObject([
      { arrivalTime: 500 },
    ])
  })

  test("boards at the nearest of the stops where a trip can be caught", () => {
    const patterns = [createPattern([0, 1, 2, 3], { start: 600, hopSeconds: 120 })]
    const access = [
      [0, 400],
      [1, 30],
      [2, 300],
    ]
    expect(searchJourneys({ patterns, access, egress: [[3, 0]] })).toMatchObject([
      { departureTime: 690, rides: [{ boardIndex: 1 }] },
    ])
  })

  test.each([
    [TRANSFER_BUFFER_SECONDS, 1],
    [TRANSFER_BUFFER_SECONDS - 1, 0],
  ])("a connection with %i s to spare gives %i journeys", (spareSeconds, expected) => {
    const patterns = [
      createPattern([0, 1], { start: 0, hopSeconds: 300 }),
      createPattern([1, 2], { start: 300 + spareSeconds, hopSeconds: 300 }),
    ]
    expect(searchJourneys({ patterns, access: [[0, 0]], egress: [[2, 0]] })).toHaveLength(expected)
  })

  test("lists a slower direct journey after a faster one with a transfer", () => {
    const patterns = [
      createPattern([0, 2], { start: 0, hopSeconds: 2000 }),
      createPattern([0, 1], { start: 0, hopSeconds: 300 }),
      createPattern([1, 2], { start: 400, hopSeconds: 300 }),
    ]
    expect(searchJourneys({ patterns, access: [[0, 0]], egress: [[2, 0]] })).toMatchObject([
      { arrivalTime: 700, rides: { length: 2 } },
      { arrivalTime: 2000, rides: { length: 1 } },
    ])
  })
})

describe("on random timetables", { timeout: 60_000 }, () => {
  const stop = fc.nat(STOPS.length - 1)
  const createSecondsArbitrary = (maxMinutes) => fc.nat(maxMinutes).map((minutes) => minutes * 60)
  const usuallyTrue = fc.nat(9).map((value) => value !== 5)
  const trip = fc
    .record({
      start: createSecondsArbitrary(90),
      isAfterMidnight: fc.boolean(),
      hopSeconds: createSecondsArbitrary(8),
      dwellSeconds: createSecondsArbitrary(1),
      serviceId: fc.constantFrom("daily", "daily", "daily", "today", "never"),
    })
    .map((trip) => ({ ...trip, start: trip.start + (trip.isAfterMidnight ? DAY_SECONDS : 0) }))
  const pattern = fc.record({
    calls: fc.array(fc.record({ stop, boards: usuallyTrue, alights: usuallyTrue }), {
      minLength: 2,
      maxLength: 4,
    }),
    trips: fc.array(trip, { minLength: 3, maxLength: 8 }),
  })
  const walks = fc.uniqueArray(fc.tuple(stop, createSecondsArbitrary(10)), {
    minLength: 1,
    maxLength: 2,
    selector: ([walkStop]) => walkStop,
  })
  const randomQuery = fc
    .noBias(
      fc.record({
        patterns: fc.array(pattern, { minLength: 6, maxLength: 12 }),
        access: walks,
        egress: walks,
        transfers: fc.array(fc.tuple(stop, stop, createSecondsArbitrary(5)), { maxLength: 5 }),
        deadline: createSecondsArbitrary(120).map((value) => value + 1800),
      }),
    )
    .map(buildQuery)

  /** Every pair of calls of every trip that runs. */
  const listRides = ({ timetable, serviceDays }) =>
    serviceDays.flatMap(({ startsAt, services }) =>
      timetable.patterns.flatMap(({ stops, trips }) =>
        trips
          .filter(({ serviceId }) => services.has(serviceId))
          .flatMap(({ start, timing }) =>
            stops.flatMap((board, boardIndex) =>
              stops.flatMap((alight, alightIndex) =>
                alightIndex > boardIndex && board.boards && alight.alights
                  ? {
                      from: board.stop,
                      to: alight.stop,
                      boardTime: startsAt / 1000 + start + timing.departures[boardIndex],
                      alightTime: startsAt / 1000 + start + timing.arrivals[alightIndex],
                    }
                  : [],
              ),
            ),
          ),
      ),
    )

  /** Tries every sequence of rides, and keeps the earliest arrival for each number of them. */
  const searchByBruteForce = (query) => {
    const rides = listRides(query)
    const earliestByRideCount = Array(MAX_RIDES + 1).fill(query.deadline)
    const visitedStates = new Set()
    const visitStop = (atStop, time, rideCount) => {
      const state = `${atStop.id} ${time} ${rideCount}`
      if (rideCount > MAX_RIDES || time >= query.deadline || visitedStates.has(state)) return
      visitedStates.add(state)
      for (const { from, to, boardTime, alightTime } of rides) {
        if (from !== atStop || boardTime < time) continue
        const egressSeconds = query.egressWalks.find((walk) => walk.stop === to)?.seconds
        const arrivalTime = alightTime + (egressSeconds ?? Infinity)
        earliestByRideCount[rideCount] = Math.min(earliestByRideCount[rideCount], arrivalTime)
        for (const walk of query.transfers.get(to)) {
          visitStop(walk.stop, alightTime + walk.seconds + TRANSFER_BUFFER_SECONDS, rideCount + 1)
        }
      }
    }
    for (const walk of query.accessWalks) visitStop(walk.stop, walk.seconds, 1)

    const results = []
    earliestByRideCount.forEach((arrivalTime, rideCount) => {
      const bestTime = results[0]?.arrivalTime ?? query.deadline
      if (arrivalTime < bestTime) results.unshift({ rideCount, arrivalTime })
    })
    return results
  }

  const toStopRide = ({ pattern: { stops }, boardIndex, alightIndex, boardTime, alightTime }) => ({
    from: stops[boardIndex].stop,
    to: stops[alightIndex].stop,
    boardTime,
    alightTime,
  })

  const getWalkSeconds = (stopWalks, toStop) =>
    Math.min(...stopWalks.filter((walk) => walk.stop === toStop).map((walk) => walk.seconds))

  test("arrival times and ride counts equal those of a brute-force search", () => {
    const rideCounts = new Set()
    holds(
      fc.property(randomQuery, (query) => {
        const actual = findJourneys(query).map(({ rides, arrivalTime }) => ({
          rideCount: rides.length,
          arrivalTime,
        }))
        expect(actual).toEqual(searchByBruteForce(query))
        rideCounts.add(actual[0]?.rideCount ?? 0)
      }),
      1000,
    )
    // Guards the generator: the cases must cover no journey and every number of rides.
    expect(rideCounts.size).toBe(MAX_RIDES + 1)
  })

  test("every journey can be travelled as given", () => {
    holds(
      fc.property(randomQuery, (query) => {
        for (const journey of findJourneys(query)) {
          const rides = journey.rides.map(toStopRide)
          expect(listRides(query)).toEqual(expect.arrayContaining(rides))
          expect(journey.departureTime).toBeGreaterThanOrEqual(query.startTime)

          let [time, nextWalks] = [journey.departureTime, query.accessWalks]
          for (const { from, to, boardTime, alightTime } of rides) {
            expect(time + getWalkSeconds(nextWalks, from)).toBeLessThanOrEqual(boardTime)
            time = alightTime + TRANSFER_BUFFER_SECONDS
            nextWalks = query.transfers.get(to)
          }
          const { to, alightTime } = rides.at(-1)
          expect(alightTime + getWalkSeconds(query.egressWalks, to)).toBe(journey.arrivalTime)
        }
      }),
    )
  })
})
