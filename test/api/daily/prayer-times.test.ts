import { beforeEach, expect, test } from "vitest"
import { runAdminCommand } from "../../support/admin-command.ts"
import { suiteServer } from "../../support/suite.ts"
import { writeCsv } from "../../support/table-files.ts"

const HEADER = "Tarih;İmsak;Güneş;Öğle;İkindi;Akşam;Yatsı"
const ROW = "17.03.2026;05:53;07:17;13:29;16:50;19:29;20:48"
const ROW_INDEX = 16

const server = suiteServer()

const importRows = (...rows) =>
  runAdminCommand(server, "import-prayer-times", writeCsv(HEADER, ...rows))
const getMonth = async (month) => (await server.guest().get(`/prayer-times?month=${month}`)).body
const getOfficialDates = async () =>
  (await getMonth("2026-03")).filter(({ source }) => source === "official").map(({ date }) => date)

beforeEach(() => server.query("delete from prayer_days"))

test.each([
  ["2026-02", 28],
  ["2028-02", 29],
  ["2026-12", 31],
])("computes every day of %s when nothing is imported", async (month, dayCount) => {
  const expected = Array.from({ length: dayCount }, (_, index) => ({
    date: `${month}-${String(index + 1).padStart(2, "0")}`,
    source: "computed",
  }))
  expect(await getMonth(month)).toMatchObject(expected)
})

test("defaults to the current month in the town's time zone", async () => {
  server.clock.set("2026-03-31T21:30:00Z")
  expect((await server.guest().get("/prayer-times")).body[0].date).toBe("2026-04-01")
})

test.each(["2026-13", "2026-3", "0000-01", "2026-03-17"])("rejects the month %s", async (month) => {
  expect((await server.guest().get(`/prayer-times?month=${month}`)).status).toBe(400)
})

test("serves imported times in place of computed ones", async () => {
  await importRows(ROW)
  expect((await getMonth("2026-03"))[ROW_INDEX]).toEqual({
    date: "2026-03-17",
    imsak: "05:53",
    gunes: "07:17",
    ogle: "13:29",
    ikindi: "16:50",
    aksam: "19:29",
    yatsi: "20:48",
    source: "official",
  })
})

test("a later import keeps the dates that it does not contain", async () => {
  await importRows(ROW)
  await importRows(ROW.replace("17.03", "18.03"))
  expect(await getOfficialDates()).toEqual(["2026-03-17", "2026-03-18"])
})

test("a later import replaces the times of the same date", async () => {
  await importRows(ROW)
  await importRows(ROW.replace("19:29", "19:30"))
  expect((await getMonth("2026-03"))[ROW_INDEX].aksam).toBe("19:30")
})

test("one invalid row prevents the whole import", async () => {
  await expect(importRows(ROW, "18.03.2026;05:52")).rejects.toThrow("Missing Güneş in row 3")
  expect(await getOfficialDates()).toEqual([])
})

test.each([
  ["this town's table", ROW, false],
  ["another town's table", "17.03.2026;04:55;06:19;12:28;15:49;18:28;19:47", true],
])("warns of a deviation from the computed times: %s", async (_title, row, expectsWarning) => {
  expect((await importRows(row)).includes("Warning")).toBe(expectsWarning)
})
