import { HOUR, SECOND } from "@meydan/contracts"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { createModelStore } from "../../../server/src/features/predictions/index.ts"
import {
  buildPathReports,
  buildReports,
  buildTimetable,
  createGridTracker,
  getLastResult,
  getUpcomingStopIds,
  parsePosition,
  PATHS,
  processReports,
  samplePath,
  SCHEDULED_METRES_PER_SECOND,
  toEpochMs,
  toPoint,
} from "../../support/grid-town.ts"
import { holds } from "../../support/property.ts"

const startAt = toEpochMs("08:00")
const outbound = { startAt, tripId: "Aout-08:00" }

describe("progress never jumps to the other pass", () => {
  const errorMetres = fc.integer({ min: -20, max: 20 })
  const feedArbitrary = fc.record({
    gpsErrors: fc.array(fc.tuple(errorMetres, errorMetres), { minLength: 5, maxLength: 20 }),
    intervalSeconds: fc.constantFrom(10, 20, 50),
    hasTripId: fc.boolean(),
  })

  const addNoise = (positions, gpsErrors) =>
    positions.map((position, index) => {
      const [x, y] = parsePosition(position)
      const [errorX, errorY] = gpsErrors[index % gpsErrors.length]
      return `${x + errorX},${y + errorY}`
    })

  test.each([
    ["on a loop line", "Loop"],
    ["out and back on one street", "Spur"],
  ])("%s, with GPS noise", (_name, pattern) => {
    const property = fc.property(feedArbitrary, ({ gpsErrors, intervalSeconds, hasTripId }) => {
      const stepMetres = SCHEDULED_METRES_PER_SECOND * intervalSeconds
      const positions = addNoise(samplePath(PATHS[pattern], stepMetres), gpsErrors).slice(0, -1)
      const ids = { lineId: pattern[0], tripId: hasTripId ? `${pattern}-08:00` : null }
      const results = processReports(buildReports(positions, { startAt, intervalSeconds, ...ids }))
      const errors = results.map(({ run }, index) => run.along - stepMetres * index)
      // Just after the turn at the end of the spur, both passes fit for a report or two.
      expect(Math.min(...errors)).toBeGreaterThan(-150)
      expect(Math.max(...errors)).toBeLessThan(100)
    })
    holds(property, 60)
  })

  test("when buffered reports arrive 2 s apart", () => {
    const positions = ["500,6000", "1000,6500", "1000,7500", "1000,7000", "1000,6500"]
    const options = { startAt: toEpochMs("08:06"), intervalSeconds: 2, tripId: "Spur-08:00" }
    const results = processReports(buildReports(positions, options))
    expect(results.map(({ run }) => run.nextStop)).toEqual([1, 3, 5, 6, 7])
  })
})

describe("a stop", () => {
  test("has an arrival of now while the bus is at it", () => {
    const reports = buildReports(["900,0", "1000,0"], outbound)
    const bus = getLastResult(reports)
    expect(getUpcomingStopIds(bus)[0]).toBe("1000,0")
    expect(bus.run.arrivals[0]).toBe(reports[1].at)
  })

  test("has no arrival once the bus has passed it", () => {
    const bus = getLastResult(buildReports(["900,0", "1060,0"], outbound))
    expect(getUpcomingStopIds(bus)[0]).toBe("1500,0")
  })

  test("stays passed when GPS noise moves the bus backwards", () => {
    const bus = getLastResult(buildReports(["900,0", "1060,0", "1010,0"], outbound))
    expect(getUpcomingStopIds(bus)[0]).toBe("1500,0")
  })
})

describe("a bus", () => {
  test.each([
    ["200 m off its line", "running", ["1000,0", "1100,200"]],
    ["500 m off its line", "unmatched", ["1000,0", "1100,200", "1100,500"]],
    ["back from a detour", "running", ["1000,0", "1100,500", "1400,500", "1400,0"]],
  ])("%s is %s", (_name, expectedState, positions) => {
    expect(getLastResult(buildReports(positions, outbound)).state).toBe(expectedState)
  })

  test.each([
    [10, "running"],
    [30, "finished"],
  ])("stationary mid-route for %i minutes is %s", (minutes, expectedState) => {
    const reports = buildReports(Array(minutes + 1).fill("1200,0"), {
      ...outbound,
      intervalSeconds: 60,
    })
    expect(getLastResult(reports).state).toBe(expectedState)
  })

  test.each(["3900,0", "100,0", "90000,0"])("recovers from one outlier fix at %s", (outlier) => {
    const reports = buildPathReports("0,0 2800,0", outbound)
    Object.assign(reports.at(-2), toPoint(outlier))
    expect(getLastResult(reports).run).toMatchObject({ trip: { id: "Aout-08:00" }, nextStop: 6 })
  })

  test("recovers from one timestamp that is hours ahead", () => {
    const reports = buildPathReports("0,0 600,0", outbound)
    reports[3].at += 3 * HOUR
    expect(getUpcomingStopIds(getLastResult(reports))[0]).toBe("1000,0")
  })

  test("is matched round corners when the timetable has no shapes", async () => {
    const tracker = createGridTracker({ timetable: await buildTimetable({ shapes: undefined }) })
    const reports = buildPathReports(PATHS.Zigzag, { startAt, lineId: "Z" }).slice(0, -1)
    const stopIndexes = processReports(reports, tracker).map(({ run }) => run.nextStop)
    expect([...new Set(stopIndexes)]).toEqual([0, 1, 2, 3])
  })
})

describe("the tracker", () => {
  test.each([
    ["a repeated", -1],
    ["an older", 2],
  ])("returns its last result for %s report", (_name, index) => {
    const tracker = createGridTracker()
    const reports = buildPathReports("0,0 600,0", outbound)
    const expected = getLastResult(reports, tracker)
    expect(tracker.processReport(reports.at(index))).toBe(expected)
  })

  test("loses the direction of an evicted vehicle", () => {
    const tracker = createGridTracker()
    const reports = buildPathReports("2200,0 2800,0", { startAt, lineId: "A" })
    const lastReport = reports.pop()
    expect(getLastResult(reports, tracker).state).toBe("running")
    tracker.evictBefore(lastReport.at)
    expect(tracker.processReport(lastReport).state).toBe("unmatched")
  })
})

describe("for any sequence of reports", () => {
  const stepArbitrary = fc.record({
    seconds: fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 1500 })),
    deltaX: fc.integer({ min: -300, max: 700 }),
    y: fc.constantFrom(0, 0, 0, 10, 100, 1000),
    tripId: fc.constantFrom("Aout-08:00", "Aout-08:00", "Aback-08:30", "Loop-08:00", "?", null),
    bearing: fc.option(fc.integer({ min: 0, max: 359 })),
  })
  const toReports = (steps) => {
    let at = toEpochMs("07:55")
    let x = 0
    return steps.map(({ seconds, deltaX, y, ...fields }) => {
      at += seconds * SECOND
      x += deltaX
      return { vehicleId: "bus", lineId: "A", at, ...toPoint(`${x},${y}`), ...fields }
    })
  }
  const reportsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40 }).map(toReports)

  const assertEachRun = (assertRun) =>
    holds(
      fc.property(reportsArbitrary, (reports) => {
        for (const [index, { run }] of processReports(reports).entries()) {
          if (run) assertRun(run, reports[index])
        }
      }),
      100,
    )

  test("there is one arrival for each upcoming stop", () => {
    assertEachRun(({ arrivals, pattern, nextStop }) => {
      expect(arrivals).toHaveLength(pattern.stops.length - nextStop)
    })
  })

  test("arrivals are in stop order", () => {
    assertEachRun(({ arrivals }) => expect(arrivals).toEqual(arrivals.toSorted((a, b) => a - b)))
  })

  test("no arrival is before its report", () => {
    assertEachRun(({ arrivals }, { at }) =>
      expect(Math.min(...arrivals)).toBeGreaterThanOrEqual(at),
    )
  })

  test("learned parameters stay finite", () => {
    const property = fc.property(reportsArbitrary, (reports) => {
      const store = createModelStore()
      processReports(reports, createGridTracker({ store }))
      const values = store.drainChanged().flatMap((record) => record.values)
      expect(values.filter((value) => !Number.isFinite(value))).toEqual([])
    })
    holds(property, 100)
  })
})
