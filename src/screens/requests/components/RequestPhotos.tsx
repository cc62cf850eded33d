import RequestDrawing from "assets/images/request.svg"
import clsx from "clsx"
import PhotoPager from "components/PhotoPager/PhotoPager"
import Picture from "components/Picture/Picture"
import Tap from "components/Tap/Tap"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = { photoIds: string[]; label?: string }

/** Up to three photos side by side. A tap opens them on the whole screen. */
const RequestPhotos = ({ photoIds, label }: Props): ReactElement => {
  const { t } = useTranslation()
  const [openAt, setOpenAt] = useState<number | null>(null)
  const alone = photoIds.length === 1

  return (
    <View className="flex-row gap-2">
      {photoIds.map((id, index) => (
        <Tap
          key={id}
          aria-label={label ?? t("media_open", { position: index + 1 })}
          onPress={() => setOpenAt(index)}
          className={clsx(
            "flex-1 overflow-hidden rounded-box",
            alone ? "aspect-[16/10]" : "aspect-square",
          )}
        >
          <Picture
            guarded
            mediaId={id}
            size={alone ? "full" : "thumbnail"}
            fallback={RequestDrawing}
          />
        </Tap>
      ))}
      <PhotoPager guarded mediaIds={photoIds} openAt={openAt} onClose={() => setOpenAt(null)} />
    </View>
  )
}

export default RequestPhotos
