import fc from "fast-check"
import { expect, test } from "vitest"
import { projectOntoShape } from "../../../server/src/features/predictions/matching/projection.ts"
import {
  buildTimetable,
  parsePosition,
  PATHS,
  samplePath,
  toPoint,
} from "../../support/grid-town.ts"
import { holds } from "../../support/property.ts"

const { patterns } = await buildTimetable()

const projectPosition = (patternName, position) =>
  projectOntoShape(
    patterns.find(({ headsign }) => headsign === patternName),
    toPoint(position),
  )

test("a point on an out-and-back street has one projection for each pass", () => {
  const projections = projectPosition("Spur", "1010,6700")
  expect(projections.map(({ along }) => along)).toEqual([
    expect.closeTo(1700, -1),
    expect.closeTo(3300, -1),
  ])
})

test("a point over 300 m from the shape has no projection", () => {
  expect(projectPosition("Aout", "2000,310")).toEqual([])
})

test.each(["Loop", "Spur", "Zigzag"])(
  "the nearest projection onto %s matches a linear search",
  (patternName) => {
    const shapePoints = samplePath(PATHS[patternName], 5).map(parsePosition)
    const offset = fc.integer({ min: -200, max: 200 })
    holds(
      fc.property(fc.constantFrom(...shapePoints), offset, offset, (origin, offsetX, offsetY) => {
        const x = origin[0] + offsetX
        const y = origin[1] + offsetY
        const distances = shapePoints.map((point) => Math.hypot(point[0] - x, point[1] - y))
        const offsets = projectPosition(patternName, `${x},${y}`).map(
          ({ offsetMetres }) => offsetMetres,
        )
        expect(Math.min(...offsets)).toBeCloseTo(Math.min(...distances), -1)
      }),
    )
  },
)
