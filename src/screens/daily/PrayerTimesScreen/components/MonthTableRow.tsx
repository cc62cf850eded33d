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
  cells: string[]
  /** Screen readers on phones have no table semantics, so this names each cell's column. */
  spokenLabel?: string
}

const MonthTableRow = ({ variant, label, cells, spokenLabel }: Props): ReactElement => {
  const { background, weight, tone } = VARIANTS[variant]
  return (
    <View
      accessible
      role="listitem"
      aria-label={spokenLabel}
      className={clsx("flex-row border-b border-hairline py-2.5", background)}
    >
      <AppText
        variant="caption"
        weight={600}
        tone={tone}
        className="min-w-[3.5rem] flex-[1.25] pl-2"
      >
        {label}
      </AppText>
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
