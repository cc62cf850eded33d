import Button from "components/Button/Button"
import DetailSection from "components/DetailSection/DetailSection"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import CampaignCard from "screens/shops/components/CampaignCard"
import { useCampaignsInfiniteQuery } from "services/api/shops"

const ShopCampaigns = ({ shopId }: { shopId: string }): ReactElement => {
  const { t } = useTranslation()
  const query = useCampaignsInfiniteQuery({ shopId })
  const campaigns = query.currentData?.pages.flatMap(({ items }) => items) ?? []

  return (
    <DetailSection title={t("shops_campaigns")}>
      <QueryView query={query} skeleton="cards">
        {() =>
          campaigns.length > 0 ? (
            campaigns.map((campaign) => <CampaignCard key={campaign.id} campaign={campaign} />)
          ) : (
            <Notice text={t("shops_none_here")} />
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          kind="link"
          label={t("shops_show_more")}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </DetailSection>
  )
}

export default ShopCampaigns
