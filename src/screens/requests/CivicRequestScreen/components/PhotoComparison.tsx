import type { CivicRequest } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import RequestPhotos from "screens/requests/components/RequestPhotos"

/** The owner's first photo next to the staff's resolution photo. Renders nothing without both. */
const PhotoComparison = ({ request }: { request: CivicRequest }): ReactElement | null => {
  const { t } = useTranslation()
  const [beforeId] = request.photoIds
  const afterId = request.updates.find(({ photoId }) => photoId)?.photoId
  if (!beforeId || !afterId) return null

  const photos = [
    { id: beforeId, label: t("request_before") },
    { id: afterId, label: t("request_after") },
  ]
  return (
    <View className="flex-row gap-2.5">
      {photos.map(({ id, label }) => (
        <View key={label} className="flex-1 gap-1">
          <RequestPhotos photoIds={[id]} label={label} />
          <AppText aria-hidden variant="caption" weight={600} tone="muted" className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  )
}

export default PhotoComparison
