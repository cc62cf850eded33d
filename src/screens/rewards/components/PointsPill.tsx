import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import { useOpenLink } from "hooks/useOpenLink"
import { useUser } from "hooks/useUser"
import Coins from "lucide-react-native/icons/coins"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"

const PointsPill = (): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const openLink = useOpenLink()
  const user = useUser()
  if (!user) return null

  const points = format.number(user.points)
  return (
    <Tap
      aria-label={t("rewards_points", { points })}
      onPress={() => openLink("rewards")}
      className="justify-center"
    >
      <View className="flex-row items-center gap-1.5 rounded-full bg-accentWash px-3 py-1.5">
        <Coins size={16} color={colors.accent} />
        <AppText variant="secondary" weight={700} tone="accent">
          {points}
        </AppText>
      </View>
    </Tap>
  )
}

export default PointsPill
