import AppText from "components/AppText/AppText"
import PopIn from "components/PopIn/PopIn"
import StatusPill from "components/StatusPill/StatusPill"
import type { TextKey } from "locales/i18n"
import Sparkles from "lucide-react-native/icons/sparkles"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ScoreRing from "./ScoreRing"

const getHeadlineKey = (scoreRatio: number): TextKey => {
  if (scoreRatio === 1) return "games_headline_perfect"
  if (scoreRatio >= 0.7) return "games_headline_high"
  return scoreRatio > 0 ? "games_headline_low" : "games_headline_zero"
}

type Props = { score: number; maxScore: number; pointsEarned: number }

/** The header of a game or quiz result. */
const ScoreSummary = ({ score, maxScore, pointsEarned }: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className="items-center gap-2.5 pt-2">
      <ScoreRing score={score} maxScore={maxScore} />
      <AppText role="heading" variant="large" className="text-center">
        {t(getHeadlineKey(score / maxScore))}
      </AppText>
      {pointsEarned > 0 && (
        <View className="max-w-full">
          <PopIn staggerIndex={6}>
            <StatusPill
              tone="success"
              icon={Sparkles}
              label={t("games_earned", { count: pointsEarned })}
            />
          </PopIn>
        </View>
      )}
    </View>
  )
}

export default ScoreSummary
