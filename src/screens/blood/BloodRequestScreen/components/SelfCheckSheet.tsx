import { type BloodRequest, REST_DAYS } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import IconTile from "components/IconTile/IconTile"
import Notice from "components/Notice/Notice"
import Sheet from "components/Sheet/Sheet"
import { useFormat } from "hooks/useFormat"
import { useUser } from "hooks/useUser"
import Cake from "lucide-react-native/icons/cake"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Weight from "lucide-react-native/icons/weight"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { matchesUser } from "screens/blood/groups"
import { canOffer } from "screens/blood/offer"
import { useDonorRecordQuery } from "services/api/blood"
import type { Offering } from "../useOffering"

const CONDITIONS = [
  { name: "age", icon: Cake },
  { name: "weight", icon: Weight },
  { name: "rest", icon: CalendarClock },
] as const

type Props = { request: BloodRequest; offering: Offering }

/** The donor checks these alone. No answer is sent or kept. */
const SelfCheckSheet = ({ request, offering }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const user = useUser()
  const restingUntil = useDonorRecordQuery(undefined, { skip: !user || !canOffer(request) })
    .currentData?.nextDonationOn

  return (
    <Sheet
      title={t("blood_check_title")}
      open={offering.checking && canOffer(request)}
      onClose={offering.cancel}
    >
      <View className="gap-3.5 px-4 pt-1">
        {CONDITIONS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3.5">
            <IconTile small icon={icon} />
            <AppText weight={500} className="flex-1">
              {t(`blood_check_${name}`, REST_DAYS)}
            </AppText>
          </View>
        ))}
        {restingUntil ? (
          <Notice
            tone="warning"
            text={t("blood_check_resting", { day: format.day(restingUntil) })}
          />
        ) : null}
        {user?.bloodGroup && !matchesUser(request, user) ? (
          <Notice tone="warning" text={t("blood_check_mismatch")} />
        ) : null}
        <AppText variant="secondary" tone="muted">
          {t("blood_check_hint")}
        </AppText>
        <FailureNotice error={offering.error} />
        <Button
          large
          writes
          label={t("blood_check_confirm")}
          busy={offering.busy}
          onPress={offering.reveal}
        />
      </View>
    </Sheet>
  )
}

export default SelfCheckSheet
