import { writeFileSync } from "node:fs"
import { join } from "node:path"
import { MINUTE, SECOND } from "@meydan/contracts"
import { describe, expect, onTestFinished, test } from "vitest"
import { runAdmin, spawnServer } from "../../../dev/processes.ts"
import { startDevServer } from "../../../dev/server/start.ts"
import { pollBuses } from "../../../server/src/features/buses/index.ts"
import { savePredictorState } from "../../../server/src/features/buses/start.ts"
import { refreshTimetable } from "../../../server/src/features/timetable/index.ts"
import { busEntity, busSuite, realtimeFeed } from "../../support/bus-feed.ts"
import { busTown, spot } from "../../support/bus-town.ts"
import { databaseLink } from "../../support/database-link.ts"
import { gtfsZip } from "../../support/gtfs.ts"
import { httpClient } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"

describe("before any import, with no feed", () => {
  const server = suiteServer({ ports: { vehicleFeed: undefined } })

  test("the lists are empty and the status says why", async () => {
    const { get } = server.guest()
    for (const path of ["/lines", "/stops", "/bus-notices", "/arrivals?stopIds=1"]) {
      expect((await get(path)).body).toEqual([])
    }
    expect((await get("/buses/status")).body).toEqual({
      feed: "none",
      firstDeparture: null,
      timetable: null,
    })
  })
})

describe("with other processes", () => {
  const town = busSuite()
  const { server } = town

  const scratchFile = (name, content) => {
    const path = join(server.env.MEDIA_DIR, name)
    writeFileSync(path, content)
    return path
  }

  const startAnother = () =>
    startDevServer({
      settings: { ...server.env, PORT: "0" },
      ports: { clock: server.clock, vehicleFeed: server.deps.vehicleFeed },
      schedules: [],
    })

  test("a pass that two servers see is learned once, and outlasts an import and a restart", async () => {
    const readStoredState = async () => ({
      records: await server.query(`select key, "values" from bus_model_records order by key`),
      accuracy: await server.query("select * from bus_accuracy"),
    })
    const getMinutesToHospital = async ({ url, deps }) => {
      await town.show(town.bus("18", spot(150), { routeId: "Ç3", bearing: 90 }))
      await pollBuses(deps)
      const { body } = await httpClient(url).get("/stops/E3/arrivals")
      return (new Date(body.find(({ live }) => live).arrivesAt) - server.clock.now()) / MINUTE
    }

    const second = await startAnother()
    // At half the timetable's speed.
    for (let east = 0; east <= 2400; east += 150) {
      await town.drive([east], { tripId: "east-10:00" })
      await pollBuses(second.deps)
      server.clock.advance(MINUTE)
    }
    await savePredictorState(server.deps)
    const singleServerState = await readStoredState()
    await second.stop()
    expect(await readStoredState()).toEqual(singleServerState)

    await town.load(busTown())
    const restarted = await startAnother()
    const trainedMinutes = await getMinutesToHospital(restarted)
    await restarted.stop()
    await server.query("delete from bus_model_records")
    const untrained = await startAnother()
    onTestFinished(untrained.stop)
    expect(trainedMinutes).toBeGreaterThan((await getMinutesToHospital(untrained)) + 0.25)
  })

  test(
    "the production server serves a real feed, picks up an import, and serves on without its database",
    async () => {
      town.feed.answer = realtimeFeed([
        busEntity("17", spot(300), { routeId: "70003", bearing: 90 }),
      ])
      const link = await databaseLink(server.env.DATABASE_URL)
      const production = await spawnServer({
        ...server.env,
        DATABASE_URL: link.url,
        BUS_FEED_URL: town.feed.url,
        SMTP_URL: "smtp://unused.invalid",
      })
      onTestFinished(() => production.stop("SIGKILL").then(link.stop))
      const read = async (path) => (await httpClient(production.url).get(path)).body
      const soon = (path) => expect.poll(() => read(path), { timeout: 20 * SECOND })

      const tables = busTown({ lastDay: "20260102" })
      const file = scratchFile(
        "new.zip",
        gtfsZip({ ...tables, routes: [...tables.routes, { route_id: "new" }] }),
      )
      const { code, stdout, stderr } = await runAdmin(["import-gtfs", file], server.env)
      expect(code).toBe(0)
      expect(stdout).toMatch(/no usable colour: 1.*Imported 3 lines, 14 stops and 12 trips/s)
      expect(stderr).toContain("the calendar has run out")
      await soon("/lines").toHaveLength(3)

      link.cut()
      await soon("/buses/vehicles").toMatchObject([{ vehicleId: "17", lineId: "70003" }])
      await soon("/stops/E3/arrivals").toMatchObject([{ vehicleId: "17", live: true }])
      expect(await read("/bus-notices")).toEqual([])
    },
    2 * MINUTE,
  )

  test("a broken file names its cause and leaves the old timetable serving", async () => {
    const { version } = await refreshTimetable(server.deps)
    const file = scratchFile("broken.zip", gtfsZip({ ...busTown(), stop_times: "trip_id\n1" }))
    const { code, stderr } = await runAdmin(["import-gtfs", file], server.env)
    expect([code, stderr]).toEqual([1, expect.stringMatching(/stop_times.txt.*stop_id/)])
    expect((await refreshTimetable(server.deps)).version).toBe(version)
  })

  test("try-bus-feed says what it understood", async () => {
    const { lat, lng } = spot(300)
    town.feed.answer = JSON.stringify([
      { no: "17 AB 1", X: lat, Y: lng, hat: "ç3" },
      { no: "17 AB 2", X: lat, Y: lng, hat: "Ç77" },
      { no: "17 AB 3", X: lng, Y: lat, hat: "Ç3" },
    ])
    const mapping = scratchFile(
      "mapping.json",
      JSON.stringify({ vehicleId: "no", lat: "X", lng: "Y", line: "hat" }),
    )
    const { stdout } = await runAdmin(["try-bus-feed", town.feed.url, mapping], server.env)
    expect(stdout).toMatch(/understood: 2.*17 AB 1.*Ç3.*swapped: 1.*timetable lacks: Ç77/s)
  })
})
