import type { ListedRequest } from "@meydan/contracts"
import RequestDrawing from "assets/images/request.svg"
import Picture from "components/Picture/Picture"
import RecordRow from "components/RecordRow/RecordRow"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import Copy from "lucide-react-native/icons/copy"
import ThumbsDown from "lucide-react-native/icons/thumbs-down"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useRequestWords } from "screens/requests/useRequestWords"
import RequestStatusPill from "./RequestStatusPill"

type Props = { request: ListedRequest & { likelyDuplicate?: boolean }; onPress: () => void }

const RequestRow = ({ request, onPress }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const labels = useRequestWords()
  return (
    <RecordRow
      title={request.title}
      lines={[labels.subject(request), `#${request.number} · ${format.ago(request.createdAt)}`]}
      leading={
        <View className="aspect-square w-[72px] max-w-[20%] self-start overflow-hidden rounded-box">
          <Picture guarded mediaId={request.photoIds[0]} fallback={RequestDrawing} />
        </View>
      }
      onPress={onPress}
    >
      <View className="mt-0.5 max-w-full flex-row flex-wrap gap-1.5">
        <RequestStatusPill status={request.status} />
        {request.likelyDuplicate && <StatusPill icon={Copy} label={t("queue_duplicate")} />}
        {request.fixed === false && (
          <StatusPill tone="accent" icon={ThumbsDown} label={t("queue_status_disputed")} />
        )}
      </View>
    </RecordRow>
  )
}

export default RequestRow
