import RequestDrawing from "assets/images/request.svg"
import Field, { type FieldProps } from "components/Field/Field"
import Notice from "components/Notice/Notice"
import Picture from "components/Picture/Picture"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import AddPhotoTile from "./AddPhotoTile"
import KeptImage from "./KeptImage"
import PhotoTile from "./PhotoTile"
import { useUploads } from "./useUploads"

type Props = FieldProps & {
  /** Media ids. */
  value: readonly string[]
  onChange: (ids: string[]) => void
  max?: number
  /** Lets the form hold back its save button while a photo is not on the server yet. */
  onBusyChange?: (busy: boolean) => void
}

/** An editor's pictures. Each is uploaded as soon as it is picked. */
const PictureField = ({
  value,
  onChange,
  max = 1,
  onBusyChange,
  ...field
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { waiting, failure, add, drop, retry } = useUploads((id) => onChange([...value, id]))
  const busy = waiting.length > 0

  useEffect(() => {
    onBusyChange?.(busy)
    return () => onBusyChange?.(false)
  }, [busy, onBusyChange])

  return (
    <Field {...field}>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {value.map((id, index) => (
          <PhotoTile
            key={id}
            position={index + 1}
            onRemove={() => onChange(value.filter((other) => other !== id))}
          >
            <Picture guarded mediaId={id} fallback={RequestDrawing} />
          </PhotoTile>
        ))}
        {waiting.map(({ photo, progress }, index) => (
          <PhotoTile
            key={photo}
            position={value.length + index + 1}
            {...(failure ? { onRemove: () => drop(photo) } : { progress })}
          >
            <KeptImage photo={photo} />
          </PhotoTile>
        ))}
        <AddPhotoTile room={busy ? 0 : max - value.length} onPicked={add} />
      </View>
      {failure ? (
        <Notice tone="accent" text={failure} action={{ label: t("retry"), onPress: retry }} />
      ) : null}
    </Field>
  )
}

export default PictureField
