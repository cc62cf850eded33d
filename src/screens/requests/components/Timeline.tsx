import {
  isOpenStatus,
  type ListedRequest,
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

const PROGRESS_STATUSES = ["in_review", "in_progress", "resolved"] as const

/** The statuses after `status`, up to and including `resolved`. Empty for a closed request. */
const getUpcomingStatuses = (status: RequestStatus): (typeof PROGRESS_STATUSES)[number][] => {
  if (!isOpenStatus(status)) return []
  const currentIndex = PROGRESS_STATUSES.findIndex((option) => option === status)
  return PROGRESS_STATUSES.slice(currentIndex + 1)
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
  const labels = useRequestWords()

  const toStatusStep = (status: RequestStatus): Step => ({
    ...STATUS_LOOKS[status],
    title: labels.status(status),
  })
  const reply: Step = { icon: MessageSquare, tone: "muted", title: t("request_reply") }

  const steps: Step[] = [
    { ...toStatusStep("submitted"), stamp: format.moment(request.createdAt) },
    ...request.updates.map((update) => ({
      ...(update.toStatus === update.fromStatus ? reply : toStatusStep(update.toStatus)),
      stamp: [format.moment(update.createdAt), update.staffName].filter(Boolean).join(" · "),
      body: <Answer update={update} />,
    })),
    ...getUpcomingStatuses(request.status).map((status) => ({
      ...STATUS_LOOKS[status],
      title: t(`request_upcoming_${status}`),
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
