import { DAY } from "@meydan/contracts"
import { beforeEach, expect, test } from "vitest"
import {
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

/** The red-cell table, written out so that it does not lean on the rule under test. */
const RECEIVES_FROM = {
  "0-": ["0-"],
  "0+": ["0-", "0+"],
  "A-": ["0-", "A-"],
  "A+": ["0-", "0+", "A-", "A+"],
  "B-": ["0-", "B-"],
  "B+": ["0-", "0+", "B-", "B+"],
  "AB-": ["0-", "A-", "B-", "AB-"],
  "AB+": ["0-", "0+", "A-", "A+", "B-", "B+", "AB-", "AB+"],
}
const GROUPS = Object.keys(RECEIVES_FROM)

const listed = async (query) => (await server.guest().get(`/blood-requests?${query}`)).body

// Earlier tests' requests lapse, and their donors retire.
beforeEach(async () => {
  await server.jobsDone()
  server.clock.advance(15 * DAY)
  await server.query("update users set blood_alerts = false")
})

test("of all 64 pairs, the 27 compatible ones are alerted and listed", async () => {
  const donors = await Promise.all(GROUPS.map((group) => donorWithPhone(server, group)))
  const requests = []
  for (const bloodGroup of GROUPS) requests.push(await openNeed(server, { bloodGroup }))
  expect(Object.values(RECEIVES_FROM).flat()).toHaveLength(27)

  for (const [index, group] of GROUPS.entries()) {
    const suited = requests.filter(({ bloodGroup }) => RECEIVES_FROM[bloodGroup].includes(group))
    const ids = suited.map(({ id }) => id).sort()
    const links = (await messagesTo(server, donors[index])).map(({ link }) => link)
    expect(links.sort(), group).toEqual(ids.map((id) => `blood/${id}`))
    // Left unescaped, the plus arrives as a space.
    const matches = await listed(`bloodGroup=${group.replace("0", "O")}`)
    expect(matches.map(({ id }) => id).sort(), group).toEqual(ids)
  }
})

test("alerts are off until chosen, and a push names the hospital but not the group", async () => {
  const silent = await server.user()
  await silent.patch("/me", { bloodGroup: "AB+", pushToken: silent.id })
  const donor = await donorWithPhone(server, "AB+")
  await openNeed(server, { bloodGroup: "AB+" })

  expect(await messagesTo(server, silent)).toEqual([])
  const [{ title, text }] = await messagesTo(server, donor)
  expect(text).toContain("Deniz Hastanesi")
  expect(`${title} ${text}`).not.toContain("AB")
})

test("the list is sorted by urgency, then distance, and works without a position", async () => {
  const staff = await server.user({ role: "staff" })
  const open = async (hospital, hours, lat) => {
    const { path } = await postNeed(server, { hospital, hours })
    await staff.post(`${path}/verify`, { location: lat && { lat, lng: 26 } })
  }
  await open("later, next door", 25, 40)
  await open("today", 7, 40.3)
  await open("soon, unplaced", 1)
  await open("soon, far", 2, 40.2)
  await open("soon, near", 6, 40.1)

  const order = async (query) => (await listed(query)).map(({ hospital }) => hospital)
  const rest = ["today", "later, next door"]
  expect(await order("lat=40&lng=26")).toEqual([
    "soon, near",
    "soon, far",
    "soon, unplaced",
    ...rest,
  ])
  expect(await order("")).toEqual(["soon, unplaced", "soon, far", "soon, near", ...rest])
})

test("the number comes only with an offer, and a donor's group with nothing", async () => {
  const donor = await donorWithPhone(server, "B-")
  const { id, path, owner } = await openNeed(server, { bloodGroup: "AB+" })
  expect((await server.guest().post(`${path}/offers`)).status).toBe(401)
  expect((await owner.post(`${path}/offers`)).status).toBe(409)
  expect((await donor.post(`${path}/offers`)).body.contactPhone).toBe(CONTACT)
  await server.jobsDone()

  for (const read of [path, "/blood-requests", `/blood/${id}`, "/notifications", "/me/donations"]) {
    expect(JSON.stringify((await donor.get(read)).body), read).not.toContain(CONTACT.slice(3))
  }
  const staff = await server.user({ role: "staff" })
  for (const reply of [await owner.get(path), await staff.get(path)]) {
    expect(reply.body.offers).toHaveLength(1)
    expect(JSON.stringify(reply.body)).not.toMatch(new RegExp(`"B-"|${donor.id}`))
  }
})

test("reveals are logged, and capped at five requests a day", async () => {
  const donor = await server.user()
  const requests = await inParallel(7, () => openNeed(server, { hours: 48 }))
  const reveal = ({ path }) => donor.post(`${path}/offers`)
  const replies = await Promise.all(requests.map(reveal))
  expect(statusCounts(replies)).toEqual({ 201: 5, 429: 2 })

  const withStatus = (status) => requests[replies.findIndex((reply) => reply.status === status)]
  expect((await reveal(withStatus(201))).status).toBe(201)
  expect((await donor.get(withStatus(429).path)).body.coming).toBe(0)
  const log = await server.query("select from contact_reveals where user_id = $1", [donor.id])
  expect(log).toHaveLength(5)

  server.clock.advance(DAY)
  expect((await reveal(withStatus(429))).status).toBe(201)
})

test("the requester is told of each move of an offer, once", async () => {
  const { path, owner } = await openNeed(server)
  const donor = await server.user({ displayName: "Mert" })
  for (const status of ["withdrew", "turned_away", "donated"]) {
    await server.jobsDone()
    await inParallel(2, () => donor.post(`${path}/offers`))
    await server.jobsDone()
    await inParallel(2, () => donor.patch(`${path}/offers/mine`, { status }))
  }

  expect(await titlesTo(server, owner)).toEqual([
    "Your blood request is open",
    ...["A donor cannot come", "A donor could not give", "A donor has given blood"].flatMap(
      (outcome) => ["A donor is coming", outcome],
    ),
  ])
  expect((await donor.patch(`${path}/offers/mine`, { status: "withdrew" })).status).toBe(409)
  expect((await owner.get(path)).body).toMatchObject({
    coming: 0,
    donated: 1,
    offers: [{ donorName: "Mert", status: "donated" }],
  })
})

test("when a request closes, those who were coming are told not to, and thanked", async () => {
  const { path, owner } = await openNeed(server)
  const [coming, gone] = await inParallel(2, () => server.user({ language: "en" }))
  for (const donor of [coming, gone]) await donor.post(`${path}/offers`)
  await gone.patch(`${path}/offers/mine`, { status: "withdrew" })
  await owner.post(`${path}/fulfil`)

  expect(await messagesTo(server, coming)).toMatchObject([
    { title: "There is no need to come", text: expect.stringContaining("Thank you") },
  ])
  expect(await messagesTo(server, gone)).toEqual([])
  expect((await coming.patch(`${path}/offers/mine`, { status: "donated" })).status).toBe(204)
})

test("a donation earns no points, and brings a history, a pause and a reminder", async () => {
  server.clock.set("2027-01-01T23:30:00+03:00")
  const { path } = await openNeed(server)
  await server.jobsDone()
  const donor = await donorWithPhone(server, "0-")
  const pause = () => donor.put("/me/blood-alert-pause", { paused: true })
  expect((await pause()).status).toBe(409)

  await donor.post(`${path}/offers`)
  await donor.patch(`${path}/offers/mine`, { status: "donated", restDays: 90 })
  await pause()
  expect((await donor.get("/me")).body.points).toBe(0)
  expect((await donor.get("/me/donations")).body).toMatchObject({
    history: [{ hospital: "Deniz Hastanesi", status: "donated" }],
    nextDonationOn: "2027-04-01",
    alertsPausedUntil: "2027-04-01T06:00:00.000Z",
  })
  await openNeed(server)
  await server.runSchedules("end-alert-pauses")
  expect(await titlesTo(server, donor)).toEqual([])

  server.clock.set("2027-04-01T09:17:00+03:00")
  await inParallel(2, () => server.runSchedules("end-alert-pauses"))
  await server.jobsDone()
  await openNeed(server)
  expect(await titlesTo(server, donor)).toEqual([
    "You can give blood again",
    "Blood is urgently needed",
  ])
})

test("only the requester sees a donor's name", async () => {
  const { path, owner } = await openNeed(server)
  const donor = await server.user({ displayName: "Mert" })
  const staff = await server.user({ role: "staff" })
  await donor.post(`${path}/offers`)

  expect((await owner.get(path)).body.offers).toMatchObject([{ donorName: "Mert" }])
  for (const staffPath of [path, "/staff/blood-requests"]) {
    expect(JSON.stringify((await staff.get(staffPath)).body)).not.toContain("Mert")
  }
})

test("an offer notification gives the progress and omits the donor's name", async () => {
  const { path, owner } = await openNeed(server, { units: 2 })
  const donor = await server.user({ displayName: "Mert" })
  await donor.post(`${path}/offers`)

  const [{ body }] = (await owner.get("/notifications")).body.items
  expect(body.en).toBe("Deniz Hastanesi: Units given: 0 of 2. Donors on their way: 1.")
})

test("the last needed donation prompts the requester to close the request", async () => {
  const { path, owner } = await openNeed(server, { units: 1 })
  const donor = await server.user()
  await donor.post(`${path}/offers`)
  await donor.patch(`${path}/offers/mine`, { status: "donated" })

  const [{ body }] = (await owner.get("/notifications")).body.items
  expect(body.en).toContain("1 of 1. If the need is met, please close your request.")
})

test("the requester is notified when a donor who was coming deletes their account", async () => {
  const { path, owner } = await openNeed(server)
  const donor = await server.user()
  await donor.post(`${path}/offers`)
  await donor.delete("/me")

  const [{ title, body }] = (await owner.get("/notifications")).body.items
  expect(title.en).toBe("A donor cannot come")
  expect(body.en).toContain("Donors on their way: 0.")
})

test("every offer that races with closing is either rejected or told not to come", async () => {
  const { path, owner } = await openNeed(server)
  const donors = await inParallel(6, () => server.user({ language: "en" }))
  const offers = donors.map((donor) => donor.post(`${path}/offers`))
  const [responses] = await Promise.all([Promise.all(offers), owner.post(`${path}/fulfil`)])

  const expectedTitles = { 201: ["There is no need to come"], 409: [] }
  for (const [index, { status }] of responses.entries()) {
    expect(await titlesTo(server, donors[index])).toEqual(expectedTitles[status])
  }
})

test.each([
  [90, "2028-03-31"],
  [120, "2028-04-30"],
])(
  "a donation on 2028-01-01 with restDays %i allows the next on %s",
  async (restDays, expected) => {
    server.clock.set("2028-01-01T00:30:00+03:00")
    const { path } = await openNeed(server)
    const donor = await server.user()
    await donor.post(`${path}/offers`)
    await donor.patch(`${path}/offers/mine`, { status: "donated", restDays })

    expect((await donor.get("/me/donations")).body.nextDonationOn).toBe(expected)
  },
)
