import type { KeptPhoto } from "device/Device"
import { Image } from "expo-image"
import { useDevice } from "hooks/useServices"
import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"

/** A photo from the app's own files. It fills its parent, and leaves no copy in the image cache. */
const KeptImage = ({ photo }: { photo: KeptPhoto }): ReactElement => (
  <Image
    source={useDevice().photos.uriOf(photo)}
    accessibilityLabel=""
    cachePolicy="memory"
    style={StyleSheet.absoluteFill}
  />
)

export default memo(KeptImage)
