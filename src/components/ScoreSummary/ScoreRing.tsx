import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg, { Circle } from "react-native-svg"
import { colors } from "theme"
import { useCountUp } from "./useCountUp"

const RING = { cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: "none" }
const CIRCUMFERENCE = 2 * Math.PI * RING.r

type Props = { score: number; maxScore: number }

/** A circular progress indicator that animates from 0 to `score`. */
const ScoreRing = ({ score, maxScore }: Props): ReactElement => {
  const { t } = useTranslation()
  const animatedScore = useCountUp(score)
  return (
    <View
      accessible
      role="img"
      aria-label={t("games_score", { score, max: maxScore })}
      className="aspect-square min-h-[8.5rem] items-center justify-center self-center p-6"
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.fill} />
          {animatedScore > 0 && (
            <Circle
              {...RING}
              stroke={score === maxScore ? colors.success : colors.amber}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * animatedScore) / maxScore, CIRCUMFERENCE]}
              transform="rotate(-90 50 50)"
            />
          )}
        </Svg>
      </View>
      <AppText variant="figure">{Math.round(animatedScore)}</AppText>
      <AppText variant="secondary" weight={600} tone="muted" className="-mt-1">
        / {maxScore}
      </AppText>
    </View>
  )
}

export default ScoreRing
