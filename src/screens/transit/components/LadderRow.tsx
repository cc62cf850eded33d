import clsx from "clsx"
import AppText from "components/AppText/AppText"
import type { LineLook } from "components/LineBadge/LineBadge"
import Tap from "components/Tap/Tap"
import BusFront from "lucide-react-native/icons/bus-front"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { STALE_LOOK } from "./lineLooks"

type Props = {
  line: LineLook
  stopId: string
  name: string
  /** A time, at the right. */
  detail?: string
  first?: boolean
  last?: boolean
  /** The rider's own stop. */
  marked?: boolean
  /** A bus is on its way from the stop above. */
  bus?: "fresh" | "stale"
  onOpen: (stopId: string) => void
}

/** One stop on a line's coloured rail. */
const LadderRow = ({
  line,
  stopId,
  name,
  detail,
  first,
  last,
  marked,
  bus,
  onOpen,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const rail = { backgroundColor: line.colour }
  const { colour, textColour } = bus === "stale" ? STALE_LOOK : line
  const spoken = [name, detail, bus && t("bus_approaching"), bus === "stale" && t("bus_stale")]

  return (
    <Tap
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => onOpen(stopId)}
      className={clsx("px-4", marked && "bg-fill")}
    >
      {bus && (
        <View className="flex-row items-center gap-3">
          <View className="w-7 items-center justify-center self-stretch">
            <View className="absolute inset-y-0 w-1.5" style={rail} />
            <View
              className="h-7 w-7 items-center justify-center rounded-full"
              style={{ backgroundColor: colour }}
            >
              <BusFront size={16} color={textColour} />
            </View>
          </View>
          <AppText
            variant="caption"
            weight={600}
            tone={bus === "stale" ? "muted" : "success"}
            className="flex-1"
          >
            {t(bus === "stale" ? "bus_stale" : first ? "bus_waiting" : "bus_approaching")}
          </AppText>
        </View>
      )}
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="w-7 items-center self-stretch">
          <View className="w-1.5 flex-1" style={first && !bus ? undefined : rail} />
          <View
            className={clsx(
              "z-10 -my-px rounded-full bg-surface",
              first || last || marked ? "h-5 w-5 border-[5px]" : "h-3.5 w-3.5 border-[3px]",
            )}
            style={{ borderColor: line.colour }}
          />
          <View className="w-1.5 flex-1" style={last ? undefined : rail} />
        </View>
        <AppText weight={first || last || marked ? 700 : 500} className="flex-1 py-1.5">
          {name}
        </AppText>
        {detail ? (
          <AppText variant="secondary" weight={marked ? 700 : 500} tone={marked ? "ink" : "muted"}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Tap>
  )
}

export default memo(LadderRow)
