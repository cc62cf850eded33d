import type { MediaSize } from "@meydan/contracts"
import { Image } from "expo-image"
import { useDevice } from "hooks/useServices"
import { type FC, type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import type { SvgProps } from "react-native-svg"
import { mediaUrl } from "utils/mediaUrl"
import GuardedImage from "./GuardedImage"

type Props = {
  mediaId: string | null | undefined
  size?: MediaSize
  /** It takes a sign-in to see: a request's photo, or an upload that is not yet published. */
  guarded?: boolean
  /** Drawn when there is no picture, or it cannot be loaded. */
  fallback: FC<SvgProps>
}

/** Fills its parent. It is decoration: the text beside it says what it shows. */
const Picture = ({
  mediaId,
  size = "thumbnail",
  guarded = false,
  fallback: Drawing,
}: Props): ReactElement => {
  const { apiUrl } = useDevice()
  const [failedId, setFailedId] = useState<string>()
  const drawing = <Drawing width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />

  const content = (): ReactElement => {
    if (!mediaId || mediaId === failedId) return drawing
    if (guarded) return <GuardedImage id={mediaId} size={size} failed={drawing} />
    return (
      <Image
        source={mediaUrl(apiUrl, mediaId, size)}
        accessibilityLabel=""
        recyclingKey={mediaId}
        transition={300}
        onError={() => setFailedId(mediaId)}
        style={StyleSheet.absoluteFill}
      />
    )
  }

  return (
    <View aria-hidden className="h-full w-full overflow-hidden bg-bone">
      {content()}
    </View>
  )
}

export default Picture
