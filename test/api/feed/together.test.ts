import { after, DAY, MINUTE } from "@meydan/contracts"
import { expect, test } from "vitest"
import { civicRequests } from "../../../server/src/db/schema/requests.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()
const week = async () => (await server.guest().get("/together")).body

test("the week's figures count real rows from the last seven days", async () => {
  const none = { problemsFixed: 0, placesVisited: 0, neighboursJoined: 0 }
  expect(await week()).toEqual(none)

  const [{ id, lat, lng }] = (await server.guest().get("/places")).body
  const [visitor] = [await server.user(), await server.user(), await server.user()]
  await visitor.post(`/places/${id}/visits`, { lat, lng })
  const now = server.clock.now()
  const texts = { draftKey: "", title: "Lamba", description: "Yanmıyor", searchText: "" }
  const times = { createdAt: now, updatedAt: now, resolvedAt: now }
  const resolved = {
    ...texts,
    ...times,
    kind: "problem",
    category: "lighting",
    status: "resolved",
    lat,
    lng,
    photoIds: [],
  }
  await server.deps.db
    .insert(civicRequests)
    .values([
      resolved,
      { ...resolved, fixed: true },
      { ...resolved, fixed: false },
      { ...resolved, kind: "suggestion" },
      { ...resolved, resolvedAt: after(now, -8 * DAY) },
      { ...resolved, status: "in_progress", resolvedAt: null },
    ])

  server.clock.advance(MINUTE)
  expect(await week()).toEqual({ problemsFixed: 2, placesVisited: 1, neighboursJoined: 3 })
  server.clock.advance(7 * DAY)
  expect(await week()).toEqual(none)
})
