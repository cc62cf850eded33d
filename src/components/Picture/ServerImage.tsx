import { Image } from "expo-image"
import { useDevice } from "hooks/useServices"
import { type ComponentProps, type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import { mediaUrl } from "utils/mediaUrl"
import GuardedImage from "./GuardedImage"

type Props = ComponentProps<typeof GuardedImage> & { guarded: boolean }

/** A picture that the server keeps, public or guarded. It fills its parent. */
const ServerImage = ({ guarded, ...image }: Props): ReactElement => {
  const { apiUrl } = useDevice()
  const [failedId, setFailedId] = useState<string>()
  const { id, size, fit, failed } = image

  if (guarded) return <GuardedImage {...image} />
  if (id === failedId) return failed
  return (
    <Image
      source={mediaUrl(apiUrl, id, size)}
      accessibilityLabel=""
      contentFit={fit}
      recyclingKey={id}
      transition={300}
      onError={() => setFailedId(id)}
      style={StyleSheet.absoluteFill}
    />
  )
}

export default ServerImage
