import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, describe, expect, test } from "vitest"
import { createBusFeed, busFeedFor } from "../../server/src/adapters/bus-feed/index.ts"
import { createLog } from "../../server/src/core/log.ts"
import { NO_FLEET } from "../../server/src/features/buses/intake/fleet.ts"
import { problemWith } from "../../server/src/features/buses/live/feed-state.ts"
import { localFeed, realtimeFeed } from "../support/bus-feed.ts"
import { testClock } from "../support/clock.ts"

const folder = mkdtempSync(join(tmpdir(), "meydan-mapping-"))
const source = await localFeed()
const deps = {
  town: { timeZone: "Europe/Istanbul" },
  clock: testClock("2026-03-18T00:00:10+03:00"),
  log: createLog("silent"),
}
afterAll(async () => {
  rmSync(folder, { recursive: true })
  await source.stop()
})

const { signal } = new AbortController()
const BUS = { plaka: "17 AB 123", X: "40,1462", Y: "26,4086" }

const readJson = async (answer, mapping) => {
  const file = join(folder, "mapping.json")
  writeFileSync(file, JSON.stringify({ vehicleId: "plaka", lat: "X", lng: "Y", ...mapping }))
  source.answer = typeof answer === "string" ? answer : JSON.stringify(answer)
  return await createBusFeed(source.url, file, deps).read(signal)
}

describe("a JSON feed", () => {
  test("nested fields, decimal commas and latitude in X are read, and a malformed entry is counted", async () => {
    const good = { ...BUS, hat: { ad: " Ç3 " }, yon: "87,5" }
    const answer = { sonuc: { araclar: [null, { ...BUS, X: "" }, good, "?"] } }
    expect(
      await readJson(answer, { list: "sonuc.araclar", line: "hat.ad", bearing: "yon" }),
    ).toEqual({
      vehicles: [{ vehicleId: "17 AB 123", lat: 40.1462, lng: 26.4086, line: "Ç3", bearing: 87.5 }],
      malformed: 3,
    })
  })

  test("buses may be grouped under their lines, and a null list is empty", async () => {
    const grouped = { hatlar: [{ araclar: [BUS] }, { araclar: null }, { araclar: [BUS] }] }
    expect((await readJson(grouped, { list: "hatlar.*.araclar" })).vehicles).toHaveLength(2)
    expect((await readJson({ araclar: null }, { list: "araclar" })).vehicles).toEqual([])
  })

  test("a grouped vehicle inherits the line of its group", async () => {
    const response = { hatlar: [{ hat: "Ç3", araclar: [BUS] }] }
    const { vehicles } = await readJson(response, { list: "hatlar.*.araclar", line: "hat" })
    expect(vehicles).toMatchObject([{ vehicleId: "17 AB 123", line: "Ç3" }])
  })

  test("a list encoded as a JSON string is parsed", async () => {
    const { vehicles } = await readJson({ d: JSON.stringify([BUS]) }, { list: "d" })
    expect(vehicles).toMatchObject([{ vehicleId: "17 AB 123" }])
  })

  const AT = Date.parse("2026-03-17T23:59:30+03:00")

  test.each([
    ["2026-03-17 23:59:30", {}],
    ["2026-03-17T20:59:30Z", {}],
    ["2026-03-17T20:59:30", { timeZone: "UTC" }],
    ["17.03.2026 23:59:30", { timeFormat: "dd.MM.yyyy HH:mm:ss" }],
    [20260317235930, { timeFormat: "yyyyMMddHHmmss" }],
    ["23:59:30", { timeFormat: "HH:mm:ss" }],
    [AT / 1000, { timeFormat: "epoch" }],
    [String(AT), { timeFormat: "epoch" }],
    [`/Date(${AT}+0300)/`, { timeFormat: "epoch" }],
  ])("the time %s is read with %o", async (zaman, mapping) => {
    const { vehicles } = await readJson([{ ...BUS, zaman }], { time: "zaman", ...mapping })
    expect(vehicles[0].at).toBe(AT)
  })

  test.each([
    ["<html>", {}, /not JSON/],
    [{ hata: "yetkisiz" }, { list: "araclar" }, /no list at "araclar"/],
    [[BUS], { lat: "enlem" }, /fields: plaka, X, Y/],
    [[BUS], { latitude: "X" }, /latitude/],
    [[BUS], { timeFormat: "DD.MM.YYYY HH:mm" }, /dd.MM.yyyy/],
  ])("%j with %o is refused with its cause", async (answer, mapping, cause) => {
    await expect(readJson(answer, mapping)).rejects.toThrow(cause)
  })
})

test("a login in the feed's address is sent as Basic authentication", async () => {
  let login
  source.answer = (response, request) => {
    login = request.headers.authorization
    response.end(realtimeFeed([]))
  }
  await createBusFeed(source.url.replace("//", "//town:p%40ss@")).read(signal)
  expect(login).toBe(`Basic ${btoa("town:p@ss")}`)
})

test("trip updates may have an address of their own, whose failure hides no bus", async () => {
  const feed = busFeedFor(
    { BUS_FEED_URL: source.url, BUS_TRIP_UPDATES_URL: `${source.url}/trips` },
    deps,
  )
  const cancelled = {
    id: "1",
    tripUpdate: { trip: { tripId: "t", scheduleRelationship: "CANCELED" } },
  }
  for (const trips of [realtimeFeed([cancelled]), "<html>"]) {
    source.answer = (response, { url }) => response.end(url === "/trips" ? trips : realtimeFeed([]))
    expect((await feed.read(signal)).tripChanges).toMatchObject([{ tripId: "t", cancelled: true }])
  }
})

test("one failed poll is forgiven for ten seconds", () => {
  const watch = { fleet: NO_FLEET, lastReadAt: 0, failure: { problem: "unreachable", inARow: 1 } }
  expect(problemWith(watch, 1, 5000, () => true)).toBeUndefined()
  expect(problemWith(watch, 1, 10_001, () => true)).toBe("unreachable")
})
