import AppText from "components/AppText/AppText"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { View } from "react-native"

type Props = { label: string; value: string | number }

const MetricRow = ({ label, value }: Props): ReactElement => {
  const format = useFormat()
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <AppText variant="secondary" tone="muted" className="shrink">
        {label}
      </AppText>
      <AppText variant="secondary" weight={600} className="shrink">
        {typeof value === "number" ? format.number(value) : value}
      </AppText>
    </View>
  )
}

export default MetricRow
