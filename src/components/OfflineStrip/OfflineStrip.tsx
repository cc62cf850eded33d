import AppText from "components/AppText/AppText"
import { useFormat } from "hooks/useFormat"
import { useOnline } from "hooks/useOnline"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { toServerTime } from "services/serverClock"
import { colors } from "theme"

type Props = {
  /** The `fulfilledTimeStamp` of the query on show. */
  updatedAt?: number
}

const OfflineStrip = ({ updatedAt }: Props): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  if (useOnline()) return null

  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-charcoal px-4 py-2"
    >
      <WifiOff size={14} color={colors.surface} />
      <AppText variant="caption" weight={500} tone="surface" className="shrink">
        {updatedAt
          ? t("offline_since", { when: format.moment(toServerTime(updatedAt)) })
          : t("offline")}
      </AppText>
    </View>
  )
}

export default OfflineStrip
