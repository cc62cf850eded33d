import { type BloodRequest, needsBlood } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { View } from "react-native"
import GroupBadge from "./GroupBadge"
import StatePill from "./StatePill"

const RequestHeading = ({ request }: { request: BloodRequest }): ReactElement => (
  <View className="flex-row flex-wrap gap-3.5">
    <GroupBadge group={request.bloodGroup} faded={!needsBlood(request.status)} />
    <View className="min-w-[8rem] flex-1 justify-center gap-1.5">
      <AppText role="heading" variant="tab">
        {request.hospital}
      </AppText>
      <StatePill request={request} />
    </View>
  </View>
)

export default RequestHeading
