import { metresBetween } from "@meydan/contracts"
import fc from "fast-check"
import { zipSync } from "fflate"
import { describe, expect, test } from "vitest"
import { timeInZone } from "../../server/src/core/town.ts"
import { fitShape } from "../../server/src/features/timetable/gtfs/fit-shape.ts"
import { createImportReport } from "../../server/src/features/timetable/gtfs/report.ts"
import { repairTimes } from "../../server/src/features/timetable/gtfs/times.ts"
import { pointAlong, readGtfs, serviceDay } from "../../server/src/features/timetable/index.ts"
import { restorePattern, storePattern } from "../../server/src/features/timetable/stored.ts"
import { busTown, spot } from "../support/bus-town.ts"
import { csvOf, gtfsZip } from "../support/gtfs.ts"
import { holds } from "../support/property.ts"

const TABLES = busTown()

const read = async (changes) => {
  const report = createImportReport()
  const timetable = await readGtfs(gtfsZip({ ...TABLES, ...changes }), report)
  return { ...timetable, said: report.summary().join("\n") }
}

const isRising = (numbers) => numbers.every((value, index) => value >= (numbers[index - 1] ?? 0))

describe("files", () => {
  test.each([
    ["a BOM and CRLF", (text) => `\uFEFF${text.replaceAll("\n", "\r\n")}\r\n`, ""],
    [
      "blank rows and padded cells",
      (text) => text.replaceAll(",", " , ").replaceAll("\n", "\n,,\n\n"),
      "",
    ],
    ["a folder inside the zip", (text) => text, "tarife 2026/"],
  ])("%s changes nothing", async (_case, respell, folder) => {
    const texts = Object.entries(TABLES).map(([name, rows]) => [name, respell(csvOf(rows))])
    const { patterns } = await readGtfs(gtfsZip(Object.fromEntries(texts), folder))
    expect(patterns).toEqual((await read()).patterns)
  })

  test.each([
    ["not a zip", Buffer.from("<html>"), /as a zip file/],
    ["cut short", gtfsZip(TABLES).subarray(0, 900), /as a zip file/],
    ["without stops", gtfsZip({ ...TABLES, stops: undefined }), /no stops.txt/],
    ["without stop times", gtfsZip({ ...TABLES, stop_times: undefined }), /no stop_times.txt/],
    ["without a calendar", gtfsZip({ ...TABLES, calendar: undefined }), /no calendar.txt/],
    [
      "in semicolons",
      gtfsZip({ ...TABLES, routes: "route_id;x\n1;2" }),
      /routes.txt.*comma.*route_id/,
    ],
    [
      "not UTF-8",
      Buffer.from(zipSync({ "stops.txt": Uint8Array.of(0xdd, 0x73) })),
      /stops.txt.*utf-8/,
    ],
  ])("a file that is %s is refused with its cause", async (_case, file, cause) => {
    await expect(readGtfs(file)).rejects.toThrow(cause)
  })

  test("a file with no trips at all gives its stops and lines", async () => {
    const { stops, lines, patterns } = await read({ trips: undefined, stop_times: undefined })
    expect([stops.size, lines.size, patterns.length]).toEqual([14, 2, 0])
  })

  test("a pattern comes back from storage as it was", async () => {
    const timetable = await read()
    const stored = JSON.parse(JSON.stringify(timetable.patterns.map(storePattern)))
    expect(stored.map((pattern) => restorePattern(pattern, timetable))).toEqual(timetable.patterns)
  })
})

describe("rows", () => {
  test("lines with no usable colour get distinct ones", async () => {
    const blanks = Array.from({ length: 120 }, (_, index) => ({
      route_id: index + 1,
      route_color: ["null", "", "FFFFFF", "0"][index % 4],
      route_text_color: "null",
    }))
    const { lines, said } = await read({ routes: [...TABLES.routes, ...blanks] })
    expect(new Set([...lines.values()].map(({ colour }) => colour)).size).toBe(122)
    expect(said).toContain("lines with no usable colour: 120")
  })

  test("a trip id repeated under another line keeps both, with its stop times once", async () => {
    const [first] = TABLES.trips
    const { tripsById } = await read({
      trips: [...TABLES.trips, first, { ...first, route_id: "70009" }],
      stop_times: [...TABLES.stop_times, ...TABLES.stop_times.slice(0, 5)].toReversed(),
    })
    const twins = tripsById.get(first.trip_id)
    expect(twins.map(({ timing }) => timing.arrivals)).toEqual(
      Array(2).fill([0, 120, 240, 360, 480]),
    )
  })

  test("frequencies become one trip for each run", async () => {
    const window = {
      trip_id: "east-10:00",
      start_time: "07:00:00",
      end_time: "07:30:00",
      headway_secs: 600,
    }
    const { tripsById } = await read({ frequencies: [window, window] })
    expect(tripsById.get("east-10:00").map(({ start }) => start / 60)).toEqual([420, 430, 440])
  })

  test("with no direction_id, opposite ways still get different directions", async () => {
    const trips = TABLES.trips.map((trip) => ({ ...trip, direction_id: undefined }))
    const { patternsByLine } = await read({ trips })
    expect(patternsByLine.get("70003").map(({ direction }) => direction)).toEqual([0, 1])
  })

  test.each([
    [
      ["Ç-3 İSKELE-KAMPÜS", "Ç-3 KAMPÜS-İSKELE"],
      ["KAMPÜS", "İSKELE"],
    ],
    [
      ["İskele - Çarşı - Kampüs-2", "Kampüs-2 - İskele"],
      ["Kampüs-2", "İskele"],
    ],
    [
      ["Kampüs - Ekspres", "İskele - Ekspres"],
      ["Kampüs - Ekspres", "İskele - Ekspres"],
    ],
    [
      ["İskele-Kampüs", "İskele-Kampüs"],
      ["İskele-Kampüs", "İskele-Kampüs"],
    ],
  ])("the headsigns %j are imported as %j", async (headsigns, expected) => {
    const trips = TABLES.trips.map((trip) => ({
      ...trip,
      trip_headsign: headsigns[trip.direction_id],
    }))
    const { patternsByLine } = await read({ trips })
    expect(patternsByLine.get("70003").map(({ headsign }) => headsign)).toEqual(expected)
  })

  test("integer flags exported as floats are parsed", async () => {
    const { services } = await read({ calendar: [{ ...TABLES.calendar[0], monday: "1.0" }] })
    expect(services[0].weekly[0].weekdays).toContain(1)
  })

  test.each([
    [
      "an invalid weekday flag",
      { calendar: [{ ...TABLES.calendar[0], monday: "yes" }] },
      /weekday flag.*: 1 \("daily"\)/,
    ],
    [
      "a blank stop_name",
      { stops: TABLES.stops.with(0, { ...TABLES.stops[0], stop_name: "" }) },
      /blank stop_name.*: 1 \("E0"\)/,
    ],
  ])("%s is listed in the import report", async (_case, changes, expected) => {
    expect((await read(changes)).said).toMatch(expected)
  })

  test("calendar dates add and remove days, and a day counts from noon less twelve hours", async () => {
    const timetable = await read({
      calendar_dates: [
        { service_id: "daily", date: "20260329", exception_type: 2 },
        { service_id: "daily", date: "20310105", exception_type: 1 },
      ],
    })
    expect(timetable.lastDay).toBe("2031-01-05")
    expect(serviceDay(timetable, timeInZone("Europe/Berlin"), "2026-03-29")).toMatchObject({
      startsAt: Date.parse("2026-03-28T23:00:00+01:00"),
      services: { size: 0 },
    })
  })
})

describe("times", () => {
  const arrivalsOf = (times, metres = times.map((_, index) => index * 500)) =>
    repairTimes(
      times.map((arrival) => ({ arrival })),
      metres,
    )?.timing.arrivals

  test("blank times are filled in by distance", () => {
    expect(arrivalsOf([0, undefined, undefined, 1000], [0, 100, 900, 1000])).toEqual([
      0, 100, 900, 1000,
    ])
  })

  test("one wrong time, early or late, spoils no others", () => {
    expect(arrivalsOf([600, 660, 30, 780, 840])).toEqual([0, 60, 120, 180, 240])
    expect(arrivalsOf([600, 660, 9000, 780, 840])).toEqual([0, 60, 120, 180, 240])
  })

  test("a clock that restarts at midnight runs on, and a trip that only runs backwards is refused", () => {
    expect(arrivalsOf([86_340, 60, 180])).toEqual([0, 120, 240])
    expect(arrivalsOf([900, 800, 700])).toBeUndefined()
  })

  test("whatever is written, the result is complete and never runs backwards", () => {
    const time = fc.option(fc.nat(150_000), { nil: undefined })
    const calls = fc.array(fc.record({ arrival: time, departure: time }), { minLength: 2 })
    holds(
      fc.property(calls, (written) => {
        const timing = repairTimes(
          written,
          written.map((_, index) => index * 300),
        )?.timing
        fc.pre(timing !== undefined)
        return isRising(
          written.flatMap((_, index) => [timing.arrivals[index], timing.departures[index]]),
        )
      }),
    )
  })
})

describe("shapes", () => {
  const along = (...easts) => easts.map((east) => spot(east))
  const metresOf = (drawn, stops) => fitShape(drawn, stops).metres.map(Math.round)

  test("stops on a street driven out and back land on their own pass", () => {
    expect(metresOf(along(0, 1000, 0), along(0, 400, 800, 600, 200, 0))).toEqual([
      0, 400, 800, 1400, 1800, 2000,
    ])
  })

  test("a shape drawn backwards is turned round", () => {
    expect(metresOf(along(3000, 0), along(500, 1500, 2500))).toEqual([500, 1500, 2500])
  })

  test("a shape that misses a stretch of stops is led through them", () => {
    const stops = [
      ...along(0, 500, 1000),
      spot(1200, 600),
      spot(1800, 600),
      ...along(2000, 2500, 3000),
    ]
    const { shape, metres } = fitShape([spot(0), spot(250, 100), ...along(500, 3000)], stops)
    const offsets = stops.map((stop, index) =>
      metresBetween(stop, pointAlong(shape, metres[index])),
    )
    expect(Math.max(...offsets)).toBeLessThan(1)
    expect(shape).toContainEqual(expect.objectContaining(spot(250, 100)))
  })

  test("mislocated stops are spaced between their neighbours on the unchanged shape", () => {
    const stops = [
      ...along(0, 300, 600),
      spot(0, 4000),
      spot(100, 4000),
      ...along(1500, 1800, 2100),
    ]
    expect(metresOf(along(0, 2100), stops)).toEqual([0, 300, 600, 900, 1200, 1500, 1800, 2100])
  })

  test("mislocated first stops do not displace the stops after them", () => {
    const stops = [spot(3000, 600), spot(3100, 600), ...along(600, 900, 1200, 1500, 1800)]
    expect(metresOf(along(0, 500, 1000, 1400, 1800), stops)).toEqual([
      0, 300, 600, 900, 1200, 1500, 1800,
    ])
  })

  test("whatever is drawn, every stop has a place and none lies before the last", () => {
    const point = fc.tuple(fc.nat(600), fc.nat(600)).map(([east, north]) => spot(east, north))
    holds(
      fc.property(fc.array(point), fc.array(point, { minLength: 2 }), (drawn, stops) => {
        const { metres } = fitShape(drawn, stops)
        return metres.length === stops.length && isRising(metres)
      }),
    )
  })
})
