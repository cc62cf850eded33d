import type { Game } from "@meydan/contracts"
import NumberedSteps from "components/NumberedSteps/NumberedSteps"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import MarkLegend from "screens/games/word/MarkLegend"

const STEP_NUMBERS = [1, 2, 3] as const

const HowToPlay = ({ game }: { game: Game }): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className="gap-3">
      <NumberedSteps steps={STEP_NUMBERS.map((step) => t(`games_${game}_step_${step}`))} />
      {game === "word" && <MarkLegend />}
    </View>
  )
}

export default HowToPlay
