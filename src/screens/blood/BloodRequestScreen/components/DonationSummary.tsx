import Notice from "components/Notice/Notice"
import HeartHandshake from "lucide-react-native/icons/heart-handshake"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import RestCard from "screens/blood/components/RestCard"

const DonationSummary = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <>
      <Notice
        tone="success"
        icon={HeartHandshake}
        title={t("blood_thanks")}
        text={t("blood_thanks_hint")}
      />
      <RestCard />
    </>
  )
}

export default DonationSummary
