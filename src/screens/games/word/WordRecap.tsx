import type { WordBoard } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import PopIn from "components/PopIn/PopIn"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { toLocaleUpperCase } from "utils/format"
import WordRow from "./WordRow"

const WordRecap = ({
  board: { answer, guesses, language },
}: {
  board: WordBoard
}): ReactElement => {
  const { t } = useTranslation()
  return (
    <GroupedCard>
      <AppText variant="header" className="text-center">
        {t("games_word_answer", { word: toLocaleUpperCase(language, answer ?? "") })}
      </AppText>
      <View className="gap-1.5">
        {guesses.map((guess, index) => (
          <PopIn key={guess.word} staggerIndex={index}>
            <WordRow {...guess} language={language} tileSize={38} />
          </PopIn>
        ))}
      </View>
    </GroupedCard>
  )
}

export default WordRecap
