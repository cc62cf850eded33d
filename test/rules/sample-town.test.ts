import { metresBetween, SECOND } from "@meydan/contracts"
import fc from "fast-check"
import { beforeAll, describe, expect, test } from "vitest"
import { sampleGtfs } from "../../dev/sample/buses/gtfs.ts"
import { avenues } from "../../dev/sample/town/avenues.ts"
import { sketchedTown } from "../../dev/sample/town/index.ts"
import { sea } from "../../dev/sample/town/landscape.ts"
import { encloses } from "../../dev/sample/town/plane.ts"
import { busesAt } from "../../dev/server/moving-buses.ts"
import { timeInZone } from "../../server/src/core/town.ts"
import { readGtfs } from "../../server/src/features/timetable/index.ts"
import { holds } from "../support/property.ts"

const time = timeInZone("Europe/Istanbul")
const anyMoment = fc.integer({ min: Date.parse("2024-01-01"), max: Date.parse("2040-01-01") })

let sample
beforeAll(async () => void (sample = await readGtfs(sampleGtfs())), 60_000)

describe("the sample town", { timeout: 60_000 }, () => {
  test("its streets are one network", () => {
    const { ways } = sketchedTown()
    const waysAt = new Map()
    const keysOf = (way) => way.points.map(({ lat, lng }) => `${lat},${lng}`)
    for (const way of ways) {
      for (const key of keysOf(way)) waysAt.set(key, [...(waysAt.get(key) ?? []), way])
    }
    const reached = new Set([ways[0]])
    for (const way of reached) {
      for (const other of keysOf(way).flatMap((key) => waysAt.get(key))) reached.add(other)
    }
    expect(reached.size).toBe(ways.length)
  })

  test("no avenue stands in the sea", () => {
    const everyFifth = Object.values(avenues)
      .flat()
      .filter((_, index) => index % 5 === 0)
    expect(everyFifth.filter((spot) => encloses(sea, spot))).toEqual([])
  })

  test("it has at least 6 lines, each both ways, and 80 named stops", () => {
    expect(sample.lines.size).toBeGreaterThanOrEqual(6)
    expect(sample.patterns).toHaveLength(2 * sample.lines.size)
    const names = new Set([...sample.stops.values()].map(({ name }) => name))
    expect(names.size).toBeGreaterThanOrEqual(80)
  })
})

describe("the stand-in feed", { timeout: 60_000 }, () => {
  test.each([
    ["a running timetable", {}],
    ["a calendar that has run out", { services: [] }],
    ["a file with no trips", { patterns: [] }],
  ])("moves buses at a bus's speed, at any moment, on %s", (_, change) => {
    const timetable = { ...sample, ...change }
    const moves = fc.property(anyMoment, (now) => {
      const before = new Map(busesAt(timetable, time, now).map((bus) => [bus.vehicleId, bus]))
      const metres = busesAt(timetable, time, now + 15 * SECOND)
        .filter(({ vehicleId }) => before.has(vehicleId))
        .map((bus) => metresBetween(bus, before.get(bus.vehicleId)))
      expect(metres.filter((moved) => moved > 1).length).toBeGreaterThanOrEqual(6)
      expect(Math.max(...metres)).toBeLessThan(400)
    })
    holds(moves, 30)
  })
})
