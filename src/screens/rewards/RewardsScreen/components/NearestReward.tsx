import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import ProgressBar from "components/ProgressBar/ProgressBar"
import RowPicture from "components/RowPicture/RowPicture"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { pictureOf } from "screens/shops/looks"
import { useNearestRewardQuery } from "services/api/shops"

const NearestReward = ({ points }: { points: number }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const campaign = useNearestRewardQuery().data?.campaign
  if (!campaign) {
    return (
      <AppText variant="secondary" tone="muted" className="px-5 py-3.5">
        {t("rewards_how")}
      </AppText>
    )
  }

  const missing = campaign.pointsCost - points
  const distance =
    missing > 0
      ? t("rewards_nearest", { points: format.number(missing) })
      : t("rewards_within_reach")
  return (
    <Tap
      onPress={() => navigation.navigate("Campaign", { id: campaign.id })}
      className="flex-row flex-wrap items-center gap-3.5 p-3.5"
    >
      <RowPicture {...pictureOf(campaign)} />
      <View className="min-w-[7rem] flex-1 gap-1">
        <AppText variant="caption" weight={700} tone="accent">
          {distance}
        </AppText>
        <AppText variant="secondary" weight={600} numberOfLines={2}>
          {format.content(campaign.title, campaign.titleEn)}
        </AppText>
        <ProgressBar label={distance} value={points} max={campaign.pointsCost} />
      </View>
    </Tap>
  )
}

export default NearestReward
