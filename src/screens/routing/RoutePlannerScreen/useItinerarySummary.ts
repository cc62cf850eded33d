import type { Itinerary } from "@meydan/contracts"
import { useFormat } from "hooks/useFormat"
import { useTranslation } from "react-i18next"

/** One line: a walk's distance or a bus journey's departure, then the arrival. */
export const useItinerarySummary = (itinerary: Itinerary): string => {
  const { t } = useTranslation()
  const format = useFormat()
  const arrival = format.clock(itinerary.arrivesAt)
  return itinerary.mode === "bus"
    ? t("route_summary_bus", { departure: format.clock(itinerary.departsAt), arrival })
    : t("route_summary_walk", { distance: format.distance(itinerary.distanceMetres), arrival })
}
