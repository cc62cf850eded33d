import AppText from "components/AppText/AppText"
import ScreenHeader from "components/ScreenHeader/ScreenHeader"
import Tap from "components/Tap/Tap"
import CircleDot from "lucide-react-native/icons/circle-dot"
import MapPin from "lucide-react-native/icons/map-pin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors, shadows } from "theme"
import type { Waypoint, WaypointRole } from "../../waypoints"

const ICONS = {
  start: <CircleDot size={18} color={colors.ink} />,
  destination: <MapPin size={18} color={colors.accent} />,
}

type FieldProps = { role: WaypointRole; waypoint?: Waypoint; onEdit: (role: WaypointRole) => void }

const WaypointField = ({ role, waypoint, onEdit }: FieldProps): ReactElement => {
  const { t } = useTranslation()
  const text = waypoint?.name ?? t(`route_search_${role}`)
  return (
    <Tap
      aria-label={waypoint ? t(`route_field_${role}`, { name: text }) : text}
      onPress={() => onEdit(role)}
      className="flex-row items-center gap-2.5 px-3.5"
    >
      {ICONS[role]}
      <AppText
        weight={waypoint ? 600 : 400}
        tone={waypoint ? "ink" : "muted"}
        numberOfLines={1}
        className="flex-1"
      >
        {text}
      </AppText>
    </Tap>
  )
}

type Props = { start?: Waypoint; destination?: Waypoint; onEdit: (role: WaypointRole) => void }

const WaypointHeader = ({ start, destination, onEdit }: Props): ReactElement => (
  <ScreenHeader
    centre={
      <View style={shadows.pill} className="my-0.5 rounded-card border border-outline bg-surface">
        <WaypointField role="start" waypoint={start} onEdit={onEdit} />
        <View className="ml-10 h-px bg-hairline" />
        <WaypointField role="destination" waypoint={destination} onEdit={onEdit} />
      </View>
    }
  />
)

export default WaypointHeader
