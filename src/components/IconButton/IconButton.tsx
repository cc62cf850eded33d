import clsx from "clsx"
import Tap from "components/Tap/Tap"
import type { ReactElement } from "react"
import { Text, View } from "react-native"
import { colors, shadows, type Tone } from "theme"
import type { Icon } from "types/icon"

type Props = {
  icon: Icon
  label: string
  onPress: () => void
  tone?: Tone
  /** A white disc with a shadow, for use over a map or a photo. */
  floating?: boolean
  filled?: boolean
  count?: number
  disabled?: boolean
}

const IconButton = ({
  icon: Glyph,
  label,
  onPress,
  tone = "ink",
  floating = false,
  filled = false,
  count = 0,
  disabled = false,
}: Props): ReactElement => (
  <Tap
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={floating ? shadows.pill : undefined}
    className={clsx(
      "h-11 w-11 items-center justify-center rounded-full",
      floating && "bg-surface",
      disabled && "opacity-30",
    )}
  >
    <Glyph size={floating ? 20 : 24} color={colors[tone]} fill={filled ? colors[tone] : "none"} />
    {count > 0 && (
      <View className="absolute right-0 top-0.5 min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1">
        {/* A scaled badge would cover the icon. */}
        <Text
          allowFontScaling={false}
          className="font-bold text-[12px] leading-[16px] text-surface"
        >
          {count > 9 ? "9+" : count}
        </Text>
      </View>
    )}
  </Tap>
)

export default IconButton
