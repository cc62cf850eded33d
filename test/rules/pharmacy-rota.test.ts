import {
  filterActiveDuties,
  getRotaDay,
  getRotaPeriod,
  groupDutiesByDay,
  shiftDay,
} from "@meydan/contracts"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { timeInZone } from "../../server/src/core/town.ts"
import { holds } from "../support/property.ts"

const istanbul = timeInZone("Europe/Istanbul")

const buildDuty = (start, end) => ({
  pharmacyId: "lodos",
  dutyStart: `2026-08-${start}+03:00`,
  dutyEnd: `2026-08-${end}+03:00`,
})

describe("filterActiveDuties", () => {
  test.each(["Europe/Istanbul", "Europe/Berlin", "America/Sao_Paulo"])(
    "selects only the current rota day's duty at any instant in %s",
    (timeZone) => {
      const time = timeInZone(timeZone)
      const instants = fc.date({
        min: new Date("2015"),
        max: new Date("2035"),
        noInvalidDate: true,
      })
      holds(
        fc.property(instants, (at) => {
          const days = [-2, -1, 0, 1].map((offset) => shiftDay(time.dayOf(at), offset))
          const duties = days.map((day) => ({ pharmacyId: day, ...getRotaPeriod(day, time) }))
          expect(filterActiveDuties(duties, at)).toMatchObject([
            { pharmacyId: getRotaDay(at, time) },
          ])
        }),
      )
    },
  )

  test.each([
    ["16T08:29:59.999", 0],
    ["16T08:30:00.000", 1],
    ["17T08:29:59.999", 1],
    ["17T08:30:00.000", 0],
  ])("includes the start and excludes the end: %s", (at, expectedCount) => {
    const duties = [buildDuty("16T08:30", "17T08:30")]
    expect(filterActiveDuties(duties, `2026-08-${at}+03:00`)).toHaveLength(expectedCount)
  })

  test("keeps the last to end of a pharmacy's overlapping duties", () => {
    const duties = [buildDuty("16T09:00", "17T09:00"), buildDuty("16T08:30", "17T08:30")]
    expect(filterActiveDuties(duties, "2026-08-16T12:00+03:00")).toEqual([duties[0]])
  })
})

describe("groupDutiesByDay", () => {
  test.each([
    ["16T09:00", "17T09:00", ["2026-08-16"]],
    ["16T18:00", "16T23:00", ["2026-08-16"]],
    ["16T08:30", "19T08:30", ["2026-08-16", "2026-08-17", "2026-08-18"]],
  ])("lists a duty from %s to %s on %j", (start, end, expectedDays) => {
    expect([...groupDutiesByDay([buildDuty(start, end)], istanbul).keys()]).toEqual(expectedDays)
  })
})
