import {
  CHECK_IN_METRES,
  MOST_PLACE_PHOTOS,
  type Place,
  placeContentSchema,
  pointSchema,
} from "@meydan/contracts"
import BilingualText from "components/BilingualText/BilingualText"
import EditorScreen from "components/EditorScreen/EditorScreen"
import OptionChips from "components/OptionChips/OptionChips"
import PictureField from "components/PictureField/PictureField"
import PinField from "components/PinField/PinField"
import { useAppForm } from "hooks/useAppForm"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { placeCategoryOptions } from "screens/guide/categories"
import PlacePage from "screens/guide/components/PlacePage"
import { useDeletePlaceMutation, useSavePlaceMutation } from "services/api/places"

const BLANK = {
  name: "",
  nameEn: "",
  category: undefined,
  description: "",
  descriptionEn: "",
  openingHours: "",
  openingHoursEn: "",
  lat: undefined,
  lng: undefined,
  photoIds: [],
}

const PlaceForm = ({ place }: { place?: Place }): ReactElement => {
  const { t } = useTranslation()
  const [savePlace] = useSavePlaceMutation()
  const [deletePlace] = useDeletePlaceMutation()
  const [uploading, setUploading] = useState(false)
  const form = useAppForm(placeContentSchema, place ?? BLANK)
  const { control } = form
  const photos = useController({ control, name: "photoIds" })
  const category = useController({ control, name: "category" })
  const lat = useController({ control, name: "lat" })
  const lng = useController({ control, name: "lng" })

  return (
    <EditorScreen
      title={t(place ? "guide_edit" : "guide_new")}
      form={form}
      uploading={uploading}
      onSave={(content) => savePlace({ id: place?.id, content }).unwrap()}
      preview={(content, close) => <PlacePage place={content} onClosePreview={close} />}
      deletion={
        place && {
          question: t("guide_delete_title"),
          consequence: t("guide_delete_hint"),
          onDelete: () => deletePlace(place.id).unwrap(),
        }
      }
    >
      <BilingualText control={control} name="name" label={t("guide_name")} />
      <OptionChips
        label={t("guide_category")}
        options={placeCategoryOptions(t)}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <PinField
        label={t("guide_location")}
        hint={t("guide_location_hint", { metres: CHECK_IN_METRES })}
        value={pointSchema.safeParse({ lat: lat.field.value, lng: lng.field.value }).data}
        onChange={(point) => {
          lat.field.onChange(point.lat)
          lng.field.onChange(point.lng)
        }}
        error={lat.fieldState.error?.message}
      />
      <PictureField
        optional
        label={t("guide_photos")}
        hint={t("guide_photos_hint")}
        max={MOST_PLACE_PHOTOS}
        value={photos.field.value ?? []}
        onChange={photos.field.onChange}
        onBusyChange={setUploading}
      />
      <BilingualText
        multiline
        control={control}
        name="description"
        label={t("guide_description")}
      />
      <BilingualText optional control={control} name="openingHours" label={t("guide_hours")} />
    </EditorScreen>
  )
}

export default PlaceForm
