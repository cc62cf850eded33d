import { after, DAY, HOUR } from "@meydan/contracts"
import { expect, test } from "vitest"
import {
  bloodNeed,
  CONTACT,
  donorWithPhone,
  messagesTo,
  openNeed,
  postNeed,
  titlesTo,
} from "../../support/blood.ts"
import { inParallel, statusCounts } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()

const listedIds = async () => (await server.guest().get("/blood-requests")).body.map(({ id }) => id)

test.each([
  ["deadline", { hours: 0 }],
  ["deadline", { hours: 14 * 24 + 0.01 }],
  ["units", { units: 0 }],
  ["units", { units: 11 }],
  ["bloodGroup", { bloodGroup: "C+" }],
  ["hospital", { hospital: " " }],
  ["contactPhone", { contactPhone: "12345" }],
])("a bad %s is refused by name: %o", async (field, fields) => {
  const user = await server.user()
  const { status, body } = await user.post("/blood-requests", bloodNeed(server, fields))
  expect(status).toBe(400)
  expect(Object.keys(body.error.details.fields)).toEqual([field])
})

test("the letter O, a landline and a listed hospital in any spelling are understood", async () => {
  const request = await postNeed(server, {
    bloodGroup: "o rh(+)",
    hospital: "MEHMET AKİF ERSOY  devlet hastanesi",
    contactPhone: "0286 217 00 00",
    hours: 14 * 24,
  })
  expect(request).toMatchObject({
    status: "pending",
    bloodGroup: "0+",
    hospital: "Mehmet Akif Ersoy Devlet Hastanesi",
    contactPhone: "+902862170000",
    location: { lat: 40.098, lng: 26.416 },
    whereToGo: expect.stringContaining("kan merkezi"),
  })
})

test("a double tap makes one request, and a user has at most three unfinished", async () => {
  const user = await server.user()
  const taps = await inParallel(6, () => user.post("/blood-requests", bloodNeed(server)))
  expect(new Set(taps.map(({ body }) => body.id)).size).toBe(1)

  const post = (units) => user.post("/blood-requests", bloodNeed(server, { units }))
  expect(statusCounts(await inParallel(5, (index) => post(index + 3)))).toEqual({ 201: 2, 409: 3 })
  await user.post(`/blood-requests/${taps[0].body.id}/withdraw`)
  expect((await post(10)).status).toBe(201)
  expect((await user.get("/me/blood-requests")).body.items).toHaveLength(4)
})

test("a request that was never verified is seen only by its owner and staff", async () => {
  const { id, path, owner } = await postNeed(server, { hospital: "Gizli Hastane" })
  const [stranger, staff] = [await server.user(), await server.user({ role: "staff" })]
  expect((await owner.get(path)).body.contactPhone).toBe(CONTACT)
  expect((await staff.get(path)).body.contactPhone).toBe(CONTACT)
  expect((await stranger.get(path)).status).toBe(404)
  expect((await stranger.post(`${path}/offers`)).status).toBe(404)
  expect((await staff.post(`${path}/offers`)).status).toBe(404)
  expect((await stranger.get(`/blood/${id}`)).status).toBe(404)
  expect(await listedIds()).not.toContain(id)

  await owner.post(`${path}/withdraw`)
  expect((await stranger.get(path)).status).toBe(404)
  expect((await stranger.get(`/blood/${id}`)).body).not.toContain("Gizli")
})

test("only the owner changes or closes a request", async () => {
  const { path } = await openNeed(server)
  const staff = await server.user({ role: "staff" })
  const replies = [
    await staff.patch(path, { units: 1 }),
    await staff.post(`${path}/fulfil`),
    await staff.post(`${path}/withdraw`),
  ]
  expect(statusCounts(replies)).toEqual({ 403: 3 })
})

test("past its deadline a request is closed to reads and offers, before any job runs", async () => {
  const donor = await donorWithPhone(server, "AB+")
  const [open, pending] = [await openNeed(server), await postNeed(server)]
  await donor.post(`${open.path}/offers`)
  await server.jobsDone()
  server.clock.advance(5 * HOUR)

  const staff = await server.user({ role: "staff" })
  expect(await listedIds()).not.toContain(open.id)
  expect((await donor.get(open.path)).body.status).toBe("expired")
  expect((await donor.get(`/blood/${open.id}`)).body).toContain("No longer needed")
  const refusals = [
    await donor.post(`${open.path}/offers`),
    await open.owner.patch(open.path, { deadline: bloodNeed(server).deadline }),
    await staff.post(`${pending.path}/verify`),
  ]
  expect(statusCounts(refusals)).toEqual({ 409: 3 })

  await inParallel(2, () => server.runSchedules("expire-blood-requests"))
  expect(await titlesTo(server, pending.owner)).toEqual(["Your blood request has expired"])
  expect((await titlesTo(server, open.owner)).at(-1)).toBe("Your blood request has expired")
  expect(await titlesTo(server, donor)).toEqual(["There is no need to come"])
})

test("an extended deadline keeps the request and its alert current, with no new round", async () => {
  const donor = await donorWithPhone(server, "0-")
  const { path, owner } = await openNeed(server)
  await server.jobsDone()
  await owner.patch(path, { deadline: after(server.clock.now(), DAY).toISOString(), units: 4 })
  server.clock.advance(6 * HOUR)

  expect((await donor.get(path)).body).toMatchObject({ status: "open", units: 4 })
  expect((await donor.get("/notifications")).body.items).toMatchObject([{ outdated: false }])
  expect(await messagesTo(server, donor)).toHaveLength(1)
})

test.each([{ bloodGroup: "A+" }, { hospital: "Başka Hastane" }])(
  "changing %o sends a request back to staff, and stops those who were coming",
  async (change) => {
    const { id, path, owner } = await openNeed(server)
    const donor = await donorWithPhone(server, "AB+")
    const staff = await server.user({ role: "staff", language: "en" })
    await donor.post(`${path}/offers`)

    expect((await owner.patch(path, change)).body).toMatchObject({ status: "pending", coming: 0 })
    expect(await listedIds()).not.toContain(id)
    expect(await titlesTo(server, donor)).toEqual(["Please do not come for now"])
    expect(await titlesTo(server, staff)).toEqual(["A blood request needs checking"])

    const stale = await staff.post(`${path}/verify`, { revision: 1 })
    expect(stale.body.error.code).toBe("blood_request_changed")
    expect((await staff.post(`${path}/verify`, { revision: 2 })).body.status).toBe("open")
  },
)

test("the public page follows the request's state, and holds no number or markup", async () => {
  const { path, owner, shareUrl } = await openNeed(server, {
    hospital: "<b>Deniz</b> 0532 123 45 67",
    note: "Call (0532) 123-45-67",
  })
  const visit = async () => (await server.guest().get(new URL(shareUrl).pathname)).body
  const page = await visit()
  expect(page).toContain("Blood needed: 0-")
  expect(page).toContain("&lt;b&gt;Deniz&lt;/b&gt; …")
  expect(page).not.toMatch(/123\D?45\D?67/)
  expect((await server.guest().get(path)).body.note).toBe("Call …")

  expect(statusCounts(await inParallel(2, () => owner.post(`${path}/fulfil`)))).toEqual({ 200: 2 })
  expect(await visit()).toContain("No longer needed")
})

test("the number and the note are erased a month after a request closes", async () => {
  const { path, owner } = await openNeed(server, { note: "Third floor" })
  await owner.post(`${path}/fulfil`)
  server.clock.advance(31 * DAY)
  await server.runSchedules("erase-old-blood-contacts")
  expect((await owner.get(path)).body).toMatchObject({ contactPhone: null, note: null })
})

test("every hospital in Çanakkale's list has coordinates and directions for donors", async () => {
  const { body: hospitals } = await server.guest().get("/hospitals")
  const expected = {
    location: { lat: expect.closeTo(40.1, 1), lng: expect.closeTo(26.4, 1) },
    whereToGo: expect.any(String),
    whereToGoEn: expect.any(String),
  }
  expect(hospitals).toMatchObject([expected, expected])
})

test("the public page lists the groups that can give", async () => {
  const { id } = await openNeed(server, { bloodGroup: "A+" })
  expect((await server.guest().get(`/blood/${id}`)).body).toContain("Who can give: 0+, 0-, A+, A-<")
})
