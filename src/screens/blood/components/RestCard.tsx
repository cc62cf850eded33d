import AppText from "components/AppText/AppText"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import FailureNotice from "components/FailureNotice/FailureNotice"
import GroupedCard from "components/GroupedCard/GroupedCard"
import IconTile from "components/IconTile/IconTile"
import { useFormat } from "hooks/useFormat"
import { useOnline } from "hooks/useOnline"
import { useUser } from "hooks/useUser"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useDonorRecordQuery, usePauseBloodAlertsMutation } from "services/api/blood"

/** After a donation: the next day on which the user may give, and a pause of alerts until then. */
const RestCard = (): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const user = useUser()
  const online = useOnline()
  const { currentData: record } = useDonorRecordQuery()
  const [pause, { error }] = usePauseBloodAlertsMutation()
  if (!record?.nextDonationOn) return null

  return (
    <GroupedCard label={t("blood_next_donation")}>
      <View className="flex-row items-center gap-3.5">
        <IconTile small icon={CalendarCheck} />
        <AppText variant="tab" className="shrink">
          {format.day(record.nextDonationOn)}
        </AppText>
      </View>
      {user?.bloodAlerts && (
        <ChoiceRow
          role="switch"
          label={t("blood_pause")}
          hint={t("blood_pause_hint")}
          checked={record.alertsPausedUntil !== null}
          disabled={!online}
          onChange={(paused) => void pause(paused)}
        />
      )}
      <FailureNotice error={error} />
    </GroupedCard>
  )
}

export default RestCard
