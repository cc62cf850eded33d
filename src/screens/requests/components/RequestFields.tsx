import { MOST_REQUEST_PHOTOS } from "@meydan/contracts"
import type { FieldProps } from "components/Field/Field"
import FormText from "components/FormText/FormText"
import OptionChips from "components/OptionChips/OptionChips"
import PinField from "components/PinField/PinField"
import type { ReactElement } from "react"
import { type Control, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useRequestWords } from "screens/requests/useRequestWords"
import type { FilledRequestForm, RequestForm } from "store/drafts/draft"

export type PhotosFieldProps = FieldProps & {
  value: string[]
  onChange: (photos: string[]) => void
  max: number
}

type Props = {
  control: Control<RequestForm, unknown, FilledRequestForm>
  /** A draft keeps its photos on the phone, and an edit uploads them at once. */
  renderPhotos: (props: PhotosFieldProps) => ReactElement
  pinHint?: string
}

const RequestFields = ({ control, renderPhotos, pinHint }: Props): ReactElement => {
  const { t } = useTranslation()
  const words = useRequestWords()
  const kind = useController({ control, name: "kind" })
  const category = useController({ control, name: "category" })
  const photos = useController({ control, name: "photos" })
  const point = useController({ control, name: "point" })

  return (
    <>
      <OptionChips
        label={t("request_kind")}
        options={words.kinds}
        value={kind.field.value}
        onChange={kind.field.onChange}
      />
      <OptionChips
        label={t("request_category")}
        options={words.categories}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      {renderPhotos({
        label: t("media_photos"),
        hint: t("request_photos_hint", { most: MOST_REQUEST_PHOTOS }),
        max: MOST_REQUEST_PHOTOS,
        value: photos.field.value,
        onChange: photos.field.onChange,
        error: photos.fieldState.error?.message,
      })}
      <FormText
        control={control}
        name="title"
        label={t("request_title")}
        placeholder={t(`request_title_example_${kind.field.value}`)}
      />
      <FormText
        control={control}
        name="description"
        multiline
        label={t("request_description")}
        placeholder={t(`request_description_example_${kind.field.value}`)}
      />
      <PinField
        label={t("request_place")}
        hint={pinHint}
        value={point.field.value}
        onChange={point.field.onChange}
        error={point.fieldState.error?.message}
      />
    </>
  )
}

export default RequestFields
