import clsx from "clsx"
import type { ReactElement } from "react"
import { View } from "react-native"

type Props = { label: string; value: number; max: number; thin?: boolean }

/** `label` is only spoken: show the figures in words beside the bar. */
const ProgressBar = ({ label, value, max, thin = false }: Props): ReactElement => {
  const percent = max > 0 ? Math.round(Math.min(1, value / max) * 100) : 0
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx("w-full overflow-hidden rounded-full bg-hairline", thin ? "h-[3px]" : "h-2")}
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  )
}

export default ProgressBar
