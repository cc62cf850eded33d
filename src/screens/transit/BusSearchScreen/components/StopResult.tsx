import type { BusNotice, Line, Stop } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconTile from "components/IconTile/IconTile"
import LineBadge from "components/LineBadge/LineBadge"
import Signpost from "lucide-react-native/icons/signpost"
import { memo, type ReactElement } from "react"
import { View } from "react-native"
import { lookOfLine } from "../../components/lineLooks"
import { useBusWords } from "../../hooks/useBusWords"
import { useOpenBusMap } from "../../hooks/useOpenBusMap"
import ResultRow from "./ResultRow"

const BADGES_SHOWN = 6

type Props = { stop: Stop; lines?: Line[]; notice?: BusNotice }

const StopResult = ({ stop, lines, notice }: Props): ReactElement => {
  const words = useBusWords()
  const openMap = useOpenBusMap()
  const more = stop.lineIds.length - BADGES_SHOWN

  return (
    <ResultRow
      leading={<IconTile small icon={Signpost} />}
      notice={notice}
      onPress={() => openMap({ stopId: stop.id })}
    >
      <AppText variant="row">{stop.name}</AppText>
      <AppText variant="caption" tone="muted">
        {words.side(stop)}
      </AppText>
      <View className="flex-row flex-wrap items-center gap-1">
        {stop.lineIds.slice(0, BADGES_SHOWN).map((id) => (
          <LineBadge key={id} size="small" line={lookOfLine(lines, id)} />
        ))}
        {more > 0 && (
          <AppText variant="caption" weight={600} tone="muted">
            +{more}
          </AppText>
        )}
      </View>
    </ResultRow>
  )
}

export default memo(StopResult)
