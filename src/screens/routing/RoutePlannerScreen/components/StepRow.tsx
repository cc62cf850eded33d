import type { RouteStep } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import type { TFunction } from "i18next"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Format } from "utils/format"
import StepIcon from "./StepIcon"

const formatStepDetail = (step: RouteStep, t: TFunction, format: Format): string => {
  const duration = format.duration(step.durationSeconds)
  switch (step.kind) {
    case "walk":
      return `${format.distance(step.distanceMetres)} · ${duration}`
    case "ferry":
      return t("route_step_ferry", { duration })
    case "board":
      return t("route_step_board", {
        time: format.clock(step.time),
        count: step.stopCount,
        duration,
      })
    case "alight":
      return format.clock(step.time)
    case "arrive":
      return ""
  }
}

type Props = { step: RouteStep; selected: boolean; onPress: () => void }

const StepRow = ({ step, selected, onPress }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const detail = formatStepDetail(step, t, format)
  return (
    <Tap
      onPress={onPress}
      className={clsx(
        "flex-row items-center gap-3 border-b border-hairline px-4 py-3",
        selected && "bg-accentWash",
      )}
    >
      <StepIcon step={step} selected={selected} />
      <View className="flex-1 gap-0.5">
        <AppText weight={step.kind === "walk" ? 500 : 600}>{step.instruction}</AppText>
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </Tap>
  )
}

export default StepRow
