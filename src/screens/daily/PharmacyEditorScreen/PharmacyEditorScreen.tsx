import { pharmacyInputSchema } from "@meydan/contracts"
import EditorScreen from "components/EditorScreen/EditorScreen"
import FormText from "components/FormText/FormText"
import PinField from "components/PinField/PinField"
import { useAppForm } from "hooks/useAppForm"
import { useFormat } from "hooks/useFormat"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useDeletePharmacyMutation, useSavePharmacyMutation } from "services/api/pharmacies"

const PharmacyEditorScreen = ({ route }: ScreenProps<"PharmacyEditor">): ReactElement => {
  const pharmacy = route.params?.pharmacy
  const { t } = useTranslation()
  const format = useFormat()
  const [savePharmacy] = useSavePharmacyMutation()
  const [deletePharmacy] = useDeletePharmacyMutation()
  const form = useAppForm(pharmacyInputSchema, {
    name: pharmacy?.name ?? "",
    phone: pharmacy ? format.phone(pharmacy.phone) : "",
    address: pharmacy?.address ?? "",
    location: pharmacy?.location ?? null,
  })
  const { control } = form
  const location = useController({ control, name: "location" })

  return (
    <EditorScreen
      title={t(pharmacy ? "pharmacy_edit" : "pharmacy_new")}
      form={form}
      onSave={(input) => savePharmacy({ id: pharmacy?.id, input }).unwrap()}
      deletion={
        pharmacy && {
          question: t("pharmacy_delete_title"),
          consequence: t("pharmacy_delete_hint"),
          onDelete: () => deletePharmacy(pharmacy.id).unwrap(),
        }
      }
    >
      <FormText control={control} name="name" label={t("pharmacy_name")} autoCapitalize="words" />
      <FormText control={control} name="phone" label={t("pharmacy_phone")} inputMode="tel" />
      <FormText optional multiline control={control} name="address" label={t("pharmacy_address")} />
      <PinField
        optional
        label={t("pharmacy_location")}
        hint={t("pharmacy_location_hint")}
        value={location.field.value}
        onChange={location.field.onChange}
      />
    </EditorScreen>
  )
}

export default PharmacyEditorScreen
