import type { Point } from "@meydan/contracts"
import type { ReactElement, Ref } from "react"

/** `zoom` is as on web maps with 256-point tiles: 13 shows a town, 16 a few streets. */
export type MapFocus = { centre: Point; zoom?: number } | { points: Point[] }

export type MapViewport = { centre: Point; zoom: number; southWest: Point; northEast: Point }

export type MapMarker = {
  id: string
  point: Point
  /** What a screen reader says. */
  label: string
  view: ReactElement
  /** Names everything that `view` shows. A phone redraws the marker only when this changes. */
  look: string
  anchor?: "centre" | "bottom"
  /** Higher layers are drawn on top. */
  layer?: number
  /** Milliseconds to slide to a new point in. */
  glide?: number
  onPress?: () => void
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void
}

export type MapPath = { id: string; points: Point[]; colour: string; dashed?: boolean }

export type MapHandle = { show: (focus: MapFocus) => void }

/** The map fills its parent. */
export type MapProps = {
  ref?: Ref<MapHandle>
  label: string
  initialFocus: MapFocus
  markers?: MapMarker[]
  paths?: MapPath[]
  /** Points of the map's edges that other views cover. */
  padding?: { top: number; bottom: number }
  /** A still map ignores gestures. */
  still?: boolean
  onPress?: (point: Point) => void
  /** The user began to drag the map. */
  onPan?: () => void
  /** Called once the map is ready, and whenever it comes to rest. */
  onViewportChange?: (viewport: MapViewport) => void
}
