import { bloodStatusAt, isManaged, needsBlood, SECOND } from "@meydan/contracts"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { useNow } from "hooks/useNow"
import { usePolling } from "hooks/usePolling"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import DropletOff from "lucide-react-native/icons/droplet-off"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useBloodRequestQuery } from "services/api/blood"
import { failureOf } from "services/failure"
import { canOffer, hasActiveOffer } from "../offer"
import ContactButton from "./components/ContactButton"
import ContactCard from "./components/ContactCard"
import DonationSummary from "./components/DonationSummary"
import DonorsCard from "./components/DonorsCard"
import FulfilButton from "./components/FulfilButton"
import HeaderActions from "./components/HeaderActions"
import HospitalCard from "./components/HospitalCard"
import OutcomeCard from "./components/OutcomeCard"
import SelfCheckSheet from "./components/SelfCheckSheet"
import StaffCard from "./components/StaffCard"
import StateNotice from "./components/StateNotice"
import SummaryCard from "./components/SummaryCard"
import { useOffering } from "./useOffering"

const POLL_INTERVAL_MS = 10 * SECOND

const BloodRequestScreen = ({ navigation, route }: ScreenProps<"BloodRequest">): ReactElement => {
  const { t } = useTranslation()
  const query = useBloodRequestQuery(route.params.id, usePolling(POLL_INTERVAL_MS))
  useRefetchOnReturn(query)
  const now = useNow(POLL_INTERVAL_MS)
  const offering = useOffering(route.params)
  const currentRequest = query.currentData && {
    ...query.currentData,
    status: bloodStatusAt(query.currentData, now),
  }

  // An open request returns 404 again when an edit sends it back for verification.
  if (query.error && failureOf(query.error).code === "not_found") {
    return (
      <Screen title={t("blood_request")}>
        <EmptyState
          icon={DropletOff}
          title={t("blood_unpublished")}
          text={t("blood_unpublished_hint")}
        >
          <Button label={t("blood_see_open")} onPress={() => navigation.popTo("BloodRequests")} />
        </EmptyState>
      </Screen>
    )
  }

  const renderFooter = (): ReactElement | null => {
    if (!currentRequest || !needsBlood(currentRequest.status)) return null
    if (currentRequest.mine) return <FulfilButton request={currentRequest} />
    if (hasActiveOffer(currentRequest)) return <ContactButton offering={offering} />
    if (!canOffer(currentRequest)) return null
    return <Button large writes label={t("blood_offer")} onPress={offering.begin} />
  }

  return (
    <Screen
      layout="page"
      canvas
      title={t("blood_request")}
      updatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
      trailing={currentRequest && <HeaderActions request={currentRequest} />}
      footer={renderFooter()}
    >
      <QueryView query={{ ...query, currentData: currentRequest }} skeleton="detail">
        {(request) => (
          <>
            <StateNotice request={request} />
            {hasActiveOffer(request) && (
              <ContactCard request={request} phone={offering.contactPhone} />
            )}
            {request.myOffer === "donated" && <DonationSummary />}
            <SummaryCard request={request} />
            {request.myOffer === "coming" && <OutcomeCard request={request} />}
            {isManaged(request) && !request.mine && <StaffCard request={request} />}
            {isManaged(request) && <DonorsCard request={request} />}
            {needsBlood(request.status) && <HospitalCard request={request} />}
            <SelfCheckSheet request={request} offering={offering} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default BloodRequestScreen
