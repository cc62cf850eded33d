import { DAY, HOUR, METRES_PER_DEGREE } from "@meydan/contracts"
import { beforeAll, beforeEach, expect, test } from "vitest"
import { fileRequest, moveRequest } from "../support/requests.ts"
import { suiteServer } from "../support/suite.ts"

const server = suiteServer()
let owner, staff
beforeAll(async () => {
  owner = await server.user()
  staff = await server.user({ role: "staff" })
})
beforeEach(() => server.query("delete from civic_requests"))

const queue = async (filters) =>
  (await staff.get(`/staff/requests?${new URLSearchParams(filters)}`)).body.items
const titles = async (filters) => (await queue(filters)).map(({ title }) => title)

test("filters by status, category, kind and age, alone and together", async () => {
  await moveRequest(staff, await fileRequest(owner, { title: "Oldest" }), "rejected")
  server.clock.advance(5 * DAY)
  await moveRequest(
    staff,
    await fileRequest(owner, { title: "Middle", category: "road" }),
    "in_review",
  )
  server.clock.advance(4 * DAY)
  await fileRequest(owner, { title: "Newest", kind: "suggestion" })

  expect(await titles({})).toEqual(["Newest", "Middle", "Oldest"])
  expect(await titles({ status: "open" })).toEqual(["Newest", "Middle"])
  expect(await titles({ status: "rejected" })).toEqual(["Oldest"])
  expect(await titles({ category: "road" })).toEqual(["Middle"])
  expect(await titles({ kind: "suggestion" })).toEqual(["Newest"])
  expect(await titles({ age: "under_1_day" })).toEqual(["Newest"])
  expect(await titles({ age: "over_7_days" })).toEqual(["Oldest"])
  expect(await titles({ age: "over_3_days", status: "open", kind: "problem" })).toEqual(["Middle"])
})

test("search treats ISIK, ışık and isik alike, and wildcards as text", async () => {
  await fileRequest(owner, { title: "Işık yanmıyor" })
  const { number } = await fileRequest(owner, { title: "Yolun %50'si çöktü" })

  for (const q of ["ISIK", "ışık", "isik", "IŞIK", "İşİk", " yanmiyor  ışı "]) {
    expect(await titles({ q }), q).toEqual(["Işık yanmıyor"])
  }
  for (const q of ["%", "COKTU köşedeki", `#${number}`]) {
    expect(await titles({ q }), q).toEqual(["Yolun %50'si çöktü"])
  }
  for (const q of ["_", "\\", "ışık çöktü", "#99999999999"]) {
    expect(await titles({ q }), q).toEqual([])
  }
})

test("open requests of one category within 50 m are likely duplicates", async () => {
  const at = (title, north, east, fields) =>
    fileRequest(owner, {
      title,
      lat: 40 + north / METRES_PER_DEGREE,
      lng: 26 + east / METRES_PER_DEGREE / Math.cos((40 * Math.PI) / 180),
      ...fields,
    })
  const first = await at("First", 0, 0)
  await at("49 m east", 0, 49)
  await at("20 m north", 20, 0)
  await at("51 m south-west", -36, -36)
  await at("Another category", 0, 0, { category: "road" })
  await moveRequest(staff, await at("Closed", -36, -36), "rejected")

  const marked = (await queue({})).filter(({ likelyDuplicate }) => likelyDuplicate)
  expect(marked.map(({ title }) => title).sort()).toEqual(["20 m north", "49 m east", "First"])
  const { duplicates } = (await staff.get(`/staff/requests/${first.id}`)).body
  expect(duplicates.map(({ title }) => title)).toEqual(["20 m north", "49 m east"])
})

test("the summary counts open requests and takes the median time to resolve", async () => {
  for (const [category, hours] of [
    ["road", 1],
    ["road", 2],
    ["road", 60],
    ["water", 10],
  ]) {
    const request = await fileRequest(owner, { category })
    server.clock.advance(hours * HOUR)
    await moveRequest(staff, request, "in_review", "in_progress", "resolved")
  }
  for (const category of ["parks", "parks", "road"]) await fileRequest(owner, { category })
  await moveRequest(staff, await fileRequest(owner, { category: "road" }), "rejected")

  const { body } = await staff.get("/staff/requests/summary")
  expect(body).toMatchObject({ open: 3, medianSecondsToResolve: 6 * 3600 })
  expect(body.categories.slice(0, 2)).toEqual([
    { category: "parks", open: 2, medianSecondsToResolve: null },
    { category: "road", open: 1, medianSecondsToResolve: 2 * 3600 },
  ])
})

test("the queue lists requests whose latitude is too small for PostgreSQL's arithmetic", async () => {
  await fileRequest(owner, { lat: Number.MIN_VALUE })
  await fileRequest(owner, { lat: Number.MIN_VALUE })

  expect(await queue({})).toHaveLength(2)
})
