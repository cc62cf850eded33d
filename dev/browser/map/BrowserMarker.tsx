import type { MapMarker } from "device/map"
import type { Map as MapLibre } from "maplibre-gl"
import { memo, type ReactElement, useEffect, useState } from "react"
import { createPortal } from "react-dom"

/** As on a phone, a marker's picture is drawn again only when its `look` changes. */
const Picture = memo(
  ({ view }: Pick<MapMarker, "view" | "look">) => view,
  (before, after) => before.look === after.look,
)

const BrowserMarker = ({ map, ...props }: MapMarker & { map: MapLibre }): ReactElement => {
  const view = <Picture view={props.view} look={props.look} />
  const { point, label, layer = 0, glide = 0, onPress, onDragEnd } = props
  const { lat, lng } = point
  const [marker] = useState(() =>
    new maplibregl.Marker({
      element: document.createElement("div"),
      anchor: props.anchor === "bottom" ? "bottom" : "center",
      subpixelPositioning: true,
    }).setLngLat(point),
  )

  useEffect(() => {
    marker.addTo(map)
    // MapLibre calls every marker a button named "Map marker".
    for (const name of ["role", "aria-label"]) marker.getElement().removeAttribute(name)
    return () => void marker.remove()
  }, [marker, map])

  useEffect(() => marker.getElement().style.setProperty("z-index", String(layer)), [marker, layer])

  useEffect(() => {
    marker.setDraggable(onDragEnd !== undefined)
    const dragging = marker.on("dragend", () => onDragEnd?.({ ...marker.getLngLat() }))
    return () => dragging.unsubscribe()
  }, [marker, onDragEnd])

  useEffect(() => {
    const from = marker.getLngLat()
    if (from.lat === lat && from.lng === lng) return
    const start = performance.now()
    let frame = 0
    const move = (): void => {
      const done = glide > 0 ? Math.min(1, (performance.now() - start) / glide) : 1
      marker.setLngLat([from.lng + (lng - from.lng) * done, from.lat + (lat - from.lat) * done])
      if (done < 1) frame = requestAnimationFrame(move)
    }
    move()
    return () => cancelAnimationFrame(frame)
  }, [marker, lat, lng, glide])

  return createPortal(
    onPress ? (
      <button aria-label={label} onClick={onPress}>
        {view}
      </button>
    ) : (
      <div role="img" aria-label={label}>
        {view}
      </div>
    ),
    marker.getElement(),
  )
}

export default memo(BrowserMarker)
