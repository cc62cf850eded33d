import AppText from "components/AppText/AppText"
import type { LineLook } from "components/LineBadge/LineBadge"
import Tap from "components/Tap/Tap"
import BusFront from "lucide-react-native/icons/bus-front"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { STALE_LOOK } from "./lineLooks"

type Props = {
  line: LineLook
  isStale: boolean
  /** The bus has not left its first stop. */
  isAtOrigin?: boolean
  /** Makes the row a button that follows the bus on the map. */
  onFollow?: () => void
}

/** A bus between two `LadderRow`s. */
const LadderBusRow = ({ line, isStale, isAtOrigin = false, onFollow }: Props): ReactElement => {
  const { t } = useTranslation()
  const { colour, textColour } = isStale ? STALE_LOOK : line
  const connectorStyle = isAtOrigin ? undefined : { backgroundColor: line.colour }
  const positionKey = isAtOrigin ? "bus_waiting" : "bus_here"

  const content = (
    <View className="grow flex-row items-center gap-3 px-4">
      <View className="w-7 items-center self-stretch">
        <View className="w-1.5 flex-1" style={connectorStyle} />
        <View
          className="h-7 w-7 items-center justify-center rounded-full"
          style={{ backgroundColor: colour }}
        >
          <BusFront size={16} color={textColour} />
        </View>
        <View className="w-1.5 flex-1" style={connectorStyle} />
      </View>
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <AppText
          variant="caption"
          weight={600}
          tone={isStale ? "muted" : "success"}
          className="shrink"
        >
          {t(isStale ? "bus_stale" : positionKey)}
        </AppText>
        {onFollow && (
          <AppText variant="caption" weight={600} tone="accent">
            {t("bus_follow_short")}
          </AppText>
        )}
      </View>
    </View>
  )
  return onFollow ? <Tap onPress={onFollow}>{content}</Tap> : content
}

export default LadderBusRow
