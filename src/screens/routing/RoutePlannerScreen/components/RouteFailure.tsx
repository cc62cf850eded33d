import { formatLatLng } from "@meydan/contracts"
import Button from "components/Button/Button"
import Notice from "components/Notice/Notice"
import { useOnline } from "hooks/useOnline"
import { useOutside } from "hooks/useOutside"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View } from "react-native"
import { failureOf } from "services/failure"
import type { Waypoint } from "../../waypoints"

const buildMapsAppUrl = ({ point, name }: Waypoint): string => {
  const latLng = formatLatLng(point)
  const label = encodeURIComponent(name)
  return Platform.OS === "ios" ? `maps://?ll=${latLng}&q=${label}` : `geo:0,0?q=${latLng}(${label})`
}

type Props = {
  error: unknown
  destination: Waypoint
  onRetry: () => void
  onSearchStart: () => void
}

/** Explains why there is no route, and offers the action that can lead to one. */
const RouteFailure = ({ error, destination, onRetry, onSearchStart }: Props): ReactElement => {
  const { t } = useTranslation()
  const outside = useOutside()
  const isOnline = useOnline()
  if (!isOnline) return <Notice icon={WifiOff} text={t("route_offline")} className="m-4" />

  const { code, message } = failureOf(error)
  const getAction = (): { label: string; onPress: () => void } => {
    if (code === "start_outside_town") {
      return { label: t("route_choose_start"), onPress: onSearchStart }
    }
    if (code === "destination_outside_town") {
      const url = buildMapsAppUrl(destination)
      return { label: t("route_open_maps_app"), onPress: () => outside.open(url) }
    }
    return { label: t("retry"), onPress: onRetry }
  }

  return (
    <View className="gap-3 p-4">
      <Notice tone="warning" title={t("route_failure_title")} text={message} />
      <Button {...getAction()} />
    </View>
  )
}

export default RouteFailure
