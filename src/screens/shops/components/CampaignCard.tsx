import { type Campaign, metresBetween, type Point } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Fact from "components/Fact/Fact"
import Picture from "components/Picture/Picture"
import RaisedCard from "components/RaisedCard/RaisedCard"
import { useFormat } from "hooks/useFormat"
import MapPin from "lucide-react-native/icons/map-pin"
import { memo, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { pictureOf } from "screens/shops/looks"
import CampaignStatePill from "./CampaignStatePill"
import PricePill from "./PricePill"

type Props = {
  campaign: Campaign
  /** Where the user is, to show the distance. */
  from?: Point | null
  actions?: ReactNode[]
}

const CampaignCard = ({ campaign, from, actions }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const { id, shop, state, takeDownReason } = campaign

  return (
    <RaisedCard
      title={format.content(campaign.title, campaign.titleEn)}
      picture={<Picture {...pictureOf(campaign)} />}
      actions={actions}
      onPress={state === "takenDown" ? undefined : () => navigation.navigate("Campaign", { id })}
    >
      <AppText variant="secondary" tone="muted">
        {shop.name ?? t("shops_unnamed")}
      </AppText>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <PricePill points={campaign.pointsCost} />
        {state !== "running" && <CampaignStatePill state={state} />}
        {from && shop.point && (
          <Fact icon={MapPin} text={format.distance(metresBetween(from, shop.point))} />
        )}
      </View>
      {takeDownReason ? <AppText variant="caption">{takeDownReason}</AppText> : null}
    </RaisedCard>
  )
}

export default memo(CampaignCard)
