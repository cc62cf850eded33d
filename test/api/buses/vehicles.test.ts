import { after, MINUTE, SECOND, freshnessOf } from "@meydan/contracts"
import { describe, expect, test } from "vitest"
import { busEntity, busSuite, realtimeFeed, stretch } from "../../support/bus-feed.ts"
import { spot } from "../../support/bus-town.ts"

const town = busSuite()
const { server, bus, show, get, read } = town

const shownIds = async () => (await read("/buses/vehicles")).map(({ vehicleId }) => vehicleId)
const feedState = async () => (await read("/buses/status")).feed
const secondsAgo = (seconds) => after(server.clock.now(), -seconds * SECOND)

describe("positions", () => {
  test("a bus is served with its line, heading and own time, compressed and with an ETag", async () => {
    await show(bus("17", spot(300), { tripId: "east-10:00", bearing: 88, at: secondsAgo(5) }))
    const { body, headers } = await get("/buses/vehicles")
    expect(body).toEqual([
      {
        vehicleId: "17",
        lineId: "70003",
        lat: expect.closeTo(spot(300).lat, 4),
        lng: expect.closeTo(spot(300).lng, 4),
        bearing: 88,
        timestamp: secondsAgo(5).toISOString(),
        direction: 0,
        ladderPosition: 0.5,
      },
    ])
    expect(headers.get("Content-Encoding")).toBe("gzip")
    expect((await get("/buses/vehicles", { "If-None-Match": headers.get("ETag") })).status).toBe(
      304,
    )
  })

  test("a position 150 s old is served as it is, and one over 300 s old is not", async () => {
    await show(
      bus("stale", spot(0), { at: secondsAgo(150) }),
      bus("gone", spot(0), { at: secondsAgo(301) }),
    )
    expect(await read("/buses/vehicles")).toMatchObject([
      { vehicleId: "stale", timestamp: secondsAgo(150).toISOString() },
    ])
  })

  test("0,0, a position over 20 km out and a malformed entry are dropped, and the rest show", async () => {
    // An entity with the id "x", whose position lacks its required latitude and longitude.
    const malformed = Buffer.from("12070a017822021200", "hex")
    town.feed.answer = Buffer.concat([
      realtimeFeed([
        bus("zero", { lat: 0, lng: 0 }),
        bus("far", spot(-21_000)),
        bus("edge", spot(-19_000)),
      ]),
      malformed,
      realtimeFeed([
        bus("nan", { lat: NaN, lng: 26 }),
        { id: "bare", vehicle: {} },
        bus("good", spot(0)),
      ]),
    ])
    await town.poll()
    expect(await shownIds()).toEqual(["edge", "good"])
  })

  test("times in milliseconds are read correctly", async () => {
    await show(bus("17", spot(0), { at: secondsAgo(40).getTime() }))
    expect(await read("/buses/vehicles")).toMatchObject([
      { timestamp: secondsAgo(40).toISOString() },
    ])
  })

  test("of a bus listed twice, the newer entry counts", async () => {
    await show(bus("17", spot(300)), bus("17", spot(0), { at: secondsAgo(60) }))
    expect(await read("/buses/vehicles")).toMatchObject([
      { timestamp: secondsAgo(0).toISOString() },
    ])
  })

  test.each([
    ["no time", () => undefined],
    ["a time from the future", () => secondsAgo(-3 * 3600)],
  ])("with %s, a position is as old as its last change", async (_case, at) => {
    await show(bus("parked", spot(0), { at: at() }), bus("moving", spot(0), { at: at() }))
    server.clock.advance(MINUTE)
    await show(bus("parked", spot(0), { at: at() }), bus("moving", spot(300), { at: at() }))
    expect(await read("/buses/vehicles")).toMatchObject([
      { timestamp: secondsAgo(60).toISOString() },
      { timestamp: secondsAgo(0).toISOString() },
    ])
  })

  test("with a public name and no trip or bearing, the line, direction and heading are found", async () => {
    town.setClock("10:11:00")
    await town.drive(stretch(2100, 1500), { routeId: "c-3" })
    expect(await read("/buses/vehicles/17")).toMatchObject({
      lineId: "70003",
      direction: 1,
      bearing: 270,
      headsign: "İskele",
      nextStops: [{ stopId: "W2" }, { stopId: "W1" }, { stopId: "W0" }],
    })
    expect((await get("/buses/vehicles/18")).status).toBe(404)
  })
})

describe("a feed that fails", () => {
  test.each([
    ["their first times", (start) => start],
    ["no times", () => undefined],
    ["ever fresh times", () => server.clock.now()],
  ])(
    "vehicles unmoved for 10 minutes with %s become stale, then the feed is down",
    async (_case, getTimestamp) => {
      const start = server.clock.now()
      const seen = new Set()
      for (let minute = 0; minute <= 10; minute += 1) {
        server.clock.set(after(start, minute * MINUTE))
        const trip = { tripId: "east-10:20", at: getTimestamp(start) }
        await show(...["1", "2", "3"].map((id) => busEntity(id, spot(0), trip)))
        const { status, body } = await get("/buses/vehicles")
        seen.add(status === 200 ? freshnessOf(body[0].timestamp, server.clock.now()) : status)
      }
      expect([...seen]).toEqual(["fresh", "stale", 503])
      expect(await feedState()).toBe("down")
      expect((await town.arrivals("E2"))[0]).toMatchObject({
        live: false,
        arrivesAt: town.instant("10:24:00").toISOString(),
      })
    },
  )

  test.each([
    ["an HTML error page", "<!doctype html><title>Bakım</title>"],
    ["an empty body", ""],
    ["a 502", (response) => response.writeHead(502).end()],
    ["a dropped connection", (response) => response.destroy()],
  ])("%s, twice in a row, gives 503 until the feed recovers", async (_case, answer) => {
    await show(bus("17", spot(300)))
    town.feed.answer = answer
    await town.poll()
    await town.poll()
    expect(await get("/buses/vehicles")).toMatchObject({
      status: 503,
      body: { error: { code: "bus_feed_down" } },
    })
    expect(await feedState()).toBe("down")
    expect(await read("/stops")).toHaveLength(14)
    expect((await town.arrivals("E1"))[0].live).toBe(false)

    await show(bus("17", spot(450)))
    expect(await shownIds()).toEqual(["17"])
  })

  test(
    "a feed that hangs is given up on while riders are served, and recovers by itself",
    async () => {
      await show(bus("17", spot(300)))
      const healthy = town.feed.answer
      town.feed.answer = () => {
        town.feed.answer = (response) => response.destroy()
        server.clock.advance(13 * SECOND)
      }
      const hanging = town.poll()
      expect(await shownIds()).toEqual(["17"])
      await hanging
      expect(await feedState()).toBe("down")

      town.feed.answer = healthy
      await expect.poll(feedState, { timeout: 20 * SECOND }).toBe("live")
    },
    MINUTE,
  )
})

describe("no buses", () => {
  test.each([
    ["an empty feed", () => []],
    ["last night's positions", () => [bus("17", spot(0), { at: secondsAgo(7200) })]],
  ])("at night, %s gives the first departure and no banner", async (_case, entities) => {
    town.setClock("03:00:00")
    await show(...entities())
    expect(await get("/buses/vehicles")).toMatchObject({ status: 200, body: [] })
    expect(await read("/buses/status")).toMatchObject({
      feed: "idle",
      firstDeparture: { lineId: "70003", at: town.instant("06:30:00").toISOString() },
    })
  })

  test("in service hours, a feed that stays empty for 10 minutes is down", async () => {
    await show(bus("17", spot(0)))
    await show()
    town.setClock("10:09:00")
    await show()
    expect(await feedState()).toBe("idle")
    town.setClock("10:10:00")
    await show()
    expect(await feedState()).toBe("down")
  })
})
