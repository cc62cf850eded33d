import { SECOND } from "@meydan/contracts"
import Fact from "components/Fact/Fact"
import { usePolling } from "hooks/usePolling"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import UserRound from "lucide-react-native/icons/user-round"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import BloodCard from "screens/blood/components/BloodCard"
import { useOwnBloodRequestsInfiniteQuery } from "services/api/blood"

/** The user's unverified requests, which the public list does not include. */
const OwnPendingRequests = (): ReactElement => {
  const { t } = useTranslation()
  const query = useOwnBloodRequestsInfiniteQuery(undefined, usePolling(20 * SECOND))
  useRefetchOnReturn(query)
  const requests = query.currentData?.pages[0]?.items ?? []
  return (
    <View>
      {requests
        .filter(({ status }) => status === "pending")
        .map((request) => (
          <View key={request.id} className="px-4 py-2">
            <BloodCard request={request}>
              <Fact icon={UserRound} text={t("blood_yours")} />
            </BloodCard>
          </View>
        ))}
    </View>
  )
}

export default OwnPendingRequests
