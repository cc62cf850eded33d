import type { ListedRequest } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useRequestWords } from "screens/requests/useRequestWords"
import RequestPhotos from "./RequestPhotos"
import RequestStatusPill from "./RequestStatusPill"

type Props = { request: ListedRequest; children?: ReactNode }

/** What the owner wrote and photographed. `children` are facts to end with. */
const RequestOverview = ({ request, children }: Props): ReactElement => {
  const words = useRequestWords()
  return (
    <GroupedCard>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <RequestStatusPill status={request.status} />
        <AppText variant="caption" weight={500} tone="muted">
          {words.subject(request)}
        </AppText>
      </View>
      <AppText role="heading" variant="tab">
        {request.title}
      </AppText>
      <RequestPhotos photoIds={request.photoIds} />
      <AppText selectable>{request.description}</AppText>
      {children}
    </GroupedCard>
  )
}

export default RequestOverview
