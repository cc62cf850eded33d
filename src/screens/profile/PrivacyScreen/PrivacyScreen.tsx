import AppText from "components/AppText/AppText"
import DetailSection from "components/DetailSection/DetailSection"
import Screen from "components/Screen/Screen"
import { useTown } from "hooks/useTown"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const TOPICS = [
  "account",
  "position",
  "blood",
  "requests",
  "points",
  "assistant",
  "others",
  "rights",
] as const

const PrivacyScreen = (): ReactElement => {
  const { t } = useTranslation()
  const town = useTown()
  return (
    <Screen layout="form" title={t("privacy_title")}>
      <AppText>{t("privacy_intro", { town: town.name })}</AppText>
      {TOPICS.map((topic) => (
        <DetailSection key={topic} title={t(`privacy_${topic}_title`)}>
          <AppText variant="secondary">{t(`privacy_${topic}`)}</AppText>
        </DetailSection>
      ))}
      {town.privacyContact ? (
        <DetailSection title={t("privacy_contact_title")}>
          <AppText selectable variant="secondary">
            {town.privacyContact}
          </AppText>
        </DetailSection>
      ) : null}
    </Screen>
  )
}

export default PrivacyScreen
