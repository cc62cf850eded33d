import type * as MapLibre from "maplibre-gl"

declare global {
  /** Loaded by dev/public/index.html. */
  const maplibregl: typeof MapLibre
}
