import "maplibre-gl/dist/maplibre-gl.css"
import type { Point } from "@meydan/contracts"
import type { MapFocus, MapPath, MapProps, MapViewport } from "device/map"
import type { FeatureCollection } from "geojson"
import type { GeoJSONSource, Map as MapLibre } from "maplibre-gl"
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react"
import BrowserMarker from "./BrowserMarker"
import { mapStyle } from "./style"

maplibregl.setWorkerUrl("/maplibre-gl-worker.mjs")

/** MapLibre's tiles are 512 points wide, so its zoom is one less than the app's. */
const ZOOM_SHIFT = 1
const MARGIN = 32

const plain = ({ lat, lng }: Point): Point => ({ lat, lng })

const viewportOf = (map: MapLibre): MapViewport => ({
  centre: plain(map.getCenter()),
  zoom: map.getZoom() + ZOOM_SHIFT,
  southWest: plain(map.getBounds().getSouthWest()),
  northEast: plain(map.getBounds().getNorthEast()),
})

const showFocus = (map: MapLibre, focus: MapFocus, duration: number): void => {
  if ("centre" in focus) {
    const zoom = focus.zoom === undefined ? map.getZoom() : focus.zoom - ZOOM_SHIFT
    map.easeTo({ center: focus.centre, zoom, duration })
  } else if (focus.points.length > 0) {
    const bounds = focus.points.reduce(
      (box, point) => box.extend(point),
      new maplibregl.LngLatBounds(),
    )
    map.fitBounds(bounds, { padding: MARGIN, maxZoom: 16, duration })
  }
}

const asLines = (paths: MapPath[]): FeatureCollection => ({
  type: "FeatureCollection",
  features: paths.map(({ points, colour, dashed = false }) => ({
    type: "Feature",
    properties: { colour, dashed },
    geometry: { type: "LineString", coordinates: points.map(({ lat, lng }) => [lng, lat]) },
  })),
})

/** Stands in for the phone's map. It draws the town's own streets, with no tile service. */
const BrowserMap = ({ ref, ...props }: MapProps): ReactElement => {
  const { label, markers, paths, padding: { top = 0, bottom = 0 } = {} } = props
  const container = useRef<HTMLDivElement>(null)
  const [map, setMap] = useState<MapLibre>()
  const [drawn, setDrawn] = useState(false)

  const pressed = useEffectEvent((point: Point) => props.onPress?.(plain(point)))
  const handlePan = useEffectEvent(() => props.onPan?.())
  const reportViewport = useEffectEvent((at: MapLibre) => props.onViewportChange?.(viewportOf(at)))

  const createMap = useEffectEvent((element: HTMLElement): MapLibre => {
    const created = new maplibregl.Map({
      container: element,
      style: mapStyle(),
      interactive: !props.still,
      attributionControl: false,
      dragRotate: false,
      fadeDuration: 0,
      locale: { "Map.Title": label },
    })
    created.setPadding({ top, bottom, left: 0, right: 0 })
    showFocus(created, props.initialFocus, 0)
    created.on("click", ({ lngLat, originalEvent }) => {
      if (originalEvent.target === created.getCanvas()) pressed(lngLat)
    })
    created.on("dragstart", () => handlePan())
    created.on("moveend", () => reportViewport(created))
    created.on("load", () => setDrawn(true))
    // Offline, the basemap request fails and "load" may never fire.
    created.on("error", () => setDrawn(true))
    reportViewport(created)
    setMap(created)
    return created
  })

  useEffect(() => {
    const created = container.current && createMap(container.current)
    return () => created?.remove()
  }, [])

  useEffect(() => {
    if (!map) return
    const applyPadding = (): void => void map.setPadding({ top, bottom, left: 0, right: 0 })
    // Setting the padding would stop a move that is under way.
    if (!map.isMoving()) return applyPadding()
    void map.once("moveend", applyPadding)
    return () => void map.off("moveend", applyPadding)
  }, [map, top, bottom])

  useEffect(() => {
    if (drawn) void map?.getSource<GeoJSONSource>("paths")?.setData(asLines(paths ?? []))
  }, [map, drawn, paths])

  useImperativeHandle(ref, () => ({ show: (focus) => map && showFocus(map, focus, 400) }), [map])

  return (
    <div className="browser-map" aria-busy={!drawn}>
      <div ref={container} />
      {map && markers?.map((marker) => <BrowserMarker key={marker.id} map={map} {...marker} />)}
    </div>
  )
}

export default BrowserMap
