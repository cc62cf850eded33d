import type { Itinerary, Point, RouteStep } from "@meydan/contracts"
import LineBadge from "components/LineBadge/LineBadge"
import type { MapMarker, MapPath } from "device/map"
import { View } from "react-native"
import { colors } from "theme"
import { pointsOfShape } from "utils/transit/geography"
import StepIcon from "./components/StepIcon"

/** Rides are solid in their line's colour. Estimates, ferries and walks to a bus are dotted. */
export const buildRoutePaths = ({ mode, steps }: Itinerary): MapPath[] =>
  steps
    .map((step, index): MapPath => {
      const path = { id: `step ${index}`, points: pointsOfShape(step.polyline) }
      if (step.kind === "board") return { ...path, colour: step.line.colour }
      if (mode === "bus") return { ...path, colour: colors.charcoal, dashed: true }
      return { ...path, colour: colors.accent, dashed: step.kind !== "walk" || step.estimated }
    })
    .filter(({ points }) => points.length > 1)

export const buildRingMarker = (id: string, point: Point, label: string): MapMarker => ({
  id,
  point,
  label,
  look: "ring",
  view: <View className="h-4 w-4 rounded-full border-4 border-ink bg-surface" />,
})

/** Marks each boarding with its line, each alighting with a ring, and the selected step. */
export const buildStepMarkers = (steps: RouteStep[], selectedStep?: RouteStep): MapMarker[] =>
  steps.flatMap((step, index): MapMarker[] => {
    const [point] = pointsOfShape(step.polyline)
    if (!point || step.kind === "arrive") return []
    const marker = buildRingMarker(`step ${index}`, point, step.instruction)
    if (step.kind === "alight") return [marker]
    if (step.kind === "board") {
      const view = <LineBadge size="small" line={step.line} />
      return [{ ...marker, view, look: `line ${step.lineId}`, layer: 1 }]
    }
    if (step !== selectedStep) return []
    return [
      { ...marker, view: <StepIcon selected step={step} />, look: step.instruction, layer: 3 },
    ]
  })
