import type { MediaSize } from "@meydan/contracts"
import type { FC, ReactElement } from "react"
import { View } from "react-native"
import type { SvgProps } from "react-native-svg"
import ServerImage from "./ServerImage"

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
  const drawing = <Drawing width="100%" height="100%" preserveAspectRatio="xMidYMid slice" />
  return (
    <View aria-hidden className="h-full w-full overflow-hidden bg-bone">
      {mediaId ? (
        <ServerImage id={mediaId} size={size} guarded={guarded} failed={drawing} />
      ) : (
        drawing
      )}
    </View>
  )
}

export default Picture
