import Field from "components/Field/Field"
import AddPhotoTile from "components/PictureField/AddPhotoTile"
import KeptImage from "components/PictureField/KeptImage"
import PhotoTile from "components/PictureField/PhotoTile"
import type { ReactElement } from "react"
import { View } from "react-native"
import type { PhotosFieldProps } from "screens/requests/components/RequestFields"

/** Photos that stay on the phone until the draft is sent. */
const DraftPhotos = ({ value, onChange, max, ...field }: PhotosFieldProps): ReactElement => (
  <Field {...field}>
    <View className="mt-1 flex-row flex-wrap gap-2">
      {value.map((photo, index) => (
        <PhotoTile
          key={photo}
          position={index + 1}
          onRemove={() => onChange(value.filter((other) => other !== photo))}
        >
          <KeptImage photo={photo} />
        </PhotoTile>
      ))}
      <AddPhotoTile
        room={max - value.length}
        onPicked={(photos) => onChange([...value, ...photos])}
      />
    </View>
  </Field>
)

export default DraftPhotos
