import AppText from "components/AppText/AppText"
import IconTile from "components/IconTile/IconTile"
import type { ReactElement } from "react"
import ResultRow from "screens/transit/BusSearchScreen/components/ResultRow"
import type { Icon } from "types/icon"

type Props = { icon: Icon; name: string; caption?: string; onPress: () => void }

const WaypointRow = ({ icon, name, caption, onPress }: Props): ReactElement => (
  <ResultRow leading={<IconTile small icon={icon} />} onPress={onPress}>
    <AppText variant="row">{name}</AppText>
    {caption ? (
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
    ) : null}
  </ResultRow>
)

export default WaypointRow
