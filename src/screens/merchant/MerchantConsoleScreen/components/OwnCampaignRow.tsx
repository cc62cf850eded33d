import type { Campaign } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import RecordRow from "components/RecordRow/RecordRow"
import RowPicture from "components/RowPicture/RowPicture"
import { useFormat } from "hooks/useFormat"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import CampaignPills from "screens/merchant/components/CampaignPills"
import { pictureOf } from "screens/shops/looks"

const OwnCampaignRow = ({ campaign }: { campaign: Campaign }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  return (
    <RecordRow
      title={format.content(campaign.title, campaign.titleEn)}
      leading={<RowPicture {...pictureOf(campaign)} />}
      lines={[t("shops_until", { when: format.moment(campaign.validUntil) })]}
      onPress={() => navigation.navigate("CampaignFigures", { id: campaign.id })}
    >
      <CampaignPills campaign={campaign} />
    </RecordRow>
  )
}

export default memo(OwnCampaignRow)
