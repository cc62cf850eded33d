import { skipToken } from "@reduxjs/toolkit/query"
import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useCampaignFiguresQuery, useOwnShopQuery } from "services/api/merchant"
import CampaignForm from "./components/CampaignForm"

const CampaignEditorScreen = ({
  route: { params },
}: ScreenProps<"CampaignEditor">): ReactElement => {
  const { t } = useTranslation()
  const ownShop = useOwnShopQuery()
  const saved = useCampaignFiguresQuery(params?.id ?? skipToken)

  return params ? (
    <QueryScreen title={t("merchant_edit")} query={saved}>
      {({ campaign }) => <CampaignForm shop={campaign.shop} campaign={campaign} />}
    </QueryScreen>
  ) : (
    <QueryScreen title={t("merchant_new")} query={ownShop}>
      {(shop) => <CampaignForm shop={shop} />}
    </QueryScreen>
  )
}

export default CampaignEditorScreen
