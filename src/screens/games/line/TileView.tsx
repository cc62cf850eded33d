import type { LineTile } from "@meydan/contracts"
import HousesDrawing from "assets/images/tile-houses.svg"
import ParkDrawing from "assets/images/tile-park.svg"
import clsx from "clsx"
import Check from "lucide-react-native/icons/check"
import Flag from "lucide-react-native/icons/flag"
import UserRound from "lucide-react-native/icons/user-round"
import Warehouse from "lucide-react-native/icons/warehouse"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import Svg, { Path } from "react-native-svg"
import { colors } from "theme"
import type { Icon } from "types/icon"

const ROTATION_TIMING = { duration: 160 }

/** SVG paths at rotation 0, in a 60 by 60 view box. */
const ROAD_PATHS = {
  start: "M30 0V30",
  end: "M30 0V30",
  straight: "M30 0V60",
  bend: "M30 0V14Q30 30 46 30H60",
}

const SCENERY = { park: ParkDrawing, houses: HousesDrawing }

type Props = LineTile & {
  /** Whether the tile is reachable from the start tile. */
  isConnected: boolean
}

/** A connected road is red with a solid centre line, so its state does not depend on colour alone. */
const Road = ({
  path,
  turn,
  isConnected,
}: {
  path: string
  turn: number
  isConnected: boolean
}): ReactElement => {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${turn * 90}deg`, ROTATION_TIMING) }],
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width="100%" height="100%" viewBox="0 0 60 60" fill="none">
        <Path d={path} stroke={isConnected ? colors.accent : colors.muted} strokeWidth={17} />
        <Path
          d={path}
          stroke={colors.surface}
          strokeWidth={isConnected ? 3.5 : 1.5}
          strokeDasharray={isConnected ? undefined : "5 5"}
        />
      </Svg>
    </Animated.View>
  )
}

const getTileIcon = ({ kind, stop, isConnected }: Props): Icon | undefined => {
  if (kind === "start") return Warehouse
  if (kind === "end") return Flag
  if (stop) return isConnected ? Check : UserRound
}

const TileView = (tile: Props): ReactElement => {
  const { kind, turn, stop, isConnected } = tile
  if (kind === "park" || kind === "houses") {
    const Drawing = SCENERY[kind]
    return (
      <View className="m-px flex-1 rounded-bar bg-meadow">
        <Drawing width="100%" height="100%" />
      </View>
    )
  }
  const TileIcon = getTileIcon(tile)
  return (
    <View className="m-px flex-1 items-center justify-center overflow-hidden rounded-bar bg-sand">
      <Road path={ROAD_PATHS[kind]} turn={turn} isConnected={isConnected} />
      {TileIcon && (
        <View
          className={clsx(
            "h-[26px] w-[26px] items-center justify-center rounded-full border-2 border-navy",
            stop && !isConnected ? "bg-amber" : "bg-surface",
          )}
        >
          <TileIcon size={14} strokeWidth={2.8} color={colors.ink} />
        </View>
      )}
    </View>
  )
}

export default memo(TileView)
