import Button from "components/Button/Button"
import Notice from "components/Notice/Notice"
import { useLocate } from "hooks/useLocate"
import { useAppSelector } from "hooks/useStore"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import Search from "lucide-react-native/icons/search"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import MapSheet from "screens/transit/BusMapScreen/components/MapSheet"

/** Shown while the route should start at the user's position, but the position is unknown. */
const StartSheet = ({ onSearch }: { onSearch: () => void }): ReactElement => {
  const { t } = useTranslation()
  const permission = useAppSelector((state) => state.position.permission)
  const { locate, locating, dialog } = useLocate()
  const isLocating = locating || permission === null

  return (
    <MapSheet title={t("route_start_title")}>
      <View className="gap-3 p-4">
        {permission !== null && (
          <Notice
            icon={MapPinOff}
            text={t(permission === "granted" ? "position_not_found" : "route_location_denied")}
          />
        )}
        <Button
          icon={LocateFixed}
          label={t(isLocating ? "route_locating" : "route_use_position")}
          busy={isLocating}
          onPress={() => void locate()}
        />
        <Button kind="secondary" icon={Search} label={t("route_choose_start")} onPress={onSearch} />
      </View>
      {dialog}
    </MapSheet>
  )
}

export default StartSheet
