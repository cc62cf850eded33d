import { describe, expect, test } from "vitest"
import {
  buildCalendar,
  buildPathReports,
  buildReports,
  buildTimetable,
  createGridTracker,
  getArrival,
  getLastResult,
  PATHS,
  samplePath,
  toEpochMs,
} from "../../support/grid-town.ts"

/** The reports of a bus that drives `path` and then stands at its end for a minute. */
const buildArrivalReports = (path, options) =>
  buildReports([...samplePath(path, 100), ...Array(3).fill(path.split(" ").at(-1))], options)

describe("a bus waiting at the terminus", () => {
  test.each([
    ["with a trip id", "4000,0", { tripId: "Aback-08:00" }],
    ["without a trip id", "4000,0", { lineId: "A" }],
    ["in a bay past the stop", "3920,30", { tripId: "Aback-08:00" }],
    ["on a loop, with a trip id", "0,3000", { tripId: "Loop-08:00" }],
    ["on a loop, without a trip id", "0,3000", { lineId: "L" }],
  ])("departs at its scheduled time: %s", (_name, position, ids) => {
    const { state, run } = getLastResult(
      buildReports([position, position], { startAt: toEpochMs("07:50"), ...ids }),
    )
    expect({ state, nextStop: run.nextStop, departure: run.arrivals[0] }).toEqual({
      state: "waiting",
      nextStop: 0,
      departure: toEpochMs("08:00"),
    })
  })

  test("reaches the second stop after its scheduled departure and a travel time", () => {
    const reports = buildReports(["0,0"], { startAt: toEpochMs("07:50"), tripId: "Aout-08:00" })
    expect(getArrival(getLastResult(reports), "500,0")).toBeGreaterThan(toEpochMs("08:01"))
  })

  test("keeps an inferred trip that is 6 minutes overdue", () => {
    const options = { startAt: toEpochMs("07:58"), intervalSeconds: 60, lineId: "A" }
    const bus = getLastResult(buildReports(Array(9).fill("4000,0"), options))
    expect(bus.run.trip.id).toBe("Aback-08:00")
  })

  test("departs immediately if it is overdue", () => {
    const startAt = toEpochMs("08:04")
    const bus = getLastResult(buildReports(["0,0"], { startAt, tripId: "Aout-08:00" }))
    expect(getArrival(bus, "0,0")).toBe(startAt)
  })
})

describe("a bus without a trip id that reaches the terminus", async () => {
  const expiredTimetable = await buildTimetable({
    calendar: buildCalendar({ end_date: "20251231" }),
  })
  const outboundReports = buildArrivalReports(PATHS.Aout, {
    startAt: toEpochMs("08:00"),
    lineId: "A",
  })

  test("waits for the next departure", () => {
    const bus = getLastResult(
      buildArrivalReports(PATHS.Loop, { startAt: toEpochMs("08:00"), lineId: "L" }),
    )
    expect(bus).toMatchObject({ state: "waiting", run: { trip: { id: "Loop-08:30" } } })
  })

  test("takes an overdue departure that no other bus has served", () => {
    const reports = buildArrivalReports("2500,0 4000,0", {
      startAt: toEpochMs("08:35"),
      lineId: "A",
    })
    expect(getLastResult(reports).run.trip.id).toBe("Aback-08:30")
  })

  test("is finished if no departure is scheduled", () => {
    const bus = getLastResult(outboundReports, createGridTracker({ timetable: expiredTimetable }))
    expect(bus).toMatchObject({ state: "finished", run: null })
  })

  test("is matched again after an unscheduled departure", () => {
    const returnReports = buildPathReports("4000,0 3800,0", {
      startAt: toEpochMs("08:20"),
      lineId: "A",
    })
    const tracker = createGridTracker({ timetable: expiredTimetable })
    const bus = getLastResult([...outboundReports, ...returnReports], tracker)
    expect(bus.run.pattern.headsign).toBe("Aback")
  })
})

describe("a bus that reports its next trip before reaching the first stop", () => {
  test.each([
    ["coming from the depot", "0,-1500 0,-1000", "Aout-08:00"],
    ["completing the opposite trip", "1500,0 1000,0", "Aout-08:00"],
    ["starting the opposite trip", "3000,0 2500,0", "Aout-08:00"],
    ["completing a loop", "0,4000 0,3500", "Loop-08:00"],
  ])("departs on schedule when %s", (_name, path, tripId) => {
    const { state, run } = getLastResult(
      buildPathReports(path, { startAt: toEpochMs("07:52"), tripId }),
    )
    expect({ state, tripId: run.trip.id, departure: run.arrivals[0] }).toEqual({
      state: "waiting",
      tripId,
      departure: toEpochMs("08:00"),
    })
  })

  test("departs late if it cannot reach the stop in time", () => {
    const options = { startAt: toEpochMs("07:59"), tripId: "Aout-08:00" }
    const bus = getLastResult(buildPathReports("0,-3000 0,-2900", options))
    expect(getArrival(bus, "0,0")).toBeGreaterThan(toEpochMs("08:04"))
  })

  test("has no arrivals while it is parked in the depot", () => {
    const options = { startAt: toEpochMs("07:55"), tripId: "Aout-08:00" }
    const bus = getLastResult(buildReports(["0,-1500", "0,-1500"], options))
    expect(bus).toMatchObject({ state: "unmatched", run: null })
  })
})
