import Picture from "components/Picture/Picture"
import { Image } from "expo-image"
import { useDevice } from "hooks/useServices"
import type { ComponentProps, ReactElement } from "react"
import { StyleSheet } from "react-native"
import { mediaUrl } from "utils/mediaUrl"

type Props = Omit<ComponentProps<typeof Picture>, "size">

/** A picture at full size over its thumbnail, which is there at once and is kept for offline. */
const LargePicture = (props: Props): ReactElement => {
  const { apiUrl } = useDevice()
  if (props.guarded || !props.mediaId) return <Picture {...props} size="full" />
  return (
    <>
      <Picture {...props} />
      <Image
        source={mediaUrl(apiUrl, props.mediaId, "full")}
        accessibilityLabel=""
        transition={300}
        style={StyleSheet.absoluteFill}
      />
    </>
  )
}

export default LargePicture
