import type { Campaign } from "@meydan/contracts"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useFormat } from "hooks/useFormat"
import Store from "lucide-react-native/icons/store"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import CampaignCard from "screens/shops/components/CampaignCard"
import { useCampaignsToReviewInfiniteQuery } from "services/api/campaignReview"

const CampaignReviewScreen = ({ navigation }: ScreenProps<"CampaignReview">): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const query = useCampaignsToReviewInfiniteQuery()

  const takeDownButton = ({ id, title, titleEn }: Campaign): ReactElement => (
    <Button
      key="take-down"
      kind="secondary"
      label={t("shops_take_down")}
      spokenLabel={`${t("shops_take_down")}: ${format.content(title, titleEn)}`}
      onPress={() => navigation.navigate("TakeDown", { id })}
    />
  )

  return (
    <Screen layout="fixed" title={t("shops_campaigns")} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        cards
        query={query}
        renderItem={(campaign) => (
          <CampaignCard
            campaign={campaign}
            actions={campaign.state === "takenDown" ? undefined : [takeDownButton(campaign)]}
          />
        )}
        empty={<EmptyState icon={Store} title={t("shops_none")} text={t("shops_review_empty")} />}
      />
    </Screen>
  )
}

export default CampaignReviewScreen
