import {
  type ListedRequest,
  NEXT_REQUEST_STATUSES,
  type RequestStatus,
  type RequestUpdate,
} from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import { useFormat } from "hooks/useFormat"
import MessageSquare from "lucide-react-native/icons/message-square"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { STATUS_LOOKS } from "screens/requests/statusLooks"
import { useRequestWords } from "screens/requests/useRequestWords"
import RequestPhotos from "./RequestPhotos"
import TimelineStep, { type Step } from "./TimelineStep"

type Update = RequestUpdate & { staffName?: string | null }

/** The statuses between this one and being resolved. */
const statusesAhead = (status: RequestStatus): RequestStatus[] => {
  const next = NEXT_REQUEST_STATUSES[status].find((option) => option !== "rejected")
  return next ? [next, ...statusesAhead(next)] : []
}

const Answer = ({ update }: { update: Update }): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className="mt-1.5 gap-2.5 rounded-card rounded-tl-tail bg-fill p-3">
      <AppText selectable variant="secondary">
        {update.message}
      </AppText>
      {update.photoId ? (
        <RequestPhotos photoIds={[update.photoId]} label={t("request_after_photo")} />
      ) : null}
    </View>
  )
}

const Timeline = ({
  request,
}: {
  request: ListedRequest & { updates: Update[] }
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const words = useRequestWords()

  const reaching = (status: RequestStatus): Step => ({
    ...STATUS_LOOKS[status],
    title: words.status(status),
  })
  const reply: Step = { icon: MessageSquare, tone: "muted", title: t("request_reply") }

  const steps: Step[] = [
    { ...reaching("submitted"), stamp: format.moment(request.createdAt) },
    ...request.updates.map((update) => ({
      ...(update.toStatus === update.fromStatus ? reply : reaching(update.toStatus)),
      stamp: [format.moment(update.createdAt), update.staffName].filter(Boolean).join(" · "),
      body: <Answer update={update} />,
    })),
    ...statusesAhead(request.status).map((status) => ({
      ...STATUS_LOOKS[status],
      title: t("request_step_ahead", { status: words.status(status) }),
    })),
  ]

  return (
    <GroupedCard label={t("request_timeline")}>
      <View role="list" aria-label={t("request_timeline")}>
        {steps.map((step, index) => (
          <TimelineStep key={index} step={step} last={index === steps.length - 1} />
        ))}
      </View>
    </GroupedCard>
  )
}

export default Timeline
