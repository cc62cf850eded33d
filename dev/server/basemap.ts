import { metresBetween, type Point } from "@meydan/contracts"
import type { Feature, FeatureCollection, Geometry, Position } from "geojson"
import type { Deps } from "../../server/src/core/deps.ts"
import { currentTimetable } from "../../server/src/features/timetable/index.ts"
import { sketchedTown } from "../sample/town/index.ts"
import * as landscape from "../sample/town/landscape.ts"
import { pointOf, type Spot } from "../sample/town/plane.ts"

const SKETCH_REACH_METRES = 30_000

const positionOf = ({ lat, lng }: Point): Position => [lng, lat]

const feature = (kind: string, name: string, geometry: Geometry): Feature => ({
  type: "Feature",
  properties: { kind, name },
  geometry,
})

const line = (kind: string, points: Point[], name = ""): Feature =>
  feature(kind, name, { type: "LineString", coordinates: points.map(positionOf) })

const area = (kind: string, ring: Spot[], name = ""): Feature =>
  feature(kind, name, {
    type: "Polygon",
    coordinates: [[...ring, ...ring.slice(0, 1)].map(pointOf).map(positionOf)],
  })

const label = (kind: string, at: Spot, name: string): Feature =>
  feature(kind, name, { type: "Point", coordinates: positionOf(pointOf(at)) })

const sketchedFeatures = (): Feature[] => {
  const { ways, builtUp, greens } = sketchedTown()
  const { sea, strait, river, runway, parks, shoreParks, neighbourhoods } = landscape
  return [
    area("water", sea),
    line("river", river.line.map(pointOf), river.name),
    line("runway", runway.map(pointOf)),
    ...builtUp.map((ring) => area("built-up", ring)),
    ...greens.map((ring) => area("park", ring)),
    ...Object.entries(shoreParks).map(([name, ring]) => area("park", ring, name)),
    ...ways.map(({ kind, points, name }) => line(kind, points, name)),
    ...strait.at.map((at) => label("strait", at, strait.name)),
    ...Object.entries(parks).map(([name, at]) => label("park", at, name)),
    ...neighbourhoods.map(({ name, at }) => label("district", at, name.toLocaleUpperCase("tr"))),
  ]
}

/** Another town's timetable lies beyond the sketch, where its own shapes are all the roads known. */
const importedRoads = (deps: Deps): Feature[] =>
  currentTimetable(deps)
    .patterns.map(({ shape }) => shape)
    .filter(([start]) => start && metresBetween(start, pointOf([0, 0])) > SKETCH_REACH_METRES)
    .map((shape) => line("avenue", shape))

/** What the browser's map draws. Each feature has a `kind`, and a `name` that may be empty. */
export const basemap = (deps: Deps): FeatureCollection => ({
  type: "FeatureCollection",
  features: [...sketchedFeatures(), ...importedRoads(deps)],
})
