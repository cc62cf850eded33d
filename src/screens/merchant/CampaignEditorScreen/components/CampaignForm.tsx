import {
  type Campaign,
  campaignDraftSchema,
  MOST_VOUCHERS_PER_PERSON,
  shiftDay,
  type Shop,
} from "@meydan/contracts"
import BilingualText from "components/BilingualText/BilingualText"
import EditorScreen from "components/EditorScreen/EditorScreen"
import FormPicture from "components/FormPicture/FormPicture"
import FormText from "components/FormText/FormText"
import MomentField from "components/MomentField/MomentField"
import Stepper from "components/Stepper/Stepper"
import { useAppForm } from "hooks/useAppForm"
import { useTown } from "hooks/useTown"
import { type ReactElement, useState } from "react"
import { useController, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import CampaignPage from "screens/shops/components/CampaignPage"
import { useSaveCampaignMutation } from "services/api/merchant"
import { serverNow } from "services/serverClock"

const SUGGESTED_DAYS = 30
const SUGGESTED = {
  title: "",
  titleEn: "",
  description: "",
  descriptionEn: "",
  pictureId: null,
  pointsCost: 100,
  limitPerPerson: 1,
  stock: 50,
}

const CampaignForm = ({ shop, campaign }: { shop: Shop; campaign?: Campaign }): ReactElement => {
  const { t } = useTranslation()
  const { time } = useTown()
  const [saveCampaign] = useSaveCampaignMutation()
  const [uploading, setUploading] = useState(false)
  const suggestedEnd = time.instantOf(shiftDay(time.dayOf(serverNow()), SUGGESTED_DAYS), "23:55")
  const form = useAppForm(
    campaignDraftSchema,
    campaign ?? { ...SUGGESTED, validUntil: suggestedEnd.toISOString() },
  )
  const { control } = form
  const validUntil = useController({ control, name: "validUntil" })
  const limit = useController({ control, name: "limitPerPerson" })
  const stock = useWatch({ control, name: "stock" })

  return (
    <EditorScreen
      title={t(campaign ? "merchant_edit" : "merchant_new")}
      form={form}
      uploading={uploading}
      saveLabel={t(campaign ? "save" : "merchant_publish")}
      onSave={(draft) => saveCampaign({ id: campaign?.id, draft }).unwrap()}
      preview={(draft, close) => (
        <CampaignPage
          campaign={{ ...draft, shop, remaining: draft.stock }}
          onClosePreview={close}
        />
      )}
    >
      <BilingualText
        control={control}
        name="title"
        label={t("merchant_offer")}
        hint={t("merchant_offer_hint")}
      />
      <FormText
        wholeNumber
        control={control}
        name="pointsCost"
        label={t("merchant_cost")}
        hint={t(campaign ? "merchant_cost_changed_hint" : "merchant_cost_hint")}
      />
      <FormText
        optional
        wholeNumber
        control={control}
        name="stock"
        label={t("merchant_stock")}
        hint={stock ? t("merchant_stock_hint", { stock }) : t("merchant_no_stock_hint")}
      />
      <Stepper
        label={t("merchant_limit")}
        min={1}
        max={MOST_VOUCHERS_PER_PERSON}
        value={limit.field.value ?? SUGGESTED.limitPerPerson}
        onChange={limit.field.onChange}
      />
      <MomentField
        label={t("merchant_end")}
        earliest={serverNow()}
        value={validUntil.field.value}
        onChange={validUntil.field.onChange}
        error={validUntil.fieldState.error?.message}
      />
      <FormPicture
        optional
        control={control}
        name="pictureId"
        label={t("merchant_picture")}
        hint={t("merchant_picture_hint")}
        onBusyChange={setUploading}
      />
      <BilingualText multiline control={control} name="description" label={t("merchant_details")} />
    </EditorScreen>
  )
}

export default CampaignForm
