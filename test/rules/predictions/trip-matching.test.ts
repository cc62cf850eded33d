import { MINUTE } from "@meydan/contracts"
import { describe, expect, test } from "vitest"
import {
  buildCalendar,
  buildPathReports,
  buildReports,
  buildTimetable,
  createGridTracker,
  getArrival,
  getLastResult,
  getUpcomingStopIds,
  MONDAY,
  PATHS,
  processReports,
  toEpochMs,
} from "../../support/grid-town.ts"

const startAt = toEpochMs("08:00")

describe("with a trip id", () => {
  test("one report without a line id is enough to match", () => {
    const bus = getLastResult(
      buildReports(["1200,0"], { startAt: toEpochMs("08:04"), tripId: "Aout-08:00" }),
    )
    expect(bus).toMatchObject({
      state: "running",
      run: { trip: { id: "Aout-08:00" }, nextStop: 3 },
    })
  })

  test("a trip after midnight belongs to the previous service day", () => {
    const options = { startAt: toEpochMs("00:34", "2026-03-03"), tripId: "Aout-24:30" }
    const { run } = getLastResult(buildReports(["1200,0"], options))
    expect(run).toMatchObject({ trip: { id: "Aout-24:30" }, serviceDay: { day: MONDAY } })
  })

  test("an id that is not in the timetable is ignored", () => {
    const bus = getLastResult(
      buildPathReports("0,0 600,0", { startAt, lineId: "A", tripId: "unknown" }),
    )
    expect(bus.run.trip.id).toBe("Aout-08:00")
  })

  test.each([
    ["in the first half", ["1200,0"], {}, "1500,0"],
    ["in the second half", ["2200,0"], {}, "2500,0"],
    ["over 10 minutes early, with a bearing", ["3200,0"], { bearing: 90 }, "3500,0"],
    ["over 10 minutes early, after it moves", ["3100,0", "3200,0"], {}, "3500,0"],
  ])(
    "a bus first seen mid-trip before its departure time is running: %s",
    (_name, positions, fields, expectedStopId) => {
      const options = { startAt: toEpochMs("07:58"), tripId: "Aout-08:00", ...fields }
      const bus = getLastResult(buildReports(positions, options))
      expect(bus).toMatchObject({ state: "running", run: { trip: { id: "Aout-08:00" } } })
      expect(getUpcomingStopIds(bus)[0]).toBe(expectedStopId)
    },
  )
})

describe("with a stale trip id", () => {
  const completeTrip = (pattern) => {
    const tracker = createGridTracker()
    const tripId = `${pattern}-08:00`
    processReports(buildPathReports(PATHS[pattern], { startAt, tripId }), tracker)
    return { tracker, tripId }
  }

  test("a bus that has finished its trip has no arrivals", () => {
    const { tracker, tripId } = completeTrip("Aout")
    const reports = buildReports(["4000,0"], { startAt: toEpochMs("08:22"), tripId })
    expect(getLastResult(reports, tracker)).toMatchObject({ state: "finished", run: null })
  })

  test("a bus that turns round is matched to the return trip within 300 m", () => {
    const { tracker, tripId } = completeTrip("Aout")
    const reports = buildPathReports("4000,0 500,0", { startAt: toEpochMs("08:30"), tripId })
    const tripIds = processReports(reports, tracker)
      .slice(3)
      .map(({ run }) => run.trip.id)
    expect(new Set(tripIds)).toEqual(new Set(["Aback-08:30"]))
  })

  test("a bus first seen after it turned round is matched to the return trip", () => {
    const options = { startAt: toEpochMs("08:33"), tripId: "Aout-08:00" }
    expect(getLastResult(buildPathReports("3000,0 2000,0", options)).run.trip.id).toBe(
      "Aback-08:30",
    )
  })

  test("a bus that repeats a loop is matched to the next trip", () => {
    const { tracker, tripId } = completeTrip("Loop")
    const reports = buildPathReports("0,3000 400,3000", { startAt: toEpochMs("08:30"), tripId })
    const { run } = getLastResult(reports, tracker)
    expect(run).toMatchObject({ trip: { id: "Loop-08:30" }, nextStop: 1 })
  })
})

describe("without a trip id", () => {
  const midTrip = { startAt: toEpochMs("08:05"), lineId: "A" }

  test("a bus on a two-way street is unmatched before it moves", () => {
    const bus = getLastResult(buildReports(["2700,0"], midTrip))
    expect(bus).toEqual({ state: "unmatched", bearing: null, run: null })
  })

  test("the direction is inferred from movement", () => {
    const bus = getLastResult(buildReports(["2700,0", "2600,0"], midTrip))
    expect(bus.run.trip.id).toBe("Aback-08:00")
  })

  test("a missing bearing is derived from movement", () => {
    expect(getLastResult(buildReports(["2700,0", "2600,0"], midTrip)).bearing).toBeCloseTo(270)
  })

  test("a reported bearing gives the direction from the first report", () => {
    const bus = getLastResult(buildReports(["2700,0"], { ...midTrip, bearing: 85 }))
    expect(bus).toMatchObject({ bearing: 85, run: { trip: { id: "Aout-08:00" } } })
  })

  test.each([
    ["the schedule before the variants diverge", "0,0 1000,0", "Abranch"],
    ["the position after the variants diverge", "0,0 2300,0", "Aout"],
  ])("the variant is inferred from %s", (_name, path, expectedHeadsign) => {
    const bus = getLastResult(buildPathReports(path, { startAt: toEpochMs("08:15"), lineId: "A" }))
    expect(bus.run.pattern.headsign).toBe(expectedHeadsign)
  })

  test("two buses are not assigned to one trip", () => {
    const tracker = createGridTracker()
    const [first, second] = ["first", "second"].map((vehicleId) =>
      getLastResult(buildPathReports("3000,0 2700,0", { ...midTrip, vehicleId }), tracker),
    )
    expect(first.run.trip.id).toBe("Aback-08:00")
    expect(second.run).toMatchObject({ pattern: { headsign: "Aback" }, trip: null })
  })

  test.each([
    ["no trip is scheduled today", { monday: 0 }],
    ["the calendar has expired", { end_date: "20251231" }],
  ])("a bus is still predicted when %s", async (_name, calendarOverrides) => {
    const timetable = await buildTimetable({ calendar: buildCalendar(calendarOverrides) })
    const reports = buildPathReports("2200,0 2500,0", midTrip)
    const bus = getLastResult(reports, createGridTracker({ timetable }))
    expect(bus.run).toMatchObject({ pattern: { headsign: "Aout" }, trip: null, serviceDay: null })
    expect(Math.ceil((getArrival(bus, "4000,0") - reports.at(-1).at) / MINUTE)).toBe(5)
  })

  test("a bus without a line id is unmatched", () => {
    const bus = getLastResult(buildPathReports("0,0 600,0", { startAt }))
    expect(bus).toMatchObject({ state: "unmatched", run: null })
  })
})
