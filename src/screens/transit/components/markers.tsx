import type { Point } from "@meydan/contracts"
import clsx from "clsx"
import type { LineLook } from "components/LineBadge/LineBadge"
import type { MapMarker } from "device/map"
import type { TFunction } from "i18next"
import BusFront from "lucide-react-native/icons/bus-front"
import Hourglass from "lucide-react-native/icons/hourglass"
import type { ReactElement } from "react"
import { Text, View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { colors, shadows } from "theme"
import { CLOSE_ZOOM, STREET_ZOOM } from "utils/transit/geography"
import type { Bus } from "../hooks/useVehicles"
import { STALE_LOOK } from "./lineLooks"

/** A gentle curve then redraws a bus once, and not at every poll. */
const HEADING_STEP = 15
const ARROW = "M8 1l5 12.5L8 11l-5 2.5Z"

const LAYERS = { stop: 0, bus: 3, followedBus: 4 }

type BusLook = LineLook & {
  heading: number | null
  stale: boolean
  named: boolean
  followed: boolean
}

// The arrow turns inside the picture, because Apple's maps cannot rotate a marker.
const BusGlyph = ({ heading, stale, textColour }: BusLook): ReactElement => {
  if (stale) return <Hourglass size={14} color={textColour} />
  if (heading === null) return <BusFront size={14} color={textColour} />
  return (
    <Svg width={14} height={14} viewBox="0 0 16 16">
      <Path d={ARROW} fill={textColour} transform={`rotate(${heading} 8 8)`} />
    </Svg>
  )
}

const BusMark = (look: BusLook): ReactElement => (
  <View className="min-h-11 min-w-11 items-center justify-center p-1.5">
    <View
      className={clsx(
        "flex-row items-center gap-1 rounded-full border-2",
        look.followed ? "border-ink p-1.5" : "border-surface p-1",
      )}
      style={[shadows.pill, { backgroundColor: look.colour }]}
    >
      <BusGlyph {...look} />
      {look.named && (
        // Like the map's own lettering, it keeps its size: larger marks would hide each other.
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          className="max-w-16 pr-1 font-bold text-[12px] leading-[16px]"
          style={{ color: look.textColour }}
        >
          {look.name}
        </Text>
      )}
    </View>
  </View>
)

type BusOptions = Partial<Pick<BusLook, "named" | "followed">>

export const busMarker = (
  t: TFunction,
  { vehicleId, lat, lng, bearing, stale }: Bus,
  { name, colour, textColour }: LineLook,
  { named = false, followed = false }: BusOptions = {},
): MapMarker => {
  const turned =
    bearing === null || stale ? null : Math.round(bearing / HEADING_STEP) * HEADING_STEP
  const look: BusLook = {
    name,
    ...(stale ? STALE_LOOK : { colour, textColour }),
    heading: turned && turned % 360,
    stale,
    named,
    followed,
  }
  return {
    id: `bus ${vehicleId}`,
    point: { lat, lng },
    label: t(stale ? "bus_marker_stale" : "bus_marker", { line: name }),
    look: Object.values(look).join(),
    view: <BusMark {...look} />,
    layer: followed ? LAYERS.followedBus : LAYERS.bus,
  }
}

/** A small marker for crowded viewports. It has no heading, so a moving bus is never redrawn. */
export const createBusDotMarker = (t: TFunction, bus: Bus, line: LineLook): MapMarker => {
  const { colour } = bus.stale ? STALE_LOOK : line
  return {
    ...busMarker(t, bus, line),
    look: `dot ${colour}`,
    view: (
      <View className="p-1.5">
        <View
          className="h-3.5 w-3.5 rounded-full border-2 border-surface"
          style={{ backgroundColor: colour }}
        />
      </View>
    ),
  }
}

const STOP_VIEWS = {
  sign: (
    <View className="h-5 w-5 items-center justify-center rounded-bar border border-muted bg-surface">
      <BusFront size={12} strokeWidth={2.2} color={colors.charcoal} />
    </View>
  ),
  ring: <View className="h-3 w-3 rounded-full border-[2.5px] border-charcoal bg-surface" />,
  dot: <View className="h-2 w-2 rounded-full border-[1.5px] border-muted bg-surface" />,
}

const stopLookAt = (zoom: number): keyof typeof STOP_VIEWS => {
  if (zoom >= CLOSE_ZOOM) return "sign"
  return zoom >= STREET_ZOOM ? "ring" : "dot"
}

export const stopMarker = (
  stop: Point & { id: string },
  label: string,
  zoom: number,
): MapMarker => {
  const look = stopLookAt(zoom)
  return {
    id: `stop ${stop.id}`,
    point: stop,
    label,
    look,
    view: STOP_VIEWS[look],
    layer: LAYERS.stop,
  }
}
