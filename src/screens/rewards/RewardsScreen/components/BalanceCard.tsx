import type { Level } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import Award from "lucide-react-native/icons/award"
import Coins from "lucide-react-native/icons/coins"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors, shadows } from "theme"
import NearestReward from "./NearestReward"
import RedPanel from "./RedPanel"

type Props = { points: number; level: Level | undefined }

const BalanceCard = ({ points, level }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View style={shadows.card} className="rounded-raised bg-surface">
      <RedPanel>
        <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="secondary" weight={600} tone="surface">
            {t("rewards_balance")}
          </AppText>
          {level && <StatusPill tone="accent" icon={Award} label={t(`rewards_level_${level}`)} />}
        </View>
        <View className="mt-1 flex-row items-center gap-2.5">
          <Coins size={30} strokeWidth={1.8} color={colors.surface} />
          <AppText testID="balance" variant="figure" tone="surface" className="shrink">
            {format.number(points)}
          </AppText>
        </View>
      </RedPanel>
      <NearestReward points={points} />
    </View>
  )
}

export default BalanceCard
