import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { shadows } from "theme"
import type { WaypointRole } from "../../waypoints"

type Props = { role: WaypointRole; onCancel: () => void }

/** Replaces the sheet while the user chooses a point, so that the whole map can be tapped. */
const PickBanner = ({ role, onCancel }: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <View
      style={shadows.card}
      className="absolute inset-x-4 bottom-4 gap-3 rounded-raised bg-surface p-4"
    >
      <AppText role="heading" variant="header" className="text-center">
        {t(role === "start" ? "route_pick_start" : "route_pick_destination")}
      </AppText>
      <Button kind="secondary" label={t("cancel")} onPress={onCancel} />
    </View>
  )
}

export default PickBanner
