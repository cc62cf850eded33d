import { takeDownSchema } from "@meydan/contracts"
import EditorScreen from "components/EditorScreen/EditorScreen"
import FormText from "components/FormText/FormText"
import Notice from "components/Notice/Notice"
import { useAppForm } from "hooks/useAppForm"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import CampaignCard from "screens/shops/components/CampaignCard"
import { useTakeDownCampaignMutation } from "services/api/campaignReview"
import { useCampaignOfferQuery } from "services/api/shops"

const TakeDownScreen = ({ route }: ScreenProps<"TakeDown">): ReactElement => {
  const { t } = useTranslation()
  const { id } = route.params
  const { data: campaign } = useCampaignOfferQuery(id)
  const form = useAppForm(takeDownSchema, { reason: "" })
  const [takeDown] = useTakeDownCampaignMutation()

  return (
    <EditorScreen
      title={t("shops_campaign")}
      form={form}
      saveLabel={t("shops_take_down")}
      onSave={(values) => takeDown({ id, ...values }).unwrap()}
    >
      {campaign && <CampaignCard campaign={campaign} />}
      <Notice tone="warning" text={t("shops_take_down_hint")} />
      <FormText
        multiline
        control={form.control}
        name="reason"
        label={t("shops_take_down_reason")}
        hint={t("shops_take_down_reason_hint")}
      />
    </EditorScreen>
  )
}

export default TakeDownScreen
