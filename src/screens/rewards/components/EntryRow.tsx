import type { PointsEntry, PointsReason } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconTile from "components/IconTile/IconTile"
import { useFormat } from "hooks/useFormat"
import Gamepad from "lucide-react-native/icons/gamepad-2"
import ListChecks from "lucide-react-native/icons/list-checks"
import MapPinCheck from "lucide-react-native/icons/map-pin-check"
import Ticket from "lucide-react-native/icons/ticket"
import UserRoundPlus from "lucide-react-native/icons/user-round-plus"
import { memo, type ReactElement } from "react"
import { View } from "react-native"
import type { Icon } from "types/icon"

const ICONS: Record<PointsReason, Icon> = {
  invite: UserRoundPlus,
  task: ListChecks,
  game: Gamepad,
  checkin: MapPinCheck,
  redeem: Ticket,
}

const EntryRow = ({ entry }: { entry: PointsEntry }): ReactElement => {
  const format = useFormat()
  const { amount, reason, label, createdAt } = entry
  return (
    <View accessible className="mx-4 flex-row items-center gap-3 border-b border-hairline py-3">
      <IconTile small icon={ICONS[reason]} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="min-w-[7rem] flex-1">
          <AppText variant="secondary" weight={600}>
            {format.content(label.tr, label.en)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {format.moment(createdAt)}
          </AppText>
        </View>
        <AppText variant="row" tone={amount > 0 ? "success" : "ink"}>
          {(amount > 0 ? "+" : "−") + format.number(Math.abs(amount))}
        </AppText>
      </View>
    </View>
  )
}

export default memo(EntryRow)
