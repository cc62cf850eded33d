import { type Shop, shopCategorySchema, shopDraftSchema } from "@meydan/contracts"
import EditorScreen from "components/EditorScreen/EditorScreen"
import FormPicture from "components/FormPicture/FormPicture"
import FormText from "components/FormText/FormText"
import OptionChips from "components/OptionChips/OptionChips"
import PinField from "components/PinField/PinField"
import { useAppForm } from "hooks/useAppForm"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useSaveShopMutation } from "services/api/merchant"

const ShopForm = ({ shop }: { shop: Shop }): ReactElement => {
  const { t } = useTranslation()
  const [saveShop] = useSaveShopMutation()
  const [uploading, setUploading] = useState(false)
  const form = useAppForm(shopDraftSchema, {
    name: shop.name ?? "",
    category: shop.category ?? undefined,
    address: shop.address ?? "",
    openingHours: shop.openingHours,
    point: shop.point ?? undefined,
    pictureId: shop.pictureId,
  })
  const { control } = form
  const category = useController({ control, name: "category" })
  const point = useController({ control, name: "point" })

  return (
    <EditorScreen
      title={t("merchant_page")}
      form={form}
      uploading={uploading}
      onSave={(draft) => saveShop(draft).unwrap()}
    >
      <FormText control={control} name="name" label={t("merchant_name")} autoCapitalize="words" />
      <OptionChips
        label={t("merchant_category")}
        options={shopCategorySchema.options.map((value) => ({
          value,
          label: t(`shops_category_${value}`),
        }))}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <FormPicture
        optional
        control={control}
        name="pictureId"
        label={t("merchant_picture")}
        onBusyChange={setUploading}
      />
      <FormText control={control} name="address" label={t("merchant_address")} />
      <PinField
        label={t("merchant_pin")}
        value={point.field.value}
        onChange={point.field.onChange}
        error={point.fieldState.error?.message}
      />
      <FormText
        optional
        control={control}
        name="openingHours"
        label={t("merchant_hours")}
        placeholder={t("merchant_hours_example")}
      />
    </EditorScreen>
  )
}

export default ShopForm
