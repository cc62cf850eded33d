import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import Notice from "components/Notice/Notice"
import { useDevice } from "hooks/useServices"
import { useAppDispatch, useAppSelector } from "hooks/useStore"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { streakReminderToggled } from "store/rewards/slice"
import { STREAK_REMINDER_TIME } from "utils/rewards/streakReminder"

const StreakReminderSwitch = (): ReactElement => {
  const { t } = useTranslation()
  const device = useDevice()
  const dispatch = useAppDispatch()
  const isEnabled = useAppSelector((state) => state.rewards.isStreakReminderEnabled)
  const [isPermissionDenied, setPermissionDenied] = useState(false)

  const enableReminder = async (): Promise<void> => {
    const isGranted = (await device.reminders.askPermission()) === "granted"
    setPermissionDenied(!isGranted)
    dispatch(streakReminderToggled(isGranted))
  }

  const handleChange = (checked: boolean): void => {
    if (checked) enableReminder().catch(device.reportCrash)
    else dispatch(streakReminderToggled(false))
  }

  return (
    <View className="-mb-3 border-t border-hairline">
      <ChoiceRow
        role="switch"
        label={t("rewards_reminder")}
        hint={t("rewards_reminder_hint", { time: STREAK_REMINDER_TIME })}
        checked={isEnabled}
        onChange={handleChange}
      />
      {isPermissionDenied && (
        <Notice
          tone="warning"
          text={t("rewards_reminder_denied")}
          action={{ label: t("open_settings"), onPress: () => void device.openSettings() }}
          className="mb-3"
        />
      )}
    </View>
  )
}

export default StreakReminderSwitch
