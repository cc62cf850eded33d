import ProgressBar from "components/ProgressBar/ProgressBar"
import Tap from "components/Tap/Tap"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"

type Props = {
  /** Counted from 1. */
  position: number
  /** The share uploaded, while it is being sent. */
  progress?: number
  onRemove?: () => void
  children: ReactNode
}

/** One photo in a form. */
const PhotoTile = ({ position, progress, onRemove, children }: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className="aspect-square w-[31%] overflow-hidden rounded-box bg-bone">
      {children}
      {progress !== undefined && (
        <View className="absolute inset-0 justify-end bg-ink/30 p-2">
          <ProgressBar label={t("media_uploading", { position })} value={progress} max={1} />
        </View>
      )}
      {onRemove && (
        <Tap
          aria-label={t("media_remove", { position })}
          onPress={() => onRemove()}
          className="absolute right-0 top-0 items-end p-1.5"
        >
          <View className="h-6 w-6 items-center justify-center rounded-full bg-ink/70">
            <X size={14} strokeWidth={3} color={colors.surface} />
          </View>
        </Tap>
      )}
    </View>
  )
}

export default PhotoTile
