import type { BloodRequest } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Notice from "components/Notice/Notice"
import { useFormat } from "hooks/useFormat"
import { useOutside } from "hooks/useOutside"
import Phone from "lucide-react-native/icons/phone"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import RestCard from "screens/blood/components/RestCard"
import type { Offering } from "../useOffering"
import OutcomeCard from "./OutcomeCard"
import RouteButton from "./RouteButton"

const HALF = "min-w-[45%] max-w-full grow"

type Props = { request: BloodRequest; offering: Offering }

const ContactCard = ({ request, offering }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const outside = useOutside()
  const phone = offering.contactPhone

  return (
    <GroupedCard label={t("blood_expected")}>
      {phone ? (
        <AppText selectable variant="large">
          {format.phone(phone)}
        </AppText>
      ) : null}
      <AppText variant="secondary" tone="muted">
        {t("blood_expected_hint")}
      </AppText>
      <FailureNotice error={offering.error} />
      <View className="flex-row flex-wrap gap-2.5">
        <RouteButton request={request} className={HALF} />
        {phone ? (
          <Button
            icon={Phone}
            label={t("call")}
            onPress={() => outside.call(phone)}
            className={HALF}
          />
        ) : (
          <Button
            writes
            label={t("blood_show_contact")}
            busy={offering.busy}
            onPress={offering.reveal}
            className={HALF}
          />
        )}
      </View>
    </GroupedCard>
  )
}

/** The user's own part in a request, from setting out to resting afterwards. */
const OwnOffer = ({ request, offering }: Props): ReactElement | null => {
  const { t } = useTranslation()
  if (request.myOffer === "donated") {
    return (
      <>
        <Notice tone="success" title={t("blood_thanks")} text={t("blood_unpaid")} />
        <RestCard />
      </>
    )
  }
  if (request.myOffer !== "coming") return null
  return (
    <>
      {request.status === "open" && <ContactCard request={request} offering={offering} />}
      <OutcomeCard request={request} />
    </>
  )
}

export default OwnOffer
