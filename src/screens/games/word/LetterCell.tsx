import type { LetterMark } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Check from "lucide-react-native/icons/check"
import MoveHorizontal from "lucide-react-native/icons/move-horizontal"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors, type Tone } from "theme"
import type { Icon } from "types/icon"

type Variant = LetterMark | "empty" | "typed" | "key"

const VARIANTS: Record<Variant, { className: string; tone: Tone; icon?: Icon }> = {
  empty: { className: "border-2 border-outline bg-surface", tone: "ink" },
  typed: { className: "border-2 border-charcoal bg-surface", tone: "ink" },
  key: { className: "bg-bone", tone: "ink" },
  placed: { className: "bg-success", tone: "surface", icon: Check },
  elsewhere: { className: "bg-amber", tone: "ink", icon: MoveHorizontal },
  absent: { className: "bg-muted", tone: "surface", icon: X },
}

type Props = {
  letter: string | undefined
  variant: Variant
  /** In points. It ignores the system font scale, so that the letter fits its cell. */
  fontSize: number
}

/** A grid tile or keyboard key that fills its parent. A mark has an icon as well as a colour. */
const LetterCell = ({ letter, variant, fontSize }: Props): ReactElement => {
  const { className, tone, icon: MarkIcon } = VARIANTS[variant]
  return (
    <View className={clsx("absolute inset-0 items-center justify-center rounded-bar", className)}>
      <AppText
        weight={700}
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.4 }}
      >
        {letter}
      </AppText>
      {MarkIcon && (
        <View className="absolute right-[3px] top-[3px]">
          <MarkIcon size={Math.max(9, fontSize * 0.42)} strokeWidth={3.5} color={colors[tone]} />
        </View>
      )}
    </View>
  )
}

export default LetterCell
