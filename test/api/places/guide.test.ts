import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest"
import { loadStarterPlaces } from "../../../server/src/features/places/load-starter.ts"
import { suiteServer } from "../../support/suite.ts"
import { A_PLACE, uploadPicture } from "./support.ts"

const townDir = mkdtempSync(join(tmpdir(), "meydan-town-"))
copyFileSync("towns/canakkale/town.json", join(townDir, "town.json"))
afterAll(() => rmSync(townDir, { recursive: true }))

const server = suiteServer({ settings: { TOWN_DIR: townDir } })
let staff
beforeAll(async () => void (staff = await server.user({ role: "staff" })))
beforeEach(() => server.query("delete from places"))

const add = async (fields) => (await staff.post("/places", { ...A_PLACE, ...fields })).body
const list = async (query = {}) =>
  (await server.guest().get(`/places?${new URLSearchParams(query)}`)).body
const names = async (query) => (await list(query)).map(({ name }) => name)

describe("search", () => {
  test("ignores case and accents, and puts names before descriptions", async () => {
    await add({ name: "Fener", description: "Gece ışık verir." })
    await add({ name: "Işık Parkı", nameEn: "Light Park", category: "nature" })
    await add({ name: "Aynalı Çarşı" })
    for (const q of ["ISIK", "ışık", "isik"]) {
      expect(await names({ q })).toEqual(["Işık Parkı", "Fener"])
    }
    expect(await names({ q: "carsi AYNALI" })).toEqual(["Aynalı Çarşı"])
    expect(await names({ q: "light" })).toEqual(["Işık Parkı"])
    expect(await names({ q: "isik", category: "historic" })).toEqual(["Fener"])
    expect(await names({ q: "%" })).toEqual([])
    expect(await names({ q: "" })).toHaveLength(3)
  })
})

describe("editing", () => {
  test("shows at once, and an unchanged guide is not sent twice", async () => {
    const place = await add({ nameEn: "  " })
    expect(place).toMatchObject({ ...A_PLACE, nameEn: null, openingHours: null, photoIds: [] })
    const known = { "If-None-Match": (await server.guest().get("/places")).headers.get("ETag") }
    expect((await server.guest().get("/places", known)).status).toBe(304)

    await staff.put(`/places/${place.id}`, { ...place, openingHours: "09.00–17.00" })
    const changed = await server.guest().get("/places", known)
    expect(changed.body).toEqual([{ ...place, openingHours: "09.00–17.00" }])

    await staff.delete(`/places/${place.id}`)
    await add({ name: "Kordon" })
    expect(await names()).toEqual(["Kordon"])
    expect((await server.guest().get(`/places/${place.id}`)).status).toBe(404)
    const log = await server.query(
      "select action from staff_actions where subject_id = $1 order by 1",
      [place.id],
    )
    expect(log.map(({ action }) => action)).toEqual([
      "place.added",
      "place.deleted",
      "place.edited",
    ])
  })

  test("keeps a colleague's photo, hides a removed one and refuses a resident's", async () => {
    const [colleague, resident] = [await server.user({ role: "staff" }), await server.user()]
    const [kept, removed] = [await uploadPicture(staff), await uploadPicture(staff)]
    const place = await add({ photoIds: [kept, removed] })
    const edit = (photoIds) => colleague.put(`/places/${place.id}`, { ...place, photoIds })

    expect((await edit([kept])).body.photoIds).toEqual([kept])
    expect((await edit([await uploadPicture(resident)])).body.error.code).toBe("picture_unknown")
    expect((await server.guest().get(`/media/${kept}`)).status).toBe(200)
    expect((await server.guest().get(`/media/${removed}`)).status).toBe(404)
  })
})

describe("the town's places.json", () => {
  const load = (entries) => {
    writeFileSync(join(townDir, "places.json"), JSON.stringify(entries))
    return loadStarterPlaces(server.deps)
  }
  const tower = { ...A_PLACE, key: "tower" }
  beforeEach(() => server.query("delete from completed_steps"))

  test.each([
    [[tower, tower], '"tower" is used twice'],
    [[{ ...tower, picture: "none.svg" }], "none.svg is missing"],
    [[tower, { ...tower, key: "shop", category: "shop" }], "[1].category"],
  ])("is refused whole, with the fault named: %#", async (entries, fault) => {
    await expect(load(entries)).rejects.toThrow(fault)
    expect(await list()).toEqual([])
  })

  test("loads once, with its drawings as JPEG, and staff's changes stand", async () => {
    copyFileSync("src/assets/images/place-historic.svg", join(townDir, "pier.svg"))
    const entries = [tower, { ...A_PLACE, key: "pier", name: "İskele", picture: "pier.svg" }]
    await Promise.all([load(entries), load(entries)])
    const [first, pier, ...others] = await list()
    expect([first.photoIds, others]).toEqual([[], []])
    const drawing = await server.guest().get(`/media/${pier.photoIds[0]}`)
    expect(drawing.headers.get("Content-Type")).toBe("image/jpeg")

    await staff.delete(`/places/${first.id}`)
    await staff.put(`/places/${pier.id}`, { ...pier, name: "Vapur İskelesi" })
    await load(entries)
    expect(await server.query("select key, name from places")).toEqual([
      { key: "pier", name: "Vapur İskelesi" },
    ])
  })
})
