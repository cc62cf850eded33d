import { randomUUID } from "node:crypto"
import { beforeAll, describe, expect, test } from "vitest"
import { inParallel, statusCounts } from "../support/http.ts"
import {
  fileRequest,
  moveRequest,
  requestBody,
  sendRequest,
  uploadPhoto,
} from "../support/requests.ts"
import { suiteServer } from "../support/suite.ts"

const server = suiteServer()
let owner, neighbour, staff
beforeAll(async () => {
  owner = await server.user()
  neighbour = await server.user()
  staff = await server.user({ role: "staff" })
})

describe("sending", () => {
  test("20 parallel sends with one key create one request", async () => {
    const sender = await server.user()
    const [body, key] = [await requestBody(sender), randomUUID()]
    const replies = await inParallel(20, () => sendRequest(sender, body, key))
    const { items } = (await sender.get("/requests")).body

    expect(statusCounts(replies)).toEqual({ 201: 20 })
    expect(items).toMatchObject([{ ...body, status: "submitted", draftKey: key }])
    expect(new Set(replies.map((reply) => reply.body.id))).toEqual(new Set([items[0].id]))
  })

  test("a key belongs to its sender", async () => {
    const mine = await sendRequest(owner, {}, "shared")
    const theirs = await sendRequest(neighbour, {}, "shared")
    expect([mine.body.userId, theirs.body.userId]).toEqual([owner.id, neighbour.id])
  })

  test.each([
    ["title", "  abcd  ", 400],
    ["title", "👨‍👩‍👧".repeat(4), 400],
    ["title", "🇹🇷".repeat(80), 201],
    ["title", "ş".repeat(81), 400],
    ["description", "123456789 ", 400],
    ["description", "s\u0327".repeat(1000), 201],
    ["description", "a".repeat(1001), 400],
    ["lat", 91, 400],
    ["category", "weather", 400],
    ["photoIds", [], 400],
  ])("the limits of %s (case %#)", async (field, value, status) => {
    expect((await sendRequest(owner, { [field]: value })).status).toBe(status)
  })

  test("three different photos at most", async () => {
    const ids = await inParallel(4, () => uploadPhoto(owner))
    const statusWith = async (photoIds) => (await sendRequest(owner, { photoIds })).status
    expect(await statusWith(ids)).toBe(400)
    expect(await statusWith([ids[0], ids[0].toUpperCase()])).toBe(400)
    expect(await statusWith(ids.slice(1))).toBe(201)
  })

  test("nobody can attach another user's photo", async () => {
    const photoIds = [await uploadPhoto(neighbour)]
    const { id } = await fileRequest(owner)
    const replies = [
      await sendRequest(owner, { photoIds }),
      await sendRequest(staff, { photoIds }),
      await owner.patch(`/requests/${id}`, { photoIds }),
    ]
    expect(statusCounts(replies)).toEqual({ 422: 3 })
  })
})

test("a request and its photos are visible to its owner and staff only", async () => {
  const { id, photoIds } = await fileRequest(owner)
  const callers = [owner, staff, neighbour, await server.user({ role: "merchant" }), server.guest()]
  const statuses = (path) => Promise.all(callers.map(async ({ get }) => (await get(path)).status))

  expect(await statuses(`/requests/${id}`)).toEqual([200, 200, 404, 404, 401])
  expect(await statuses(`/media/${photoIds[0]}`)).toEqual([200, 200, 404, 404, 404])
  expect(await statuses(`/media/${photoIds[0]}?size=thumbnail`)).toEqual([200, 200, 404, 404, 404])
})

test("the list pages with no repeats or gaps while new requests arrive", async () => {
  const sender = await server.user()
  const sent = await inParallel(5, () => fileRequest(sender))
  const first = (await sender.get("/requests?limit=3")).body
  server.clock.advance(1)
  await fileRequest(sender)
  const second = (await sender.get(`/requests?limit=3&cursor=${first.nextCursor}`)).body

  const ids = (requests) => requests.map(({ id }) => id).sort()
  expect(ids([...first.items, ...second.items])).toEqual(ids(sent))
  expect(second.nextCursor).toBeNull()
})

describe("editing", () => {
  test("changes what was sent, keeps the rest and drops a replaced photo", async () => {
    const request = await fileRequest(owner)
    const edit = { title: "Lamba direği eğilmiş", photoIds: [await uploadPhoto(owner)] }
    const { body } = await owner.patch(`/requests/${request.id}`, edit)

    expect(body).toMatchObject({ ...edit, description: request.description })
    expect((await staff.get(`/media/${request.photoIds[0]}`)).status).toBe(404)
    expect((await staff.get("/staff/requests?q=egilmis")).body.items).toMatchObject([edit])
  })

  test("is for the owner alone, and only while the request is submitted", async () => {
    const request = await fileRequest(owner)
    const attempts = async (caller) => [
      (await caller.patch(`/requests/${request.id}`, { title: "Başka bir başlık" })).status,
      (await caller.delete(`/requests/${request.id}`)).status,
    ]
    expect([await attempts(neighbour), await attempts(staff)].flat()).toEqual([404, 404, 404, 404])
    await moveRequest(staff, request, "in_review")
    expect(await attempts(owner)).toEqual([409, 409])
  })
})

test("a deleted account leaves its request with staff, naming nobody", async () => {
  const leaver = await server.user()
  const request = await fileRequest(leaver)
  await server.query("delete from users where id = $1", [leaver.id])
  await server.runSchedules("clear-unused-pictures")

  await moveRequest(staff, request, "in_review")
  const { body } = await staff.get(`/staff/requests/${request.id}`)
  expect(body).toMatchObject({ title: request.title, userId: null, ownerName: null })
  expect((await staff.get(`/media/${request.photoIds[0]}`)).status).toBe(200)
})
