import { metresBetween, type Point } from "@meydan/contracts"
import type { Feature, FeatureCollection, Geometry, Position } from "geojson"
import type { Deps } from "../../server/src/core/deps.ts"
import { streetStore } from "../../server/src/features/routing/index.ts"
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

const buildLandscapeFeatures = (): Feature[] => {
  const { builtUp, greens } = sketchedTown()
  const { sea, strait, river, runway, parks, shoreParks, neighbourhoods } = landscape
  return [
    area("water", sea),
    line("river", river.line.map(pointOf), river.name),
    line("runway", runway.map(pointOf)),
    ...builtUp.map((ring) => area("built-up", ring)),
    ...greens.map((ring) => area("park", ring)),
    ...Object.entries(shoreParks).map(([name, ring]) => area("park", ring, name)),
    ...strait.at.map((at) => label("strait", at, strait.name)),
    ...Object.entries(parks).map(([name, at]) => label("park", at, name)),
    ...neighbourhoods.map(({ name, at }) => label("district", at, name.toLocaleUpperCase("tr"))),
  ]
}

/** Before an OpenStreetMap import: the sketched streets, and bus shapes for a town outside them. */
const buildFallbackStreetFeatures = (deps: Deps): Feature[] => [
  ...sketchedTown().ways.map(({ kind, points, name }) => line(kind, points, name)),
  ...currentTimetable(deps)
    .patterns.map(({ shape }) => shape)
    .filter(([start]) => start && metresBetween(start, pointOf([0, 0])) > SKETCH_REACH_METRES)
    .map((shape) => line("avenue", shape)),
]

const buildStreetFeatures = (deps: Deps): Feature[] => {
  // Only imported streets have an attribution; the seeded sketch has none.
  const { attribution, edges } = streetStore.getCurrent(deps)
  if (!attribution) return buildFallbackStreetFeatures(deps)
  return edges.map(({ kind, shape, name }) => line(kind, shape, name))
}

/** What the browser's map draws. Each feature has a `kind`, and a `name` that may be empty. */
export const buildBasemap = (deps: Deps): FeatureCollection => ({
  type: "FeatureCollection",
  features: [...buildLandscapeFeatures(), ...buildStreetFeatures(deps)],
})
