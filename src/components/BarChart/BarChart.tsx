import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { View } from "react-native"

type Bar = {
  label: string
  value: number
  /** A few words under the bar. */
  note?: string
  onPress?: () => void
}

const BarRow = ({ bar, longest }: { bar: Bar; longest: number }): ReactElement => {
  const format = useFormat()
  const { label, value, note, onPress } = bar
  const content = (
    <>
      <View className="flex-row items-end justify-between gap-3">
        <AppText variant="secondary" weight={500} className="shrink">
          {label}
        </AppText>
        <AppText variant="secondary" weight={700}>
          {format.number(value)}
        </AppText>
      </View>
      <View className="h-3 rounded-bar bg-fill">
        {value > 0 && (
          <View
            className="h-full min-w-3 rounded-bar bg-accent"
            style={{ width: `${(value / longest) * 100}%` }}
          />
        )}
      </View>
      {note ? (
        <AppText variant="caption" tone="muted">
          {note}
        </AppText>
      ) : null}
    </>
  )
  return onPress ? (
    <Tap onPress={() => onPress()} className="justify-center gap-1">
      {content}
    </Tap>
  ) : (
    <View accessible className="gap-1">
      {content}
    </View>
  )
}

type Props = { label: string; bars: readonly Bar[] }

/** The bars lie on their side, so that long names and large text fit a phone. `label` is spoken. */
const BarChart = ({ label, bars }: Props): ReactElement => {
  const longest = Math.max(...bars.map(({ value }) => value))
  return (
    <View role="list" aria-label={label} className="gap-3.5">
      {bars.map((bar) => (
        <View key={bar.label} role="listitem">
          <BarRow bar={bar} longest={longest} />
        </View>
      ))}
    </View>
  )
}

export default BarChart
