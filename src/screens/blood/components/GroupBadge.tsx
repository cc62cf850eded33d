import type { BloodGroup } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Droplet from "lucide-react-native/icons/droplet"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors } from "theme"
import { groupLabel } from "../groups"

type Props = { group: BloodGroup; faded?: boolean }

const GroupBadge = ({ group, faded = false }: Props): ReactElement => {
  const tone = faded ? "muted" : "surface"
  return (
    <View
      className={clsx(
        "min-h-[72px] min-w-16 items-center justify-center gap-0.5 self-start rounded-card p-1.5",
        faded ? "bg-fill" : "bg-accent",
      )}
    >
      <Droplet size={16} color={colors[tone]} fill={colors[tone]} />
      <AppText variant="large" tone={tone}>
        {groupLabel(group)}
      </AppText>
    </View>
  )
}

export default GroupBadge
