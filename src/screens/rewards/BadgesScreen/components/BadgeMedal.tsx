import type { Badge } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import StatusPill from "components/StatusPill/StatusPill"
import Check from "lucide-react-native/icons/check"
import Compass from "lucide-react-native/icons/compass"
import Flame from "lucide-react-native/icons/flame"
import Footprints from "lucide-react-native/icons/footprints"
import Handshake from "lucide-react-native/icons/handshake"
import ListChecks from "lucide-react-native/icons/list-checks"
import Puzzle from "lucide-react-native/icons/puzzle"
import Store from "lucide-react-native/icons/store"
import UsersRound from "lucide-react-native/icons/users-round"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"
import type { Icon } from "types/icon"

const ICONS: Record<Badge["name"], Icon> = {
  firstStep: Footprints,
  explorer: Compass,
  host: Handshake,
  connector: UsersRound,
  player: Puzzle,
  doer: ListChecks,
  regular: Flame,
  patron: Store,
}

const BadgeMedal = ({ badge: { name, progress, goal } }: { badge: Badge }): ReactElement => {
  const { t } = useTranslation()
  const Glyph = ICONS[name]
  const won = progress >= goal
  return (
    <View accessible className="min-w-[7.5rem] flex-1 items-center gap-1">
      <View
        className={clsx(
          "mb-1 rounded-full border-2 p-1",
          won ? "border-accent" : "border-hairline",
        )}
      >
        <View className={clsx("rounded-full p-3.5", won ? "bg-accent" : "bg-fill")}>
          <Glyph size={28} strokeWidth={1.8} color={won ? colors.surface : colors.muted} />
        </View>
      </View>
      <AppText variant="secondary" weight={700} className="text-center">
        {t(`rewards_badge_${name}`)}
      </AppText>
      <AppText variant="caption" tone="muted" className="grow text-center">
        {t(`rewards_badge_${name}_goal`, { goal })}
      </AppText>
      <View className="mt-1">
        {won ? (
          <StatusPill tone="success" icon={Check} label={t("rewards_badge_won")} />
        ) : (
          <StatusPill label={`${progress} / ${goal}`} />
        )}
      </View>
    </View>
  )
}

export default BadgeMedal
