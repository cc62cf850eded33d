import { decode } from "@googlemaps/polyline-codec"
import { metresBetween } from "@meydan/contracts"
import { beforeAll, describe, expect, test } from "vitest"
import { streetStore } from "../../../server/src/features/routing/index.ts"
import { inParallel } from "../../support/http.ts"
import { buildStreets, toPoint } from "../../support/routing.ts"
import { suiteServer } from "../../support/suite.ts"
import { getInstructions, getRoute, importTimetable, STREETS } from "./support.ts"

const server = suiteServer({ ports: { vehicleFeed: undefined } })

beforeAll(async () => {
  await importTimetable(server)
  await streetStore.replace(server.deps, await buildStreets(STREETS))
})

const toIsoTime = (localTime) => new Date(`${localTime}+03:00`).toISOString()

describe("walking", () => {
  const WALK = { from: [2500, 0], to: [3000, 500], mode: "walk" }

  test("takes the street distance at 4.5 km/h", async () => {
    const { body } = await getRoute(server, WALK)
    expect(body).toMatchObject({
      distanceMetres: expect.closeTo(1000, -1),
      durationSeconds: expect.closeTo(800, -1),
      estimated: false,
    })
  })

  test("draws the polyline through the street corner", async () => {
    const { body } = await getRoute(server, WALK)
    const distancesToCorner = decode(body.polyline).map(([lat, lng]) =>
      metresBetween({ lat, lng }, toPoint([3000, 0])),
    )
    expect(Math.min(...distancesToCorner)).toBeLessThan(2)
  })

  test("answers a route from a point to itself", async () => {
    const { body } = await getRoute(server, { ...WALK, to: WALK.from })
    expect(body).toMatchObject({ distanceMetres: 0, durationSeconds: 0 })
  })

  test("gives parallel requests the same route", async () => {
    const responses = await inParallel(20, () => getRoute(server, WALK))
    const { body: expected } = await getRoute(server, WALK)
    expect(responses.map(({ body }) => body)).toEqual(Array(20).fill(expected))
  })
})

describe("by bus", () => {
  const DIRECT = { from: [0, 0], to: [2900, 0], mode: "bus" }
  const WITH_TRANSFER = { from: [-250, 0], to: [3000, 3250], mode: "bus" }

  test("counts the wait for the first bus in the duration", async () => {
    const { body } = await getRoute(server, DIRECT)
    expect(body).toMatchObject({
      departsAt: toIsoTime("2026-03-17T10:10"),
      arrivesAt: toIsoTime("2026-03-17T10:18"),
      durationSeconds: 18 * 60,
    })
  })

  test.each([
    [
      "en",
      [
        "Walk east along Cumhuriyet Caddesi",
        "At İskele, take bus Ç3 towards Hastane",
        "Get off at Hastane",
        "Walk east along Cumhuriyet Caddesi",
        "Turn left onto Köy Yolu",
        "At Otogar, take bus Ç9 towards Köy",
        "Get off at Köy",
        "Walk north along Köy Yolu",
        "Arrive at your destination",
      ],
    ],
    [
      "tr",
      [
        "Cumhuriyet Caddesi boyunca doğu yönünde yürüyün",
        "İskele durağından Hastane yönüne giden Ç3 otobüsüne binin",
        "Hastane durağında inin",
        "Cumhuriyet Caddesi boyunca doğu yönünde yürüyün",
        "Sola dönüp Köy Yolu boyunca ilerleyin",
        "Otogar durağından Köy yönüne giden Ç9 otobüsüne binin",
        "Köy durağında inin",
        "Köy Yolu boyunca kuzey yönünde yürüyün",
        "Varış noktasına ulaştınız",
      ],
    ],
  ])("describes the walks, rides and transfer in %s", async (language, expected) => {
    const response = await getRoute(server, { ...WITH_TRANSFER, language })
    expect(getInstructions(response)).toEqual(expected)
  })

  test("skips a connection that leaves before the transfer walk ends", async () => {
    const { body } = await getRoute(server, WITH_TRANSFER)
    expect(body.steps.filter(({ kind }) => kind === "board")).toMatchObject([
      { lineId: "Ç3", time: toIsoTime("2026-03-17T10:10") },
      { lineId: "Ç9", time: toIsoTime("2026-03-17T10:25") },
    ])
  })

  test.each([
    ["before midnight", "2026-03-20T23:50:00+03:00"],
    ["after midnight, on a day without service", "2026-03-21T00:10:00+03:00"],
  ])("finds Friday's 24:20 trip when asked %s", async (_title, at) => {
    const { body } = await getRoute(server, { ...DIRECT, at })
    expect(body.arrivesAt).toBe(toIsoTime("2026-03-21T00:28"))
  })

  test.each([
    ["no trip runs that day", { at: "2026-03-22T10:00:00+03:00" }, "no_bus_route"],
    ["no line runs that way", { from: DIRECT.to, to: DIRECT.from }, "no_bus_route"],
    ["the nearest stop is across the canal", { from: [1500, -100] }, "no_stop_nearby"],
    ["the destination is a short walk away", { to: [200, 0] }, "too_close_for_bus"],
    ["the timetable has expired", { at: "2027-03-17T10:00:00+03:00" }, "no_timetable"],
  ])("explains that %s", async (_title, overrides, expected) => {
    const { status, body } = await getRoute(server, { ...DIRECT, ...overrides })
    expect([status, body.error.code]).toEqual([404, expected])
  })
})

describe("input", () => {
  test.each([
    [{ from: [90_000, 0], to: [0, 0], mode: "walk" }, "start_outside_town"],
    [{ from: [0, 0], to: [90_000, 0], mode: "bus" }, "destination_outside_town"],
  ])("refuses %j as %s", async (request, expected) => {
    const { status, body } = await getRoute(server, request)
    expect([status, body.error.code]).toEqual([422, expected])
  })

  test.each([
    ["to=40.14,26.4", "from"],
    ["from=40.14&to=40.14,26.4", "from"],
    ["from=,&to=40.14,26.4", "from"],
    ["from=40.14,26.4&to=91,26.4", "to"],
    ["from=40.14,26.4&to=NaN,NaN", "to"],
    ["from=40.14,26.4&to=40.15,26.4&mode=car", "mode"],
    ["from=40.14,26.4&to=40.15,26.4&at=tomorrow", "at"],
  ])("rejects ?%s and names %s", async (query, field) => {
    const { status, body } = await server.guest().get(`/route?${query}`)
    expect([status, Object.keys(body.error.details.fields)]).toEqual([400, [field]])
  })

  test("is described in the OpenAPI document", async () => {
    const { body } = await server.guest().get("/openapi.json")
    const required = body.paths["/route"].get.parameters.filter((parameter) => parameter.required)
    expect(required.map(({ name }) => name)).toEqual(["from", "to"])
  })
})
