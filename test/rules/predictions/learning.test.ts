import { MINUTE, SECOND, shiftDay } from "@meydan/contracts"
import { describe, expect, test } from "vitest"
import { createModelStore } from "../../../server/src/features/predictions/index.ts"
import {
  buildCalendar,
  buildPathReports,
  buildReports,
  buildTimetable,
  createGridTracker,
  getArrival,
  getLastResult,
  MONDAY,
  PATHS,
  processReports,
  samplePath,
  toEpochMs,
} from "../../support/grid-town.ts"

const LATER_MONDAY = "2026-12-07"

const listMondays = (count) =>
  Array.from({ length: count }, (_, index) => shiftDay(MONDAY, 7 * index))

const getTripOptions = (time, day) => ({ startAt: toEpochMs(time, day), tripId: `Aout-${time}` })

const runTrip = (tracker, { day, time = "08:00", metresPerSecond }) =>
  processReports(
    buildPathReports(PATHS.Aout, { ...getTripOptions(time, day), metresPerSecond }),
    tracker,
  )

/** Runs the 08:00 trip on `tripCount` Mondays, by default at half the scheduled speed. */
const trainTracker = ({ tripCount = 10, metresPerSecond = 2.5 } = {}) => {
  const store = createModelStore()
  const tracker = createGridTracker({ store })
  for (const day of listMondays(tripCount)) runTrip(tracker, { day, metresPerSecond })
  return { tracker, store }
}

const restoreTracker = (records, timetable) => {
  const store = createModelStore()
  store.loadRecords(records)
  return createGridTracker({ timetable, store })
}

/** The prediction for the last 3,000 m of a trip, which is scheduled to take 10 minutes. */
const predictMinutesToEnd = (tracker, { time = "08:00", day = LATER_MONDAY } = {}) => {
  const startAt = toEpochMs(time, day) + 200 * SECOND
  const reports = buildReports(["1000,0"], { ...getTripOptions(time, day), startAt })
  return (getArrival(getLastResult(reports, tracker), "4000,0") - startAt) / MINUTE
}

const expectBetween = (actual, min, max) => {
  expect(actual).toBeGreaterThan(min)
  expect(actual).toBeLessThan(max)
}

describe("segment travel times", () => {
  test("converge on observed times that are twice the scheduled ones", () => {
    expectBetween(predictMinutesToEnd(trainTracker().tracker), 18, 20.5)
  })

  test("are hardly changed by one breakdown", () => {
    const { tracker } = trainTracker({ metresPerSecond: 5 })
    const positions = samplePath(PATHS.Aout, 100).toSpliced(22, 0, ...Array(45).fill("2200,0"))
    processReports(buildReports(positions, getTripOptions("08:00", "2026-06-01")), tracker)
    expectBetween(predictMinutesToEnd(tracker), 9, 10.5)
  })

  test("apply to a bus with no scheduled trip", async () => {
    const timetable = await buildTimetable({ calendar: buildCalendar({ monday: 0 }) })
    const tracker = restoreTracker(trainTracker().store.drainChanged(), timetable)
    const startAt = toEpochMs("08:05", LATER_MONDAY)
    const bus = getLastResult(
      buildReports(["2500,0"], { startAt, lineId: "A", bearing: 90 }),
      tracker,
    )
    expect(bus.run.trip).toBeNull()
    expectBetween((getArrival(bus, "4000,0") - startAt) / MINUTE, 8.5, 10.5)
  })

  describe("are learned separately for", () => {
    const tracker = createGridTracker()
    for (const day of listMondays(25)) {
      runTrip(tracker, { day, time: "08:00", metresPerSecond: 2.5 })
      runTrip(tracker, { day, time: "12:00", metresPerSecond: 5 })
      runTrip(tracker, { day: shiftDay(day, 6), time: "08:00", metresPerSecond: 10 })
    }

    test.each([
      ["the weekday peak", { time: "08:00" }, 14, 20],
      ["weekday noon", { time: "12:00" }, 8, 12],
      ["Sunday", { day: shiftDay(LATER_MONDAY, 6) }, 3.5, 6],
    ])("%s", (_name, options, min, max) => {
      expectBetween(predictMinutesToEnd(tracker, options), min, max)
    })
  })
})

describe("holding", () => {
  /** Trains on buses that reach "2000,0" 200 s early and stay for `holdingReportCount` reports. */
  const predictMinutesEarly = (holdingReportCount) => {
    const tracker = createGridTracker()
    const positions = [
      ...samplePath("0,0 2000,0", 200),
      ...Array(holdingReportCount).fill("2000,0"),
      ...samplePath("2100,0 4000,0", 100),
    ]
    for (const day of listMondays(15)) {
      processReports(buildReports(positions, getTripOptions("08:00", day)), tracker)
    }
    // 5 minutes earlier than any training bus, so a learned dwell time cannot explain the wait.
    const options = { startAt: toEpochMs("07:57:30", LATER_MONDAY), tripId: "Aout-08:00" }
    const bus = getLastResult(buildReports(["1500,0"], options), tracker)
    return (toEpochMs("08:08:20", LATER_MONDAY) - getArrival(bus, "2500,0")) / MINUTE
  }

  test("is predicted at a stop where early buses have waited", () => {
    expectBetween(predictMinutesEarly(10), -0.5, 2)
  })

  test("is not predicted at a stop where early buses have driven on", () => {
    expect(predictMinutesEarly(0)).toBeGreaterThan(7)
  })
})

describe("the model store", () => {
  test("restores learned times after a restart and a new import", async () => {
    const { tracker, store } = trainTracker()
    const records = JSON.parse(JSON.stringify(store.drainChanged()))
    const timetable = await buildTimetable({ calendar: buildCalendar({ end_date: "20271231" }) })
    const actual = predictMinutesToEnd(restoreTracker(records, timetable))
    expect(actual).toBeCloseTo(predictMinutesToEnd(tracker), 0)
  })

  test("returns each change once", () => {
    const { store } = trainTracker({ tripCount: 1 })
    expect(store.drainChanged()).not.toEqual([])
    expect(store.drainChanged()).toEqual([])
  })

  test.each([
    ["another length", (values) => [...values, 1]],
    ["a NaN", (values) => values.with(0, NaN)],
  ])("ignores stored records with %s", (_name, corruptValues) => {
    const { store } = trainTracker({ tripCount: 3 })
    const records = store
      .drainChanged()
      .map(({ key, values }) => ({ key, values: corruptValues(values) }))
    const expected = predictMinutesToEnd(createGridTracker())
    expect(predictMinutesToEnd(restoreTracker(records))).toBe(expected)
  })

  test("does not grow with the number of trips", () => {
    const countValues = (tripCount) =>
      trainTracker({ tripCount })
        .store.drainChanged()
        .flatMap(({ values }) => values).length
    expect(countValues(30)).toBe(countValues(2))
  })
})
