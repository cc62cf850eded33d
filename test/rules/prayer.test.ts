import { getNextPrayer, PRAYER_NAMES, prayerDaySchema, shiftDay } from "@meydan/contracts"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { timeInZone } from "../../server/src/core/town.ts"
import { computePrayerTimes } from "../../server/src/features/prayer/compute.ts"
import { readPrayerFile } from "../../server/src/features/prayer/import.ts"
import { holds } from "../support/property.ts"
import { createDateCell, writeCsv, writeXlsx } from "../support/table-files.ts"

const time = timeInZone("Europe/Istanbul")
const CANAKKALE = { lat: 40.1467, lng: 26.4086 }

const instants = fc.date({ min: new Date("2017"), max: new Date("2060"), noInvalidDate: true })
const days = instants.map(time.dayOf)
const createDegrees = (min, max) => fc.double({ min, max, noNaN: true })

const buildDay = (date) => ({ date, ...computePrayerTimes(date, CANAKKALE, time) })

describe("computePrayerTimes", () => {
  // Regression values: the output of the method that docs/prayer-times.md measures.
  test.each([
    ["2026-03-20", "05:47 07:11 13:27 16:51 19:33 20:51"],
    ["2026-06-21", "03:41 05:38 13:21 17:19 20:54 22:42"],
    ["2026-09-23", "05:31 06:56 13:12 16:37 19:18 20:37"],
    ["2026-12-21", "06:55 08:26 13:17 15:38 17:58 19:24"],
  ])("computes Çanakkale's times for %s", (day, expected) => {
    expect(Object.values(computePrayerTimes(day, CANAKKALE, time)).join(" ")).toBe(expected)
  })

  test("returns strictly ascending times anywhere in Turkey", () => {
    const points = fc.record({ lat: createDegrees(35.8, 42.2), lng: createDegrees(25.6, 44.9) })
    holds(
      fc.property(days, points, (day, point) => {
        const clocks = Object.values(computePrayerTimes(day, point, time))
        expect(clocks).toEqual([...new Set(clocks)].sort())
      }),
    )
  })

  test("returns valid times at any coordinates", () => {
    const points = fc.record({ lat: createDegrees(-90, 90), lng: createDegrees(-180, 180) })
    holds(
      fc.property(days, points, (date, point) => {
        const day = { date, ...computePrayerTimes(date, point, time), source: "computed" }
        expect(prayerDaySchema.safeParse(day).error).toBeUndefined()
      }),
    )
  })
})

describe("getNextPrayer", () => {
  test("returns the earliest time after any instant", () => {
    holds(
      fc.property(instants, (now) => {
        const table = [-1, 0, 1, 2].map((offset) => buildDay(shiftDay(time.dayOf(now), offset)))
        const expected = table
          .flatMap((day) =>
            PRAYER_NAMES.map((name) => ({
              name,
              startsAt: new Date(`${day.date}T${day[name]}+03:00`),
            })),
          )
          .find(({ startsAt }) => startsAt > now)
        expect(getNextPrayer(table, now, time)).toEqual(expected)
      }),
    )
  })

  test("rolls over to next year's first imsak at the instant of the year's last yatsı", () => {
    const table = [buildDay("2026-12-31"), buildDay("2027-01-01")]
    const actual = getNextPrayer(table, `2026-12-31T${table[0].yatsi}+03:00`, time)
    expect(actual).toEqual({
      name: "imsak",
      startsAt: new Date(`2027-01-01T${table[1].imsak}+03:00`),
    })
  })

  test("returns undefined rather than a later day's time when today is missing", () => {
    expect(getNextPrayer([buildDay("2026-04-01")], "2026-03-31T12:00+03:00", time)).toBeUndefined()
  })
})

describe("readPrayerFile", () => {
  const HEADER = "Tarih;İmsak;Güneş;Öğle;İkindi;Akşam;Yatsı"
  const CLOCKS = ["05:54", "07:18", "13:28", "16:49", "19:28", "20:47"]
  const ROW = `17.03.2026;${CLOCKS.join(";")}`
  const EXPECTED_DAY = {
    date: "2026-03-17",
    ...Object.fromEntries(PRAYER_NAMES.map((name, index) => [name, CLOCKS[index]])),
  }

  test.each([
    ["Turkish headers", HEADER, ROW],
    ["field names", "date,imsak,gunes,ogle,ikindi,aksam,yatsi", `2026-03-17,${CLOCKS.join(",")}`],
    [
      "long dates and a Hijri column",
      HEADER.replace("Tarih", "Miladi Tarih;Hicri Tarih"),
      `17 Mart 2026 Salı;27 Ramazan 1447;${CLOCKS.join(";")}`,
    ],
    ["a repeated row", HEADER, ROW, ROW],
  ])("reads a file with %s", async (_title, ...lines) => {
    expect(await readPrayerFile(writeCsv(...lines))).toEqual([EXPECTED_DAY])
  })

  test("reads a workbook with date and time cells", async () => {
    const cells = ["2026-03-17", ...CLOCKS].map(createDateCell)
    const path = writeXlsx({ Sayfa1: [HEADER.split(";"), cells] })
    expect(await readPrayerFile(path)).toEqual([EXPECTED_DAY])
  })

  test.each([
    ["an invalid time", ROW.replace("13:28", "13:82"), 'Invalid Öğle "13:82" in row 3'],
    ["times out of order", ROW.replace("16:49", "4:49"), 'Invalid İkindi "4:49" in row 3'],
    ["an invalid date", ROW.replace("17.03", "32.03"), 'Invalid Tarih "32.03.2026" in row 3'],
    ["conflicting times for one date", ROW.replace("20:47", "20:48"), "different times"],
  ])("rejects %s", async (_title, invalidRow, expectedMessage) => {
    await expect(readPrayerFile(writeCsv(HEADER, ROW, invalidRow))).rejects.toThrow(expectedMessage)
  })
})
