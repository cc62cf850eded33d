import { beforeAll, describe, expect, test } from "vitest"
import { runAdmin } from "../../../dev/processes.ts"
import { streetStore } from "../../../server/src/features/routing/index.ts"
import { runAdminCommand } from "../../support/admin-command.ts"
import { encodeOsmPbf } from "../../support/osm.ts"
import { buildStreets, toPoint } from "../../support/routing.ts"
import { writeTemporaryFile } from "../../support/temporary-file.ts"
import { suiteServer } from "../../support/suite.ts"
import { getInstructions, getRoute, importTimetable, STREETS } from "./support.ts"

const SERVER_OPTIONS = { ports: { vehicleFeed: undefined } }
const WALK = { from: [2500, 0], to: [3000, 500], mode: "walk" }
const BUS = { from: [-250, 0], to: [3000, 3250], mode: "bus" }

describe("before any streets are imported", () => {
  const server = suiteServer(SERVER_OPTIONS)
  beforeAll(() => importTimetable(server))

  test("a walk is labelled as a straight-line estimate", async () => {
    const response = await getRoute(server, WALK)
    expect(response.body).toMatchObject({ estimated: true, attribution: null })
    expect(getInstructions(response)[0]).toBe("Walk north-east (straight-line estimate)")
  })

  test("a bus route is planned with estimated walks", async () => {
    const { status, body } = await getRoute(server, BUS)
    expect([status, body.estimated]).toEqual([200, true])
  })
})

describe("import-streets", () => {
  const server = suiteServer(SERVER_OPTIONS)
  beforeAll(() => importTimetable(server))

  const PBF = encodeOsmPbf(
    STREETS.map(({ name, path }) => ({
      tags: { name, highway: "residential" },
      points: path.map(toPoint),
    })),
  )
  const runImport = (content) =>
    runAdminCommand(server, "import-streets", writeTemporaryFile("town.osm.pbf", content))

  test("a running server routes on the imported streets and credits OpenStreetMap", async () => {
    const file = writeTemporaryFile("town.osm.pbf", PBF)
    const { code, stdout } = await runAdmin(["import-streets", file], server.env)
    expect([code, stdout]).toEqual([0, expect.stringContaining("Imported 9.6 km of streets")])
    for (const request of [WALK, BUS]) {
      await expect
        .poll(async () => (await getRoute(server, request)).body)
        .toMatchObject({ estimated: false, attribution: "© OpenStreetMap (ODbL)" })
    }
  })

  test("a truncated file fails and leaves the stored streets unchanged", async () => {
    const streets = await buildStreets(STREETS)
    await streetStore.replace(server.deps, streets)
    await expect(runImport(PBF.subarray(0, -20))).rejects.toThrow("Cannot read")
    expect((await streetStore.refresh(server.deps)).version).toBe(streets.version)
  })

  test("an extract of another town is imported with a warning", async () => {
    const points = [toPoint([90_000, 0]), toPoint([91_000, 0])]
    const output = await runImport(encodeOsmPbf([{ tags: { highway: "primary" }, points }]))
    expect(output).toContain("Warning: no street is within 30.0 km of the centre of Çanakkale")
  })
})
