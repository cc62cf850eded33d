import type { Itinerary, RouteStep } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import Notice from "components/Notice/Notice"
import { useFormat } from "hooks/useFormat"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import MapSheet from "screens/transit/BusMapScreen/components/MapSheet"
import { useItinerarySummary } from "../useItinerarySummary"
import StepRow from "./StepRow"

type Props = {
  itinerary: Itinerary
  selectedStep?: RouteStep
  /** Called with `undefined` when the selected step is pressed again. */
  onSelectStep: (step: RouteStep | undefined) => void
  onClose: () => void
}

const DirectionsSheet = ({
  itinerary,
  selectedStep,
  onSelectStep,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const summary = useItinerarySummary(itinerary)
  const { mode, durationSeconds, steps, estimated } = itinerary

  return (
    <MapSheet
      title={t(`route_duration_${mode}`, { duration: format.duration(durationSeconds) })}
      subtitle={summary}
      actions={<IconButton icon={X} label={t("route_close_directions")} onPress={onClose} />}
    >
      {estimated && (
        <Notice tone="warning" text={t("route_estimated_hint")} className="mx-4 mt-3" />
      )}
      {steps.map((step, index) => (
        <StepRow
          key={index}
          step={step}
          selected={step === selectedStep}
          onPress={() => onSelectStep(step === selectedStep ? undefined : step)}
        />
      ))}
      {mode === "bus" && (
        <AppText variant="caption" tone="muted" className="px-4 pt-3">
          {t("route_timetable_hint")}
        </AppText>
      )}
    </MapSheet>
  )
}

export default DirectionsSheet
