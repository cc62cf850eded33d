import { randomUUID } from "node:crypto"
import { beforeAll, expect, test } from "vitest"
import { inParallel, statusCounts } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"
import { A_PLACE, northOf } from "./support.ts"

const server = suiteServer()
let staff
beforeAll(async () => void (staff = await server.user({ role: "staff" })))

const newPlace = async () => (await staff.post("/places", A_PLACE)).body
const visit = (user, place, metres, headers) =>
  user.post(`/places/${place.id}/visits`, northOf(place, metres), headers)
const pointsOf = async (user) => (await user.get("/me")).body.points

test("a visit from 500 m away is refused with the distance, in the caller's language", async () => {
  const [user, place] = [await server.user(), await newPlace()]
  const refusal = await visit(user, place, 500)
  expect(refusal.status).toBe(422)
  expect(refusal.body.error).toMatchObject({
    code: "too_far_to_check_in",
    message: "You are 500 m away. Come within 200 m for your visit to count.",
    details: { distanceMetres: 500 },
  })
  const inTurkish = await visit(user, place, 12_000, { "Accept-Language": "tr" })
  expect(inTurkish.body.error.message).toContain("12 km uzaktasınız")
  expect(await pointsOf(user)).toBe(0)
  expect((await user.get("/visits")).body).toEqual([])
})

test("200 m is the edge", async () => {
  const [user, place] = [await server.user(), await newPlace()]
  expect((await visit(user, place, 200.1)).body.error.details.distanceMetres).toBe(201)
  const accepted = await visit(user, place, 199.9)
  expect(accepted).toMatchObject({ status: 201, body: { placeId: place.id, pointsEarned: 20 } })
})

test("a place pays each user once, even on parallel taps", async () => {
  const [user, neighbour, place] = [await server.user(), await server.user(), await newPlace()]
  const spellings = [place, { ...place, id: place.id.toUpperCase() }]
  const replies = await inParallel(20, (index) => visit(user, spellings[index % 2], 10))
  expect(statusCounts(replies)).toEqual({ 201: 1, 409: 19 })
  expect(await pointsOf(user)).toBe(20)
  expect((await user.get("/visits")).body).toMatchObject([{ placeId: place.id }])
  expect((await neighbour.get("/visits")).body).toEqual([])
  expect((await visit(neighbour, place, 10)).status).toBe(201)
})

test("a check-in needs an account, a place and a position", async () => {
  const [user, place] = [await server.user(), await newPlace()]
  expect((await visit(server.guest(), place, 0)).status).toBe(401)
  expect((await visit(user, { ...place, id: randomUUID() }, 0)).status).toBe(404)
  expect((await user.post(`/places/${place.id}/visits`, { lat: place.lat })).status).toBe(400)
})

test("deleting a place takes its visits and leaves the points", async () => {
  const [user, place] = [await server.user(), await newPlace()]
  await visit(user, place, 0)
  expect((await staff.delete(`/places/${place.id}`)).status).toBe(204)
  expect((await user.get("/visits")).body).toEqual([])
  expect(await pointsOf(user)).toBe(20)
})
