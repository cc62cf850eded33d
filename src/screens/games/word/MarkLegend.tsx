import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import LetterCell from "./LetterCell"

const EXAMPLES = [
  { letter: "S", mark: "placed" },
  { letter: "A", mark: "elsewhere" },
  { letter: "L", mark: "absent" },
] as const

const MarkLegend = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap gap-2 rounded-box bg-fill p-3">
      {EXAMPLES.map(({ letter, mark }) => (
        <View key={mark} className="min-w-[4.5rem] flex-1 items-center gap-1.5">
          <View aria-hidden className="h-10 w-10">
            <LetterCell letter={letter} variant={mark} fontSize={20} />
          </View>
          <AppText variant="caption" weight={500} className="text-center">
            {t(`games_mark_${mark}`)}
          </AppText>
        </View>
      ))}
    </View>
  )
}

export default MarkLegend
