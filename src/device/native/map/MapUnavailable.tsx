import AppText from "components/AppText/AppText"
import type { MapProps } from "device/map"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"

/** Replaces the map in an Android build that has no `ANDROID_MAPS_KEY`. */
const MapUnavailable = ({ padding }: MapProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <View
      className="flex-1 items-center justify-center gap-2 bg-fill px-6"
      style={{ paddingTop: padding?.top, paddingBottom: padding?.bottom }}
    >
      <MapPinOff size={28} strokeWidth={1.6} color={colors.muted} />
      <AppText variant="secondary" tone="muted" className="text-center">
        {t("map_unavailable")}
      </AppText>
    </View>
  )
}

export default MapUnavailable
