import { randomUUID } from "node:crypto"
import { beforeEach, describe, expect, test } from "vitest"
import { inParallel, statusCounts } from "../../support/http.ts"
import { createDuty, createPharmacy, getNamesOnDuty } from "../../support/pharmacies.ts"
import { TEST_TIME } from "../../support/server.ts"
import { suiteServer } from "../../support/suite.ts"

const TODAY = "2026-03-17"
const LODOS = { name: "Lodos Eczanesi", phone: "0286 000 00 01" }

const server = suiteServer()
let staff

beforeEach(async () => {
  server.clock.set(TEST_TIME)
  await server.query("delete from pharmacies; delete from staff_actions")
  staff ??= await server.user({ role: "staff" })
})

describe("GET /pharmacies", () => {
  test("returns a duty with the data model's fields", async () => {
    const location = { lat: 40.1465, lng: 26.4038 }
    await createDuty(staff, TODAY, { ...LODOS, address: "Çarşı Cad. 5", location })
    expect((await server.guest().get("/pharmacies")).body).toEqual([
      {
        id: expect.any(String),
        pharmacyId: expect.any(String),
        pharmacyName: "Lodos Eczanesi",
        phone: "+902860000001",
        address: "Çarşı Cad. 5",
        ...location,
        dutyStart: "2026-03-17T05:30:00.000Z",
        dutyEnd: "2026-03-18T05:30:00.000Z",
      },
    ])
  })

  test.each([
    ["08:29:59", ["Dün"]],
    ["08:30:00", ["Bugün"]],
  ])("returns the rota in force when the clock is at %s", async (clock, expected) => {
    await createDuty(staff, "2026-03-16", { name: "Dün" })
    await createDuty(staff, TODAY, { name: "Bugün" })
    server.clock.set(`${TODAY}T${clock}+03:00`)
    expect(await getNamesOnDuty(server)).toEqual(expected)
  })

  test("accepts an unescaped plus sign in the offset of `at`", async () => {
    await createDuty(staff, "2026-03-20", LODOS)
    const response = await server.guest().get("/pharmacies?at=2026-03-21T08:00:00+03:00")
    expect(response.body).toMatchObject([{ pharmacyName: LODOS.name }])
  })

  test("returns the rota in force at the `at` parameter", async () => {
    await createDuty(staff, "2026-03-20", LODOS)
    expect(await getNamesOnDuty(server, "2026-03-21T02:00:00+03:00")).toEqual([LODOS.name])
  })

  test("returns an empty list, not yesterday's rota, when today has none", async () => {
    await createDuty(staff, "2026-03-16")
    expect(await getNamesOnDuty(server)).toEqual([])
  })

  test("rejects an invalid `at`", async () => {
    expect((await server.guest().get("/pharmacies?at=yesterday")).status).toBe(400)
  })
})

test("GET /pharmacies/upcoming returns the duties from now to seven days ahead", async () => {
  for (const day of ["2026-03-16", TODAY, "2026-03-24", "2026-03-25"]) {
    await createDuty(staff, day, { name: day })
  }
  const response = await server.guest().get("/pharmacies/upcoming")
  expect(response.body.map(({ pharmacyName }) => pharmacyName)).toEqual([TODAY, "2026-03-24"])
})

describe("the pharmacy directory", () => {
  test("rejects an invalid phone with a field error", async () => {
    const response = await staff.post("/staff/pharmacies", { ...LODOS, phone: "217 00 01" })
    expect(response.body.error.details.fields).toEqual({
      phone: "Enter the number with its area code.",
    })
  })

  test("rejects another spelling of an existing pharmacy", async () => {
    await createPharmacy(staff, LODOS)
    const duplicate = { name: "ECZANE LODOS", phone: "+902860000001" }
    const response = await staff.post("/staff/pharmacies", duplicate)
    expect(response.body.error.code).toBe("duplicate_pharmacy")
  })

  test("creates one pharmacy from concurrent identical requests", async () => {
    const responses = await inParallel(6, () => staff.post("/staff/pharmacies", LODOS))
    expect(statusCounts(responses)).toEqual({ 201: 1, 409: 5 })
  })

  test("rejects an edit that would duplicate another pharmacy", async () => {
    await createPharmacy(staff, LODOS)
    const other = await createPharmacy(staff)
    expect((await staff.put(`/staff/pharmacies/${other.id}`, LODOS)).status).toBe(409)
  })

  test("applies a new pin to the pharmacy's existing duties", async () => {
    const { pharmacyId } = await createDuty(staff, TODAY, LODOS)
    const location = { lat: 40.15, lng: 26.41 }
    await staff.put(`/staff/pharmacies/${pharmacyId}`, { ...LODOS, location })
    expect((await server.guest().get("/pharmacies")).body).toMatchObject([location])
  })

  test("deletes a pharmacy's duties with it", async () => {
    const { pharmacyId } = await createDuty(staff, TODAY)
    await staff.delete(`/staff/pharmacies/${pharmacyId}`)
    expect(await getNamesOnDuty(server)).toEqual([])
  })
})

describe("duty assignment", () => {
  const assignToday = (...pharmacyIds) =>
    staff.post("/staff/pharmacy-duties", { day: TODAY, pharmacyIds })

  test("is idempotent under concurrent requests", async () => {
    const { id } = await createPharmacy(staff)
    await inParallel(4, () => assignToday(id, id))
    expect((await staff.get("/staff/pharmacy-duties?month=2026-03")).body).toHaveLength(1)
  })

  test("assigns nothing if one pharmacy does not exist", async () => {
    const { id } = await createPharmacy(staff)
    expect((await assignToday(id, randomUUID())).status).toBe(404)
    expect(await getNamesOnDuty(server)).toEqual([])
  })

  test("deletes one duty and keeps the day's others", async () => {
    await createDuty(staff, TODAY, LODOS)
    const { id } = await createDuty(staff, TODAY)
    await staff.delete(`/staff/pharmacy-duties/${id}`)
    expect(await getNamesOnDuty(server)).toEqual([LODOS.name])
  })
})

test("records every staff write in the action log", async () => {
  const duty = await createDuty(staff, TODAY)
  await staff.put(`/staff/pharmacies/${duty.pharmacyId}`, LODOS)
  await staff.delete(`/staff/pharmacy-duties/${duty.id}`)
  await staff.delete(`/staff/pharmacies/${duty.pharmacyId}`)
  const { items } = (await staff.get("/staff/actions")).body
  expect(items.map(({ action }) => action).sort()).toEqual([
    "duty.added",
    "duty.deleted",
    "pharmacy.added",
    "pharmacy.deleted",
    "pharmacy.edited",
  ])
})
