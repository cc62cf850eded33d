import type { BloodRequest } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import RouteButton from "./RouteButton"

type Props = { request: BloodRequest; phone: string | undefined }

const ContactCard = ({ request, phone }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <GroupedCard label={t("blood_expected")}>
      {phone ? (
        <AppText selectable variant="large">
          {format.phone(phone)}
        </AppText>
      ) : null}
      <AppText variant="secondary">{t("blood_expected_hint")}</AppText>
      <RouteButton request={request} />
    </GroupedCard>
  )
}

export default ContactCard
