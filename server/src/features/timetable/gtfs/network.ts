import type { Point } from "@meydan/contracts"
import { addTo } from "../group.ts"
import type { Line, Stop } from "../model.ts"
import type { Archive } from "./archive.ts"
import { isUsableId, numberIn, pointIn } from "./cells.ts"
import { lineColourIn, paletteColour, readableOn } from "./colours.ts"

export const readTimeZone = async ({ forEachRow }: Archive): Promise<string | undefined> => {
  let timeZone = ""
  await forEachRow("agency.txt", [], (row) => {
    timeZone ||= row("agency_timezone")
  })
  return timeZone || undefined
}

export const readStops = async ({ forEachRow, report }: Archive): Promise<Map<string, Stop>> => {
  const stops = new Map<string, Stop>()
  await forEachRow("stops.txt", ["stop_id", "stop_name", "stop_lat", "stop_lon"], (row) => {
    const id = row("stop_id")
    const point = pointIn(row("stop_lat"), row("stop_lon"))
    if (Number(row("location_type")) > 0) return report.skipped("stations and their parts", id)
    if (!isUsableId(id) || !point) return report.skipped("stops with no usable id or position", id)
    if (stops.has(id)) return report.skipped("stops whose id is repeated", id)
    if (!row("stop_name")) report.repaired("stops with a blank stop_name, by using stop_id", id)
    stops.set(id, { id, name: row("stop_name") || id, ...point })
  })
  return stops
}

export const readLines = async ({ forEachRow, report }: Archive): Promise<Map<string, Line>> => {
  const lines = new Map<string, Line>()
  let coloursGiven = 0
  const giveColour = (id: string): string => {
    report.repaired("lines with no usable colour", id)
    return paletteColour(coloursGiven++)
  }
  await forEachRow("routes.txt", ["route_id"], (row) => {
    const id = row("route_id")
    if (!isUsableId(id)) return report.skipped("lines with no usable id", id)
    if (lines.has(id)) return report.skipped("lines whose id is repeated", id)
    const colour = lineColourIn(row("route_color")) ?? giveColour(id)
    lines.set(id, {
      id,
      name: row("route_short_name") || row("route_long_name") || id,
      longName: row("route_long_name"),
      colour,
      textColour: readableOn(colour, row("route_text_color")),
    })
  })
  return lines
}

export const readShapes = async ({
  forEachRow,
  report,
}: Archive): Promise<Map<string, Point[]>> => {
  const shapes = new Map<string, (Point & { sequence: number })[]>()
  const needed = ["shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"]
  await forEachRow("shapes.txt", needed, (row) => {
    const id = row("shape_id")
    const point = pointIn(row("shape_pt_lat"), row("shape_pt_lon"))
    const sequence = numberIn(row("shape_pt_sequence"))
    if (!point || Number.isNaN(sequence)) return report.skipped("unreadable shape points", id)
    addTo(shapes, id, { ...point, sequence })
  })
  for (const [id, points] of shapes) {
    points.sort((a, b) => a.sequence - b.sequence)
    shapes.set(
      id,
      points.filter(
        ({ lat, lng }, at) => lat !== points[at - 1]?.lat || lng !== points[at - 1]?.lng,
      ),
    )
  }
  return shapes
}
