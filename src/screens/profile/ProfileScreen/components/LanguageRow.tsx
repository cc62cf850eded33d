import { languageSchema } from "@meydan/contracts"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import MenuRow from "components/MenuRow/MenuRow"
import Sheet from "components/Sheet/Sheet"
import { useLanguage } from "hooks/useLanguage"
import { useAppDispatch } from "hooks/useStore"
import Languages from "lucide-react-native/icons/languages"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { languageChosen } from "store/settings/slice"

const LanguageRow = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const current = useLanguage()
  const [open, setOpen] = useState(false)

  return (
    <>
      <MenuRow
        icon={Languages}
        label={t("profile_language")}
        value={t("language_name")}
        onPress={() => setOpen(true)}
      />
      <Sheet title={t("language_prompt")} open={open} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t("profile_language")} className="px-4">
          {languageSchema.options.map((language) => (
            <ChoiceRow
              key={language}
              role="radio"
              label={t("language_name", { lng: language })}
              checked={language === current}
              onChange={() => {
                dispatch(languageChosen(language))
                setOpen(false)
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  )
}

export default LanguageRow
