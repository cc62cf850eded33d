import { DAY, MINUTE } from "@meydan/contracts"
import { beforeEach, expect, test } from "vitest"
import { donorWithPhone, messagesTo, openNeed, postNeed, titlesTo } from "../../support/blood.ts"
import { statusCounts } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()

const newStaff = (columns) => server.user({ role: "staff", language: "en", ...columns })
const queueOf = async (staff) => (await staff.get("/staff/blood-requests")).body

// Earlier tests' requests lapse, and their staff and donors retire.
beforeEach(async () => {
  await server.jobsDone()
  server.clock.advance(DAY)
  await server.query("update users set role = 'resident', blood_alerts = false")
})

test("a new request alerts staff at once, but not its author or one who opted out", async () => {
  const [onDuty, optedOut, author] = [await newStaff(), await newStaff(), await newStaff()]
  await optedOut.patch("/me", { staffBloodAlerts: false })
  await postNeed(server, { owner: author })
  expect(await titlesTo(server, onDuty)).toEqual(["A blood request needs checking"])
  expect(await titlesTo(server, optedOut)).toEqual([])
  expect(await titlesTo(server, author)).toEqual([])
})

test("one reminder for all pending requests follows after 10, 20 and 40 minutes", async () => {
  await postNeed(server)
  await postNeed(server)
  const staff = await newStaff()
  for (let minute = 5; minute <= 90; minute += 5) {
    server.clock.advance(5 * MINUTE)
    await server.runSchedules("remind-staff-of-blood")
    await server.jobsDone()
  }
  expect((await messagesTo(server, staff)).map(({ text }) => text.split("\n")[0])).toEqual(
    [10, 20, 40].map((wait) => `2 waiting to be checked. Longest wait: ${wait} minutes.`),
  )
})

test("requests a minute apart do not bring a reminder a minute", async () => {
  for (let posted = 0; posted < 4; posted += 1) {
    await postNeed(server)
    server.clock.advance(MINUTE)
  }
  const staff = await newStaff()
  for (let minute = 5; minute <= 15; minute += 1) {
    server.clock.advance(MINUTE)
    await server.runSchedules("remind-staff-of-blood")
  }
  expect((await staff.get("/notifications")).body.items).toHaveLength(1)
})

test("the queue has the longest wait first, and names likely duplicates", async () => {
  const open = await openNeed(server, {
    contactPhone: "0533 000 00 01",
    hospital: "Işık Hastanesi",
  })
  const sameNeed = await postNeed(server, { hospital: "ISIK hastanesi", hours: 9 })
  server.clock.advance(MINUTE)
  const samePhone = await postNeed(server, { contactPhone: "+90 533 000 0001", bloodGroup: "B+" })
  server.clock.advance(MINUTE)
  const unrelated = await postNeed(server, { contactPhone: "0533 000 00 02" })

  expect(await queueOf(await newStaff())).toMatchObject({
    open: [{ id: open.id }],
    pending: [
      { id: sameNeed.id, duplicates: [{ id: open.id, same: "need", status: "open" }] },
      { id: samePhone.id, duplicates: [{ id: open.id, same: "phone" }] },
      { id: unrelated.id, duplicates: [] },
    ],
  })
})

test("two staff verifying at once cause one round, as large as the queue said", async () => {
  const donors = [await donorWithPhone(server, "A+"), await donorWithPhone(server, "0-")]
  await donorWithPhone(server, "B+")
  await server.user({ bloodGroup: "A+" })
  const owner = await donorWithPhone(server, "A+")
  const { path } = await postNeed(server, { owner, bloodGroup: "A+" })
  const staff = [await newStaff(), await newStaff()]

  const queue = await queueOf(staff[0])
  expect(queue.pending[0].donorsToTell).toBe(2)
  expect(queue.donors.filter(({ count }) => count > 0)).toEqual([
    { bloodGroup: "0-", count: 1 },
    { bloodGroup: "A+", count: 2 },
    { bloodGroup: "B+", count: 1 },
  ])

  const replies = await Promise.all(staff.map((member) => member.post(`${path}/verify`)))
  expect(statusCounts(replies)).toEqual({ 200: 2 })
  for (const donor of donors) expect(await messagesTo(server, donor)).toHaveLength(1)
  expect(await titlesTo(server, owner)).toEqual(["Your blood request is open"])
  expect((await owner.get(path)).body.alerts).toEqual({
    recipients: 2,
    sent: 2,
    failed: 0,
    overBudget: 0,
  })
})

test("nobody verifies their own request, and residents verify none", async () => {
  const { path, owner } = await postNeed(server, { owner: await newStaff() })
  const resident = await server.user()
  const replies = [
    await owner.post(`${path}/verify`),
    await resident.post(`${path}/verify`),
    await resident.post(`${path}/remove`, { reason: "No reason" }),
    await resident.get("/staff/blood-requests"),
  ]
  expect(statusCounts(replies)).toEqual({ 403: 4 })
})

test("a removal needs a reason, which the owner sees, and is recorded", async () => {
  const { id, path, owner } = await postNeed(server)
  const staff = await newStaff()
  expect((await staff.post(`${path}/remove`)).status).toBe(400)
  await staff.post(`${path}/remove`, { reason: "Posted twice." })

  expect((await owner.get(path)).body).toMatchObject({
    status: "removed",
    removalReason: "Posted twice.",
  })
  expect((await messagesTo(server, owner))[0].text).toContain("Posted twice.")
  expect(
    await server.query("select action from staff_actions where subject_id = $1", [id]),
  ).toEqual([{ action: "blood_request.removed" }])
})

test("the pin that staff give a typed hospital is kept for the next request there", async () => {
  const location = { lat: 40.2, lng: 26.5 }
  const first = await postNeed(server, { hospital: "Yeni Klinik" })
  expect(first.location).toBeNull()
  await (await newStaff()).post(`${first.path}/verify`, { location })
  expect((await server.guest().get(first.path)).body.location).toEqual(location)
  expect((await postNeed(server, { hospital: "Yeni Klinik" })).location).toEqual(location)
})
