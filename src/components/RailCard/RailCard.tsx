import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { LinearGradient } from "expo-linear-gradient"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { shadows } from "theme"

const SHAPES = {
  story: { width: "w-[6.25rem]", height: "min-h-[110px]" },
  wide: { width: "w-[210px]", height: "min-h-[120px]" },
  captioned: { width: "w-[9.375rem]", height: "min-h-[5.625rem]" },
}

/** A story's two-line caption covers more of the picture, so its scrim starts higher. */
const SCRIM_COLORS = {
  story: ["rgba(0, 0, 0, 0)", "rgba(0, 0, 0, 0.1)", "rgba(0, 0, 0, 0.58)", "rgba(0, 0, 0, 0.8)"],
  wide: ["rgba(0, 0, 0, 0)", "rgba(0, 0, 0, 0.1)", "rgba(0, 0, 0, 0.8)"],
} as const

type Props = {
  /** `story` and `wide` carry the title on the picture, `captioned` under it. */
  shape: keyof typeof SHAPES
  title: string
  picture: ReactNode
  /** Shown on the picture's top corner. */
  badge?: ReactNode
  /** Shown under the card. */
  children?: ReactNode
  onPress: () => void
}

const RailCard = ({ shape, title, picture, badge, children, onPress }: Props): ReactElement => (
  <Tap onPress={() => onPress()} className={clsx("gap-1.5", SHAPES[shape].width)}>
    <View style={shadows.card} className="rounded-box">
      <View className={clsx("overflow-hidden rounded-box bg-charcoal", SHAPES[shape].height)}>
        <View className="absolute inset-0">{picture}</View>
        {shape !== "captioned" && (
          <LinearGradient colors={SCRIM_COLORS[shape]} style={StyleSheet.absoluteFill} />
        )}
        <View className="grow items-start p-1.5">{badge}</View>
        {shape !== "captioned" && (
          <AppText
            variant={shape === "wide" ? "row" : "caption"}
            weight={700}
            tone="surface"
            numberOfLines={2}
            className="m-2"
          >
            {title}
          </AppText>
        )}
      </View>
    </View>
    {shape === "captioned" && (
      <AppText variant="secondary" weight={600} numberOfLines={2}>
        {title}
      </AppText>
    )}
    {children}
  </Tap>
)

export default RailCard
