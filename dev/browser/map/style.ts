import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from "maplibre-gl"
import { colors, fonts } from "theme"
import { apiUrl } from "../address"

const ROUND = { "line-cap": "round", "line-join": "round" } as const

const kindIs = (...kinds: string[]): ExpressionSpecification => [
  "in",
  ["get", "kind"],
  ["literal", kinds],
]

const area = (kind: string, colour: string): LayerSpecification => ({
  id: kind,
  type: "fill",
  source: "town",
  filter: kindIs(kind),
  paint: { "fill-color": colour },
})

const road = (kind: string, colour: string, far: number, near: number): LayerSpecification => ({
  id: `${kind} ${colour}`,
  type: "line",
  source: "town",
  filter: kindIs(kind),
  layout: ROUND,
  paint: {
    "line-color": colour,
    "line-width": ["interpolate", ["exponential", 1.5], ["zoom"], 11, far, 17, near],
  },
})

export const mapStyle = (): StyleSpecification => ({
  version: 8,
  sources: {
    town: { type: "geojson", data: `${apiUrl}/dev/basemap` },
    paths: { type: "geojson", data: { type: "FeatureCollection", features: [] } },
  },
  layers: [
    { id: "land", type: "background", paint: { "background-color": "#F3F1EC" } },
    area("park", "#D3E8C8"),
    area("water", "#B4D9EE"),
    road("street", "#DEDAD2", 0.8, 14),
    road("avenue", "#E6D3A8", 2.6, 24),
    road("street", "#FFFFFF", 0.4, 12),
    road("avenue", "#FFF6DC", 1.6, 21),
    {
      id: "paths",
      type: "line",
      source: "paths",
      filter: ["!", ["get", "dashed"]],
      layout: ROUND,
      paint: { "line-color": ["get", "colour"], "line-width": 5 },
    },
    {
      id: "dashed paths",
      type: "line",
      source: "paths",
      filter: ["get", "dashed"],
      layout: ROUND,
      paint: { "line-color": ["get", "colour"], "line-width": 5, "line-dasharray": [0.1, 1.8] },
    },
    {
      id: "street names",
      type: "symbol",
      source: "town",
      filter: kindIs("avenue", "street"),
      layout: {
        "symbol-placement": "line",
        "text-field": ["get", "name"],
        "text-font": [fonts.medium],
        "text-size": 11,
      },
      paint: { "text-color": colors.muted, "text-halo-color": "#FFFFFF", "text-halo-width": 1.5 },
    },
  ],
})
