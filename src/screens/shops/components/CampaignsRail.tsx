import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Picture from "components/Picture/Picture"
import Rail from "components/Rail/Rail"
import RailCard from "components/RailCard/RailCard"
import Section from "components/Section/Section"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { pictureOf } from "screens/shops/looks"
import { useNewestCampaignsQuery } from "services/api/shops"
import CampaignStatePill from "./CampaignStatePill"
import PricePill from "./PricePill"

const CampaignsRail = (): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const campaigns = useNewestCampaignsQuery().data?.items ?? []
  if (campaigns.length === 0) return null

  return (
    <Section
      title={t("shops_campaigns")}
      hint={t("shops_rail_hint")}
      onSeeAll={() => navigation.navigate("Campaigns")}
    >
      <Rail>
        {campaigns.map((campaign) => (
          <RailCard
            key={campaign.id}
            shape="captioned"
            title={format.content(campaign.title, campaign.titleEn)}
            picture={<Picture {...pictureOf(campaign)} />}
            badge={
              campaign.state === "running" ? (
                <PricePill points={campaign.pointsCost} />
              ) : (
                <CampaignStatePill state={campaign.state} />
              )
            }
            onPress={() => navigation.navigate("Campaign", { id: campaign.id })}
          >
            <AppText variant="caption" tone="muted" numberOfLines={1} className="-mt-1">
              {campaign.shop.name ?? t("shops_unnamed")}
            </AppText>
          </RailCard>
        ))}
      </Rail>
    </Section>
  )
}

export default CampaignsRail
