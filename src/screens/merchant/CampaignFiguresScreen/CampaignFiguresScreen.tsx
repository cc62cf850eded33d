import AppText from "components/AppText/AppText"
import Notice from "components/Notice/Notice"
import QueryScreen from "components/QueryScreen/QueryScreen"
import Screen from "components/Screen/Screen"
import { useFormat } from "hooks/useFormat"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import CampaignPills from "screens/merchant/components/CampaignPills"
import { useCampaignFiguresQuery } from "services/api/merchant"
import CampaignActions from "./components/CampaignActions"
import VoucherFigures from "./components/VoucherFigures"

const CampaignFiguresScreen = ({ route }: ScreenProps<"CampaignFigures">): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const query = useCampaignFiguresQuery(route.params.id, { refetchOnMountOrArgChange: true })

  return (
    <QueryScreen title={t("shops_campaign")} query={query}>
      {({ campaign, ...figures }) => (
        <Screen
          canvas
          layout="page"
          title={t("shops_campaign")}
          updatedAt={query.fulfilledTimeStamp}
          onRefresh={query.refetch}
          footer={campaign.state !== "takenDown" && <CampaignActions campaign={campaign} />}
        >
          <View className="gap-2">
            <AppText role="heading" variant="large">
              {format.content(campaign.title, campaign.titleEn)}
            </AppText>
            <CampaignPills campaign={campaign} />
          </View>
          {campaign.takeDownReason ? (
            <Notice
              tone="warning"
              title={t("merchant_taken_down")}
              text={campaign.takeDownReason}
            />
          ) : null}
          <VoucherFigures {...figures} />
        </Screen>
      )}
    </QueryScreen>
  )
}

export default CampaignFiguresScreen
