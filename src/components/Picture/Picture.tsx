import { Image } from "expo-image"
import { useDevice } from "hooks/useServices"
import { type FC, type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import type { SvgProps } from "react-native-svg"
import { mediaUrl, type MediaSize } from "utils/mediaUrl"

type Props = {
  /** A public picture on the server. */
  mediaId: string | null | undefined
  size?: MediaSize
  /** Drawn when there is no picture, or it cannot be loaded. */
  fallback: FC<SvgProps>
}

/** Fills its parent. It is decoration: the text beside it says what it shows. */
const Picture = ({ mediaId, size = "thumbnail", fallback: Drawing }: Props): ReactElement => {
  const { apiUrl } = useDevice()
  const [failedId, setFailedId] = useState<string>()

  return (
    <View aria-hidden className="h-full w-full overflow-hidden bg-bone">
      {mediaId && mediaId !== failedId ? (
        <Image
          source={mediaUrl(apiUrl, mediaId, size)}
          accessibilityLabel=""
          recyclingKey={mediaId}
          transition={300}
          onError={() => setFailedId(mediaId)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Drawing width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
      )}
    </View>
  )
}

export default Picture
