import { type Language, languageSchema } from "@meydan/contracts"
import SquareDrawing from "assets/images/onboarding-square.svg"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Screen from "components/Screen/Screen"
import Wordmark from "components/Wordmark/Wordmark"
import { useTown } from "hooks/useTown"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const LanguageStep = ({ onChoose }: { onChoose: (language: Language) => void }): ReactElement => {
  const { t } = useTranslation()
  const town = useTown()
  return (
    <Screen layout="form" header={false}>
      <View className="grow items-center justify-center gap-2 pt-4">
        <Wordmark height={44} />
        <AppText weight={500} tone="muted">
          {town.name}
        </AppText>
        <View aria-hidden className="my-4 aspect-[4/3] w-full max-w-[360px]">
          <SquareDrawing width="100%" height="100%" />
        </View>
        <AppText role="heading" variant="section" className="text-center">
          {t("language_prompt", { lng: "tr" })}
        </AppText>
        <AppText tone="muted" className="text-center">
          {t("language_prompt", { lng: "en" })}
        </AppText>
      </View>
      <View className="gap-3">
        {languageSchema.options.map((language) => (
          <Button
            key={language}
            large
            kind={language === "tr" ? "primary" : "secondary"}
            label={t("language_name", { lng: language })}
            onPress={() => onChoose(language)}
          />
        ))}
      </View>
    </Screen>
  )
}

export default LanguageStep
