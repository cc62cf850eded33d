import { beforeEach, expect, test } from "vitest"
import { runAdminCommand } from "../../support/admin-command.ts"
import { createPharmacy, getNamesOnDuty } from "../../support/pharmacies.ts"
import { suiteServer } from "../../support/suite.ts"
import { writeCsv } from "../../support/table-files.ts"

const HEADER = "Eczane;Telefon;Tarih;Enlem;Boylam;Bitiş Saati"
const UNPINNED_ROW = "LODOS;02860000001;17.03.2026"
const PINNED_ROW = `${UNPINNED_ROW};40,1465;26,4038`
const FILE_LOCATION = { lat: 40.1465, lng: 26.4038 }

const server = suiteServer()
let staff

const importRows = (...rows) =>
  runAdminCommand(server, "import-pharmacies", writeCsv(HEADER, ...rows))
const getPharmacies = async () => (await staff.get("/staff/pharmacies")).body
const getDuties = async () => (await staff.get("/staff/pharmacy-duties?month=2026-03")).body

const editFirstPharmacy = async (changes) => {
  const [pharmacy] = await getPharmacies()
  await staff.put(`/staff/pharmacies/${pharmacy.id}`, { ...pharmacy, ...changes })
}

beforeEach(async () => {
  await server.query("delete from pharmacies")
  staff ??= await server.user({ role: "staff" })
})

test("a running server serves an imported rota at once", async () => {
  await importRows(PINNED_ROW)
  expect(await getNamesOnDuty(server)).toEqual(["LODOS"])
})

test("prints the period and the counts", async () => {
  expect(await importRows(PINNED_ROW, PINNED_ROW.replace("17.03", "18.03"))).toBe(
    "Imported the rota from 2026-03-17 08:30 to 2026-03-19 08:30.\nPharmacies: 1. Duties: 2, of which 2 new or changed.",
  )
})

test.each([
  ["missing coordinates", UNPINNED_ROW, "pharmacies without coordinates: 1"],
  ["a rota in the past", PINNED_ROW.replace("2026", "2025"), "every duty in the file has ended"],
])("warns of %s", async (_title, row, expectedWarning) => {
  expect(await importRows(row)).toContain(expectedWarning)
})

test("the same file twice changes nothing", async () => {
  await importRows(PINNED_ROW)
  const expected = await getDuties()
  expect(await importRows(PINNED_ROW)).toContain("0 new or changed")
  expect(await getDuties()).toEqual(expected)
})

test("one invalid row prevents the whole import", async () => {
  await expect(importRows(PINNED_ROW, "POYRAZ;123;18.03.2026")).rejects.toThrow("in row 3")
  expect(await getPharmacies()).toEqual([])
})

test("merges the spellings of one pharmacy", async () => {
  await importRows(
    "IŞIK;02860000001;17.03.2026",
    "Eczane Işık;2860000001;17.03.2026",
    "ISIK ECZANESI;+90 286 000 00 01;17.03.2026",
  )
  expect(await getDuties()).toHaveLength(1)
})

test("keeps pharmacies with the same name and different phones apart", async () => {
  await importRows(UNPINNED_ROW, UNPINNED_ROW.replace("0001", "0002"))
  expect(await getNamesOnDuty(server)).toEqual(["LODOS", "LODOS"])
})

test("a later file corrects the end of a duty", async () => {
  await importRows(PINNED_ROW)
  await importRows(`${PINNED_ROW};23:00`)
  expect(await getDuties()).toMatchObject([{ dutyEnd: "2026-03-17T20:00:00.000Z" }])
})

test("a later file updates an imported location", async () => {
  await importRows(`${UNPINNED_ROW};40,2;26,5`)
  await importRows(PINNED_ROW)
  expect(await getPharmacies()).toMatchObject([{ location: FILE_LOCATION }])
})

test("empty coordinates do not erase a stored location", async () => {
  await importRows(PINNED_ROW)
  await importRows(UNPINNED_ROW)
  expect(await getPharmacies()).toMatchObject([{ location: FILE_LOCATION }])
})

test("does not overwrite a pin that staff placed", async () => {
  const location = { lat: 40.15, lng: 26.41 }
  await importRows(PINNED_ROW)
  await editFirstPharmacy({ location })
  await importRows(PINNED_ROW)
  expect(await getPharmacies()).toMatchObject([{ location }])
})

test("fills in the missing location of a pharmacy that staff created", async () => {
  await createPharmacy(staff, { name: "Lodos Eczanesi" })
  await importRows(PINNED_ROW)
  expect(await getPharmacies()).toMatchObject([{ name: "Lodos Eczanesi", location: FILE_LOCATION }])
})

test("still matches a pharmacy after staff correct its name and phone", async () => {
  await importRows(PINNED_ROW)
  await editFirstPharmacy({ name: "Yeni Lodos Eczanesi", phone: "02860000009" })
  await importRows(PINNED_ROW)
  expect(await getNamesOnDuty(server)).toEqual(["Yeni Lodos Eczanesi"])
})

test("imports more rows than fit in one insert batch", async () => {
  const rows = Array.from({ length: 1001 }, (_, index) => `Eczane ${index};02860000001;17.03.2026`)
  await importRows(...rows)
  expect(await getDuties()).toHaveLength(rows.length)
})
