import { bloodStatusAt, isManaged, needsBlood, SECOND } from "@meydan/contracts"
import Button from "components/Button/Button"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { useNow } from "hooks/useNow"
import { usePolling } from "hooks/usePolling"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useBloodRequestQuery } from "services/api/blood"
import { canOffer } from "../offer"
import CloseRequest from "./components/CloseRequest"
import DonorsCard from "./components/DonorsCard"
import HeaderActions from "./components/HeaderActions"
import HospitalCard from "./components/HospitalCard"
import NeedCard from "./components/NeedCard"
import OwnOffer from "./components/OwnOffer"
import SelfCheckSheet from "./components/SelfCheckSheet"
import StaffCard from "./components/StaffCard"
import StateNotice from "./components/StateNotice"
import { useOffering } from "./useOffering"

const BloodRequestScreen = ({ route }: ScreenProps<"BloodRequest">): ReactElement => {
  const { t } = useTranslation()
  const query = useBloodRequestQuery(route.params.id, usePolling(10 * SECOND))
  useRefetchOnReturn(query)
  const now = useNow(10 * SECOND)
  const offering = useOffering(route.params)
  const [fulfilling, setFulfilling] = useState(false)
  const request = query.currentData && {
    ...query.currentData,
    status: bloodStatusAt(query.currentData, now),
  }

  const mainAction = request?.mine
    ? needsBlood(request.status) && { label: t("blood_fulfil"), onPress: () => setFulfilling(true) }
    : request && canOffer(request) && { label: t("blood_offer"), onPress: offering.begin }

  return (
    <Screen
      layout="page"
      canvas
      title={t("blood_request")}
      updatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
      trailing={request && <HeaderActions request={request} />}
      footer={mainAction && <Button large writes {...mainAction} />}
    >
      <QueryView query={{ ...query, currentData: request }} skeleton="detail">
        {(shown) => (
          <>
            <NeedCard request={shown} />
            <StateNotice request={shown} />
            <OwnOffer request={shown} offering={offering} />
            {isManaged(shown) && !shown.mine && <StaffCard request={shown} />}
            {isManaged(shown) && <DonorsCard request={shown} />}
            {needsBlood(shown.status) && <HospitalCard request={shown} />}
            <SelfCheckSheet request={shown} offering={offering} />
            {fulfilling && (
              <CloseRequest id={shown.id} how="fulfil" onClose={() => setFulfilling(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default BloodRequestScreen
