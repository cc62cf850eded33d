import { getLongitudeScale, type Point } from "@meydan/contracts"
import type { MapFocus, MapViewport } from "device/map"
import type { LatLng, Region } from "react-native-maps"

const TILE_SIZE = 256
const DEFAULT_ZOOM = 15
const MAX_FIT_ZOOM = 17
export const FIT_MARGIN = 40

/** In density-independent points. */
export type Size = { width: number; height: number }

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng })

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
})

/** Degrees of longitude per screen point. */
const getResolution = (zoom: number): number => 360 / TILE_SIZE / 2 ** zoom

const createRegion = (centre: Point, resolution: number, size: Size): Region => ({
  ...toLatLng(centre),
  longitudeDelta: size.width * resolution,
  latitudeDelta: size.height * resolution * getLongitudeScale(centre.lat),
})

const getRange = (values: number[]): { middle: number; span: number } => {
  const min = values.reduce((a, b) => Math.min(a, b))
  const max = values.reduce((a, b) => Math.max(a, b))
  return { middle: (min + max) / 2, span: max - min }
}

const fitPoints = (points: Point[], size: Size): Region => {
  const latitudes = getRange(points.map(({ lat }) => lat))
  const longitudes = getRange(points.map(({ lng }) => lng))
  const centre = { lat: latitudes.middle, lng: longitudes.middle }
  const resolution = Math.max(
    getResolution(MAX_FIT_ZOOM),
    longitudes.span / (size.width - 2 * FIT_MARGIN),
    latitudes.span / getLongitudeScale(centre.lat) / (size.height - 2 * FIT_MARGIN),
  )
  return createRegion(centre, resolution, size)
}

/** Apple Maps has no zoom levels, so both platforms are given regions. `size` excludes padding. */
export const toRegion = (focus: MapFocus, size: Size): Region | undefined => {
  if ("centre" in focus) {
    return createRegion(focus.centre, getResolution(focus.zoom ?? DEFAULT_ZOOM), size)
  }
  return focus.points.length > 0 ? fitPoints(focus.points, size) : undefined
}

export const toViewport = (region: Region, size: Size): MapViewport => {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region
  return {
    centre: toPoint(region),
    zoom: Math.log2((getResolution(0) * size.width) / longitudeDelta),
    southWest: { lat: latitude - latitudeDelta / 2, lng: longitude - longitudeDelta / 2 },
    northEast: { lat: latitude + latitudeDelta / 2, lng: longitude + longitudeDelta / 2 },
  }
}
