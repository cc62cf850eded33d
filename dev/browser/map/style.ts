import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from "maplibre-gl"
import { colors, fonts } from "theme"
import { apiUrl } from "../address"

const ROUND = { "line-cap": "round", "line-join": "round" } as const
const ALONG = { "symbol-placement": "line" } as const
const WATER = "#AED6EF"
const WATER_TEXT = "#3F7399"

const ofKind = (kind: string): { source: string; filter: ExpressionSpecification } => ({
  source: "town",
  filter: ["==", ["get", "kind"], kind],
})

/** A width that grows from the view of the whole town to that of one street. */
const widening = (far: number, near: number): ExpressionSpecification => [
  "interpolate",
  ["exponential", 1.6],
  ["zoom"],
  11,
  far,
  17,
  near,
]

const area = (kind: string, colour: string): LayerSpecification => ({
  id: kind,
  type: "fill",
  ...ofKind(kind),
  paint: { "fill-color": colour },
})

const stroke = (kind: string, colour: string, far: number, near: number): LayerSpecification => ({
  id: `${kind} ${colour}`,
  type: "line",
  ...ofKind(kind),
  layout: ROUND,
  paint: {
    "line-color": colour,
    "line-width": widening(far, near),
    ...(kind === "ferry" && { "line-dasharray": [3, 4] }),
  },
})

const path = (
  id: string,
  dashed: boolean,
  paint: LineLayerSpecification["paint"],
): LayerSpecification => ({
  id,
  type: "line",
  source: "paths",
  filter: ["==", ["get", "dashed"], dashed],
  layout: ROUND,
  paint: { "line-color": ["get", "colour"], "line-width": 5, ...paint },
})

const names = (
  kind: string,
  colour: string,
  [minzoom, maxzoom = 24]: [number, number?],
  layout?: SymbolLayerSpecification["layout"],
): LayerSpecification => ({
  id: `${kind} names`,
  type: "symbol",
  ...ofKind(kind),
  minzoom,
  maxzoom,
  layout: {
    "text-field": ["get", "name"],
    "text-font": [fonts.medium],
    "text-size": 11,
    ...layout,
  },
  paint: { "text-color": colour, "text-halo-color": "#FFFFFFCC", "text-halo-width": 1.4 },
})

export const mapStyle = (): StyleSpecification => ({
  version: 8,
  sources: {
    town: { type: "geojson", data: `${apiUrl}/dev/basemap` },
    paths: { type: "geojson", data: { type: "FeatureCollection", features: [] } },
  },
  layers: [
    { id: "land", type: "background", paint: { "background-color": "#E9EFE0" } },
    area("built-up", "#F1EFEA"),
    area("park", "#CDE7C2"),
    area("water", WATER),
    stroke("river", WATER, 2.5, 80),
    stroke("runway", "#D5D6DB", 3, 80),
    stroke("ferry", "#7FB2D6", 1, 2),
    stroke("path", "#D3CEC3", 0.2, 3),
    stroke("steps", "#D3CEC3", 0.2, 3),
    stroke("street", "#DFDCD5", 0.6, 17),
    stroke("avenue", "#E3D3AE", 2.4, 30),
    stroke("street", "#FFFFFF", 0.4, 14.5),
    stroke("avenue", "#FFF7DF", 1.4, 27),

    names("street", colors.muted, [14.5], { ...ALONG, "text-size": 9.5 }),
    names("ferry", WATER_TEXT, [12], { ...ALONG, "text-size": 10 }),
    names("river", WATER_TEXT, [13], ALONG),
    names("avenue", "#5C5340", [12.5], ALONG),
    names("park", "#3E7339", [13.5], { "text-max-width": 6 }),
    names("strait", WATER_TEXT, [9], { "text-size": 13, "text-max-width": 6 }),
    names("district", colors.muted, [11.3, 14.5], {
      "text-font": [fonts.semibold],
      "text-size": 10,
      "text-letter-spacing": 0.1,
    }),
    path("path edges", false, { "line-color": colors.surface, "line-width": 8 }),
    path("paths", false, {}),
    path("dashed paths", true, { "line-dasharray": [0.1, 1.8] }),
  ],
})
