import { decode } from "@googlemaps/polyline-codec"
import { METRES_PER_DEGREE, metresBetween, type Point } from "@meydan/contracts"
import type { MapFocus, MapViewport } from "device/map"

/** From here in, every stop is drawn. */
export const STREET_ZOOM = 15
/** Near enough to tell the two sides of a road apart. */
export const CLOSE_ZOOM = 16
export const MOST_STOPS_DRAWN = 120

const NEARBY_METRES = 1500
const POINTS_BETWEEN_FAR_STOPS = 40
/** Markers this share of a screen beyond its edges are drawn too, so a short drag shows no gaps. */
const OVERSCAN = 0.25
/** Real timetables have a few stops misplaced by many miles. */
const SHARE_OF_STOPS_FRAMED = 0.9

/** The nearest places within `metres`, nearest first. */
export const nearestTo = <Place extends Point>(
  point: Point,
  places: readonly Place[],
  count: number,
  metres = NEARBY_METRES,
): Place[] =>
  places
    .filter(({ lat }) => Math.abs(lat - point.lat) * METRES_PER_DEGREE <= metres)
    .map((place) => ({ place, distance: metresBetween(point, place) }))
    .filter(({ distance }) => distance <= metres)
    .sort((a, b) => a.distance - b.distance)
    .slice(0, count)
    .map(({ place }) => place)

export const inView = ({ lat, lng }: Point, { southWest, northEast }: MapViewport): boolean => {
  const within = (value: number, low: number, high: number): boolean =>
    Math.abs(value - (low + high) / 2) <= (high - low) * (0.5 + OVERSCAN)
  return within(lat, southWest.lat, northEast.lat) && within(lng, southWest.lng, northEast.lng)
}

const degreesPerPoint = (zoom: number): number => 360 / 256 / 2 ** zoom

export const metresPerPoint = ({ centre, zoom }: MapViewport): number =>
  degreesPerPoint(zoom) * METRES_PER_DEGREE * Math.cos((centre.lat * Math.PI) / 180)

/** Rounded, because a phone's map reports a zoom a little off the one that it was given. */
export const zoomLevelOf = ({ zoom }: MapViewport): number => Math.round(zoom)

/** One for each cell of a grid that is fixed to the ground, so that dragging swaps none. */
const thinned = <Place extends Point>(places: Place[], zoom: number): Place[] => {
  const cell = degreesPerPoint(Math.floor(zoom)) * POINTS_BETWEEN_FAR_STOPS
  const cellOf = ({ lat, lng }: Point): string =>
    `${Math.floor(lat / cell)} ${Math.floor(lng / cell)}`
  return [...new Map(places.map((place) => [cellOf(place), place])).values()]
}

/** The stops worth a marker: never more than a phone can move smoothly, however large the town. */
export const stopsToDraw = <Place extends Point>(
  stops: readonly Place[],
  viewport: MapViewport,
): Place[] => {
  const visible = stops.filter((stop) => inView(stop, viewport))
  const spaced = zoomLevelOf(viewport) >= STREET_ZOOM ? visible : thinned(visible, viewport.zoom)
  const drawn = new Set(nearestTo(viewport.centre, spaced, MOST_STOPS_DRAWN, Infinity))
  // In the list's own order: a phone's map rebuilds a marker that changes place among the others.
  return visible.filter((stop) => drawn.has(stop))
}

const medianOf = (values: number[]): number =>
  values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0

/** The user's own street if there are stops near it, and otherwise the stops. */
export const openingFocus = (stops: readonly Point[], user: Point | null): MapFocus | undefined => {
  if (user && nearestTo(user, stops, 1).length > 0) return { centre: user, zoom: STREET_ZOOM }
  if (stops.length === 0) return undefined
  const middle = {
    lat: medianOf(stops.map(({ lat }) => lat)),
    lng: medianOf(stops.map(({ lng }) => lng)),
  }
  return {
    points: nearestTo(middle, stops, Math.ceil(stops.length * SHARE_OF_STOPS_FRAMED), Infinity),
  }
}

export const pointsOfShape = (shape: string): Point[] =>
  decode(shape).map(([lat, lng]) => ({ lat, lng }))
