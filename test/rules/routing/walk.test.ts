import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { measureWalks } from "../../../server/src/features/routing/walk/distances.ts"
import { buildWalkLeg } from "../../../server/src/features/routing/walk/leg.ts"
import { snapPoint } from "../../../server/src/features/routing/walk/snap.ts"
import { holds } from "../../support/property.ts"
import { buildStreets, parsePath, toPoint } from "../../support/routing.ts"

const createWay = (name, path, kind = "street") => ({ name, kind, path: parsePath(path) })

const findWalk = (streets, from, to, language = "en") =>
  buildWalkLeg(
    streets,
    snapPoint(streets, toPoint(from)),
    snapPoint(streets, toPoint(to)),
    language,
  )

const getInstructions = async (ways, from, to, language) =>
  findWalk(await buildStreets(ways), from, to, language).steps.map((step) => step.instruction)

const sumDistances = ({ steps }) => steps.reduce((sum, step) => sum + step.distanceMetres, 0)

describe("steps", () => {
  test.each([
    ["400,0", "straight"],
    ["400,150", "slight_left"],
    ["200,200", "left"],
    ["400,-150", "slight_right"],
    ["200,-200", "right"],
    ["-100,-60", "u_turn"],
  ])("leaving an eastbound street at 200,0 for %s is %s", async (end, expected) => {
    const streets = await buildStreets([
      createWay("A", "0,0 200,0"),
      createWay("B", `200,0 ${end}`),
    ])
    const { steps } = findWalk(streets, [0, 0], parsePath(end)[0])
    expect(steps.map(({ turn }) => turn)).toEqual([null, expected])
  })

  test.each([
    ["en", ["Walk east along Çarşı Caddesi", "Turn left onto the steps"]],
    [
      "tr",
      ["Çarşı Caddesi boyunca doğu yönünde yürüyün", "Sola dönüp merdivenler boyunca ilerleyin"],
    ],
  ])("name each street, or its kind if it has no name, in %s", async (language, expected) => {
    const ways = [createWay("Çarşı Caddesi", "0,0 200,0"), createWay("", "200,0 200,80", "steps")]
    expect(await getInstructions(ways, [0, 0], [200, 80], language)).toEqual(expected)
  })

  test("one street is one step across its junctions", async () => {
    const ways = [createWay("A", "0,0 100,0 200,0"), createWay("B", "100,-50 100,0 100,50")]
    expect(await getInstructions(ways, [0, 0], [200, 0])).toEqual(["Walk east along A"])
  })

  test("a crossing of a few metres has no step of its own", async () => {
    const ways = [
      createWay("A", "0,0 100,0"),
      createWay("", "100,0 100,6", "path"),
      createWay("A", "100,6 300,6"),
    ]
    expect(await getInstructions(ways, [0, 0], [300, 6])).toEqual(["Walk east along A"])
  })

  test("the first bearing is the street's, not that of the approach to it", async () => {
    const ways = [createWay("A", "0,0 400,0")]
    expect(await getInstructions(ways, [300, 60], [0, 0])).toEqual(["Walk west along A"])
  })
})

describe("paths", () => {
  test("two points on one edge are joined without visiting a junction", async () => {
    const streets = await buildStreets([createWay("A", "0,0 1000,0")])
    expect(sumDistances(findWalk(streets, [400, 10], [500, 10]))).toBe(120)
  })

  test("the shorter of two streets between the same junctions is taken", async () => {
    const streets = await buildStreets([
      createWay("Long", "0,0 100,200 200,0"),
      createWay("Short", "-100,0 0,0 200,0 300,0"),
    ])
    expect(sumDistances(findWalk(streets, [-100, 0], [300, 0]))).toBe(400)
  })

  test("a point never snaps to a path that is cut off from the streets", async () => {
    const ways = [
      createWay("A", "0,0 200,0"),
      createWay("A", "200,0 400,0"),
      createWay("Courtyard", "0,30 50,30"),
    ]
    expect(await getInstructions(ways, [10, 30], [400, 0])).toEqual(["Walk east along A"])
  })

  test("a ferry is a step that includes a 15-minute wait", async () => {
    const streets = await buildStreets([
      createWay("Quay", "-200,0 0,0"),
      createWay("Strait", "0,0 2000,0", "ferry"),
      createWay("Pier", "2000,0 2200,0"),
    ])
    expect(findWalk(streets, [-200, 0], [2200, 0]).steps[1]).toMatchObject({
      kind: "ferry",
      instruction: "Take the Strait ferry",
      durationSeconds: 15 * 60 + 500,
    })
  })

  test("only the part beyond the last street is a straight-line estimate", async () => {
    const streets = await buildStreets([createWay("A", "0,0 2000,0")])
    expect(findWalk(streets, [0, 0], [2000, 600])).toMatchObject({
      steps: [
        { instruction: "Walk east along A", distanceMetres: 2000, estimated: false },
        {
          instruction: "Walk north (straight-line estimate)",
          distanceMetres: 600,
          estimated: true,
        },
      ],
    })
  })

  test.each([
    ["far from every street", [0, 4000], [0, 5000]],
    ["nearer to each other than to the streets", [0, 1000], [0, 2000]],
  ])(
    "a walk between points %s is a straight line with a detour factor",
    async (_title, from, to) => {
      const streets = await buildStreets([createWay("A", "0,0 200,0")])
      expect(findWalk(streets, from, to)).toMatchObject({
        steps: [{ instruction: "Walk north (straight-line estimate)", distanceMetres: 1300 }],
      })
    },
  )

  test("a search leaves the graph unchanged", async () => {
    const streets = await buildStreets([createWay("A", "0,0 1000,0")])
    findWalk(streets, [400, 0], [500, 0])
    expect([streets.graph.getNodeCount(), streets.graph.getLinkCount()]).toEqual([2, 1])
  })
})

test("A* and the one-to-many search agree on random street networks", async () => {
  const gridCoordinate = fc.integer({ min: 0, max: 4 }).map((cell) => cell * 100)
  const path = fc.array(fc.tuple(gridCoordinate, gridCoordinate), { minLength: 2, maxLength: 5 })
  const ways = fc.array(fc.record({ path }), { minLength: 1, maxLength: 8 })
  const position = fc.tuple(fc.nat(400), fc.nat(400))

  await holds(
    fc.asyncProperty(ways, position, position, async (randomWays, from, to) => {
      const streets = await buildStreets(randomWays)
      const [origin, target] = [from, to].map((position) => snapPoint(streets, toPoint(position)))
      const [{ metres }] = measureWalks(streets.graph, origin, [target], Infinity)
      const walk = findWalk(streets, from, to)
      // Each step's distance is rounded to a metre.
      expect(Math.abs(sumDistances(walk) - metres)).toBeLessThanOrEqual(walk.steps.length)
    }),
  )
})
