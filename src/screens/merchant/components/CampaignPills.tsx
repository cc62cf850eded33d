import type { Campaign } from "@meydan/contracts"
import type { ReactElement } from "react"
import { View } from "react-native"
import CampaignStatePill from "screens/shops/components/CampaignStatePill"
import PricePill from "screens/shops/components/PricePill"
import StockPill from "screens/shops/components/StockPill"

const CampaignPills = ({ campaign }: { campaign: Campaign }): ReactElement => (
  <View className="max-w-full flex-row flex-wrap gap-1.5">
    <CampaignStatePill state={campaign.state} />
    <PricePill points={campaign.pointsCost} />
    <StockPill remaining={campaign.remaining} />
  </View>
)

export default CampaignPills
