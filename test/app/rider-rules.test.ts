import { after, metresBetween, MINUTE, SECOND } from "@meydan/contracts"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import {
  asArrivals,
  byHour,
  byService,
  mergeServiceDays,
  minutesUntil,
  timetableOn,
  upcomingAt,
  worthListing,
} from "../../src/utils/transit/departures.ts"
import {
  MOST_STOPS_DRAWN,
  nearestTo,
  openingFocus,
  stopsToDraw,
} from "../../src/utils/transit/geography.ts"
import { busOf, canRemindOf, movedBy } from "../../src/utils/transit/reminders.ts"
import { searchOver } from "../../src/utils/transit/search.ts"
import { twinsOf } from "../../src/utils/transit/stops.ts"
import { holds } from "../support/property.ts"

const NOW = Date.parse("2026-03-17T07:00:00Z")
const CENTRE = { lat: 40, lng: 26 }

const bus = (minutes, fields = {}) => ({
  id: `in ${minutes}`,
  lineId: "3",
  headsign: "İskele",
  arrivesAt: after(NOW, minutes * MINUTE).toISOString(),
  live: true,
  ...fields,
})

describe("coming buses", () => {
  test("a countdown never promises more time than there is", () => {
    holds(
      fc.property(fc.integer({ min: 0, max: 90 * MINUTE }), (wait) => {
        const spare = wait - minutesUntil(NOW + wait, NOW) * MINUTE
        return spare >= 0 && spare < MINUTE
      }),
    )
  })

  test("a bus lingers just past its time, and then goes", () => {
    const answer = { arrivals: [bus(-1), bus(-0.5), bus(4)], at: NOW }
    expect(upcomingAt(NOW, answer, undefined)).toEqual([bus(-0.5), bus(4)])
  })

  test("an answer over five minutes old gives way to the timetable, or to not knowing", () => {
    const answer = { arrivals: [bus(9)], at: NOW }
    const timetabled = [bus(12, { live: false })]
    expect(upcomingAt(NOW + 4 * MINUTE, answer, timetabled)).toEqual([bus(9)])
    expect(upcomingAt(NOW + 6 * MINUTE, answer, timetabled)).toEqual(timetabled)
    expect(upcomingAt(NOW + 6 * MINUTE, answer, undefined)).toBeUndefined()
  })

  test("a kept timetable serves on a later day, and knows its last bus", () => {
    const departures = ["2026-03-17T04:00:00.000Z", "2026-03-17T21:40:00.000Z"]
    const kept = { day: "2026-03-17", rows: [{ lineId: "3", headsign: "İskele", departures }] }
    expect(asArrivals(timetableOn("2026-03-19", kept))).toMatchObject([
      { arrivesAt: "2026-03-19T04:00:00.000Z", live: false, lastBus: false },
      { arrivesAt: "2026-03-19T21:40:00.000Z", live: false, lastBus: true },
    ])
  })

  test("cached departures include the previous service day's remaining trips", () => {
    const cachedDepartures = mergeServiceDays([bus(-30), bus(10)], [bus(5), bus(360)])
    expect(upcomingAt(NOW, undefined, cachedDepartures)).toEqual([bus(5), bus(10), bus(360)])
  })

  test("a frequent line does not crowd out a rare one", () => {
    const rare = bus(50, { lineId: "9" })
    const arrivals = [bus(1), bus(2), bus(3), rare]
    expect(worthListing(arrivals, 2)).toEqual([bus(1), bus(2), rare])
    expect(byService(arrivals)).toEqual([{ next: bus(1), later: bus(2) }, { next: rare }])
  })

  test("the hour after midnight stays at the end of a timetable", () => {
    const rows = byHour(["00:10", "23:20", "23:50", "00:40"].map((time) => ({ time })))
    expect(rows.map(({ hour, items }) => `${hour}×${items.length}`)).toEqual([
      "00×1",
      "23×2",
      "00×1",
    ])
  })
})

describe("reminders", () => {
  const reminder = { arrival: bus(10, { id: "a" }), dueAt: NOW + 5 * MINUTE }
  const dueAfter = (minutes, now = NOW) => movedBy(bus(minutes), reminder, now)?.dueAt

  test("only a bus over five minutes away can have one", () => {
    expect([4, 5, 6].map((minutes) => canRemindOf(bus(minutes), NOW))).toEqual([false, false, true])
  })

  test("a newer prediction moves it either way, and the same one does not", () => {
    expect([13, 8, 10].map((minutes) => dueAfter(minutes))).toEqual([
      NOW + 8 * MINUTE,
      NOW + 3 * MINUTE,
      undefined,
    ])
  })

  test("it rings at once when the bus turns out to be closer than five minutes", () => {
    expect(dueAfter(3)).toBe(NOW + 2 * SECOND)
  })

  test("it never rings twice", () => {
    expect(dueAfter(20, reminder.dueAt)).toBeUndefined()
  })

  test("it follows its bus through a change of id, but never to another line or trip", () => {
    const others = [bus(2), bus(10, { lineId: "9" }), bus(20)]
    expect(busOf(reminder, [...others, bus(11)])).toEqual(bus(11))
    expect(busOf(reminder, [bus(10), bus(30, { id: "a" })])).toEqual(bus(30, { id: "a" }))
    expect(busOf(reminder, others)).toBeUndefined()
  })
})

describe("search", () => {
  const find = searchOver(
    ["Ç-3 Kampüs", "Eski İskele", "İSKELE", "Işık Sk.", "Çarşı"],
    (name) => name,
  )

  test.each([
    ["iskele", ["İSKELE", "Eski İskele"]],
    ["ISIK", ["Işık Sk."]],
    ["carsi", ["Çarşı"]],
    ["c3", ["Ç-3 Kampüs"]],
    ["kampus ç 3", ["Ç-3 Kampüs"]],
    ["%", []],
  ])("%s", (query, found) => expect(find(query)).toEqual(found))
})

describe("stops on the map", () => {
  const offset = fc.integer({ min: -5000, max: 5000 }).map((steps) => steps / 100_000)
  const anyStop = fc
    .tuple(offset, offset)
    .map(([north, east]) => ({ lat: 40 + north, lng: 26 + east }))
  const city = fc.sample(anyStop, { numRuns: 4000, seed: 1, unbiased: true })

  const viewAt = (zoom) => {
    const reach = (400 * 360) / 256 / 2 ** zoom
    const corner = (way) => ({ lat: 40 + way * reach, lng: 26 + (way * reach) / 2 })
    return { centre: CENTRE, zoom, southWest: corner(-1), northEast: corner(1) }
  }

  test("the nearest are those that measuring them all finds", () => {
    holds(
      fc.property(fc.array(anyStop, { size: "medium" }), (stops) => {
        const distances = (list) => list.map((stop) => metresBetween(CENTRE, stop))
        const within = distances(stops).filter((metres) => metres <= 3000)
        expect(distances(nearestTo(CENTRE, stops, 3, 3000))).toEqual(
          within.sort((a, b) => a - b).slice(0, 3),
        )
      }),
    )
  })

  test.each([9, 12, 14, 15, 17])(
    "some of 4,000 are drawn at zoom %i, and never too many",
    (zoom) => {
      const { length } = stopsToDraw(city, viewAt(zoom))
      expect(length).toBeGreaterThan(0)
      expect(length).toBeLessThanOrEqual(MOST_STOPS_DRAWN)
    },
  )

  test("the map opens on the user, or on the stops without a misplaced one", () => {
    const [misplaced, elsewhere] = [
      { lat: 0, lng: 0 },
      { lat: 39.9, lng: 41.27 },
    ]
    expect(openingFocus(city, CENTRE)).toMatchObject({ centre: CENTRE })
    for (const user of [null, elsewhere]) {
      const { points } = openingFocus([misplaced, ...city], user)
      expect(points.length).toBeGreaterThan(3000)
      expect(points).not.toContain(misplaced)
    }
  })

  test("a stop's twin has its name and stands close by", () => {
    const stop = (id, name, lat) => ({ id, name, lat, lng: 26 })
    const stops = [
      stop("a", "Cami", 40),
      stop("b", "CAMİ", 40.0004),
      stop("c", "Cami", 40.02),
      stop("d", "Okul", 40.0001),
    ]
    expect(twinsOf(stops[0], stops)).toEqual([stops[1]])
  })
})
