import type { MediaSize } from "@meydan/contracts"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useGuardedPictureQuery } from "services/api/media"

const LOAD_ONCE = { refetchOnMountOrArgChange: false, refetchOnFocus: false }

type Props = {
  id: string
  size: MediaSize
  fit?: "cover" | "contain"
  loading?: ReactElement
  failed: ReactElement
}

/** A picture that is fetched in the signed-in user's name. It fills its parent. */
const GuardedImage = ({ id, size, fit, loading, failed }: Props): ReactElement | undefined => {
  const { currentData: uri, isError } = useGuardedPictureQuery({ id, size }, LOAD_ONCE)
  if (!uri) return isError ? failed : loading
  return (
    <Image
      source={{ uri, cacheKey: `${id} ${size}` }}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit={fit}
      recyclingKey={id}
      style={StyleSheet.absoluteFill}
    />
  )
}

export default GuardedImage
