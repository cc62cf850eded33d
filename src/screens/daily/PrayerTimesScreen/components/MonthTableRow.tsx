import clsx from "clsx"
import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { View } from "react-native"

const VARIANTS = {
  header: { background: "bg-fill", weight: 500, tone: "ink" },
  day: { background: "bg-surface", weight: 400, tone: "ink" },
  today: { background: "bg-accentWash", weight: 600, tone: "accent" },
} as const

type Props = {
  variant: keyof typeof VARIANTS
  label: string
  weekday?: string
  cells: string[]
  /** Screen readers on phones have no table semantics, so this names each cell's column. */
  spokenLabel?: string
}

const MonthTableRow = ({ variant, label, weekday, cells, spokenLabel }: Props): ReactElement => {
  const { background, weight, tone } = VARIANTS[variant]
  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenLabel}
      className={clsx("min-h-10 flex-row items-center border-b border-hairline p-1", background)}
    >
      <View className="min-w-[2.5rem] flex-1 items-center">
        <AppText variant="caption" weight={600} tone={tone}>
          {label}
        </AppText>
        {weekday !== undefined && (
          <AppText variant="caption" tone={variant === "today" ? "accent" : "muted"}>
            {weekday}
          </AppText>
        )}
      </View>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant="caption"
          weight={weight}
          tone={tone}
          className="min-w-[2.75rem] flex-1 text-center"
        >
          {cell}
        </AppText>
      ))}
    </View>
  )
}

export default MonthTableRow
