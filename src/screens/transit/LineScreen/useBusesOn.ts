import type { LineDetail, LineDirection } from "@meydan/contracts"
import { useGlide } from "../hooks/useGlide"
import { type Bus, useVehicles } from "../hooks/useVehicles"

/** One direction of a line. */
export type LineWay = { line: LineDetail; way: LineDirection }

export const useBusesOn = ({ line, way }: LineWay): { buses: Bus[]; glide: number } => {
  const { buses, answeredAt } = useVehicles()
  return {
    buses: buses.filter(
      ({ lineId, direction }) => lineId === line.id && direction === way.direction,
    ),
    glide: useGlide(answeredAt),
  }
}
