import { describe, expect, test } from "vitest"
import { OperatorError } from "../../../server/src/core/errors.ts"
import { readOsmStreets } from "../../../server/src/features/routing/osm/read.ts"
import { getStreetKind } from "../../../server/src/features/routing/osm/tags.ts"
import { encodeOsmPbf, encodeOsmXml } from "../../support/osm.ts"
import { parsePath, toPoint } from "../../support/routing.ts"
import { writeTemporaryFile } from "../../support/temporary-file.ts"

const createWay = (tags, path) => ({ tags, points: parsePath(path).map(toPoint) })

const WAYS = [
  createWay({ highway: "primary", name: "İnönü Caddesi" }, "0,0 100,0 200,0 300,0 400,0"),
  createWay({ highway: "steps" }, "100,0 100,50"),
  createWay({ building: "yes" }, "10,10 20,10 20,20 10,10"),
]
const XML = encodeOsmXml(WAYS)
const PBF = encodeOsmPbf(WAYS)

const readStreets = (name, content) => readOsmStreets(writeTemporaryFile(name, content))

const moveWaysBeforeNodes = (xml) => xml.replace(/(<node.*?)(<way.*<\/way>)/s, "$2$1")

describe("readOsmStreets", () => {
  test("keeps the walkable ways of an XML file", async () => {
    expect(await readStreets("town.osm", XML)).toMatchObject([
      { name: "İnönü Caddesi", kind: "avenue", nodes: { length: 5, 0: { lat: 40.14, lng: 26.4 } } },
      { name: "", kind: "steps", nodes: { length: 2 } },
    ])
  })

  test.each([
    ["PBF", "town.osm.pbf", PBF],
    ["an upper-case extension", "TOWN.OSM.PBF", PBF],
    ["a byte order mark and CRLF", "town.osm", `\ufeff${XML.replaceAll("\n", "\r\n")}`],
    ["ways listed before their nodes", "town.osm", moveWaysBeforeNodes(XML)],
  ])("reads the same streets from %s", async (_title, name, content) => {
    expect(await readStreets(name, content)).toEqual(await readStreets("town.osm", XML))
  })

  test("splits a way at a node that the extract lacks", async () => {
    const ways = await readStreets("town.osm", XML.replace(/<node id="9000000002".*/, ""))
    const parts = ways.filter(({ name }) => name === "İnönü Caddesi")
    expect(parts.map(({ nodes }) => nodes.length)).toEqual([2, 2])
  })

  test("skips a way that an editor marked as deleted", async () => {
    const xml = XML.replace('<way id="2"', '<way id="2" action="delete"')
    expect(await readStreets("town.osm", xml)).toMatchObject([{ name: "İnönü Caddesi" }])
  })

  test.each([
    ["a truncated PBF file", "town.osm.pbf", PBF.subarray(0, -20), "as OpenStreetMap PBF"],
    ["a corrupt PBF block", "town.osm.pbf", Buffer.from(PBF).fill(7, 90, 120), "PBF"],
    ["an empty PBF file", "town.osm.pbf", "", "as OpenStreetMap PBF"],
    ["XML named as PBF", "town.osm.pbf", XML, "as OpenStreetMap PBF"],
    ["truncated XML", "town.osm", XML.slice(0, -6), "unclosed tag: osm"],
    ["an empty XML file", "town.osm", "", "as OpenStreetMap XML"],
    ["text that is not UTF-8", "town.osm", Buffer.from(XML, "latin1"), "utf-8"],
    ["a decimal comma", "town.osm", XML.replace("40.14", "40,14"), 'invalid lat "40,1400000"'],
    ["a latitude out of range", "town.osm", XML.replace("40.14", "140.14"), "out of range"],
    ["a file without streets", "town.osm", encodeOsmXml(WAYS.slice(2)), "no walkable streets"],
  ])("rejects %s and names the cause", async (_title, name, content, expected) => {
    const error = await readStreets(name, content).catch((thrown) => thrown)
    expect(error).toBeInstanceOf(OperatorError)
    expect(error.message).toContain(expected)
  })

  test("rejects a missing file", async () => {
    await expect(readOsmStreets("missing.osm.pbf")).rejects.toThrow("no such file")
  })
})

test.each([
  [{ highway: "residential" }, "street"],
  [{ highway: "trunk" }, "avenue"],
  [{ route: "ferry" }, "ferry"],
  [{ highway: "service", access: "private", foot: "yes" }, "street"],
  [{ highway: "service", access: "private" }, undefined],
  [{ highway: "primary", foot: "no" }, undefined],
  [{ highway: "motorway" }, undefined],
  [{ highway: "construction" }, undefined],
])("getStreetKind(%j) is %s", (tags, expected) => {
  expect(getStreetKind(tags)).toBe(expected)
})
