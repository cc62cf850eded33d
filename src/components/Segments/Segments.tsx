import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import type { ReactElement } from "react"
import { View } from "react-native"
import type { Choice } from "types/choice"

/** A switch between two or three views of the same thing. */
const Segments = <Value,>({ label, options, value, onChange }: Choice<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} className="flex-row rounded-[22px] bg-fill">
    {options.map((option) => {
      const selected = option.value === value
      return (
        <Tap
          key={String(option.value)}
          role="radio"
          aria-checked={selected}
          onPress={() => onChange(option.value)}
          className="flex-1 p-1"
        >
          <View
            className={clsx(
              "grow items-center justify-center rounded-[18px] px-0.5 py-1",
              selected ? "bg-charcoal" : "bg-fill",
            )}
          >
            <AppText
              variant="caption"
              weight={600}
              tone={selected ? "surface" : "ink"}
              className="text-center"
            >
              {option.label}
            </AppText>
          </View>
        </Tap>
      )
    })}
  </View>
)

export default Segments
