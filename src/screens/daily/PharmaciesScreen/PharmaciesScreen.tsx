import { filterActiveDuties, MINUTE, SECOND } from "@meydan/contracts"
import ItemList from "components/ItemList/ItemList"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { useNow } from "hooks/useNow"
import { usePolling } from "hooks/usePolling"
import { usePosition } from "hooks/usePosition"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetUpcomingDutiesQuery } from "services/api/pharmacies"
import DutyCard from "./components/DutyCard"
import DutyListHeader from "./components/DutyListHeader"
import NoActiveDuty from "./components/NoActiveDuty"
import { sortByDistance } from "./sortByDistance"

const TICK_INTERVAL_MS = 5 * SECOND
const POLLING_INTERVAL_MS = 5 * MINUTE

/** Filters a cached week of duties by the clock, so the rota switches without a request. */
const PharmaciesScreen = (): ReactElement => {
  const { t } = useTranslation()
  const { point } = usePosition()
  const now = useNow(TICK_INTERVAL_MS)
  const query = useGetUpcomingDutiesQuery(undefined, {
    ...usePolling(POLLING_INTERVAL_MS),
    refetchOnMountOrArgChange: true,
  })
  useRefetchOnReturn(query)

  const activeDuties = filterActiveDuties(query.currentData ?? [], now)
  // A cache without an active duty may only be outdated. "No rota" needs a successful response.
  const isUnconfirmed = activeDuties.length === 0 && (query.isFetching || query.isError)

  return (
    <Screen layout="fixed" title={t("pharmacy_title")} updatedAt={query.fulfilledTimeStamp}>
      <QueryView
        query={isUnconfirmed ? { ...query, currentData: undefined } : query}
        skeleton="cards"
      >
        {(duties) => (
          <ItemList
            cards
            items={sortByDistance(activeDuties, point)}
            renderItem={(duty) => <DutyCard duty={duty} />}
            header={activeDuties.length > 0 ? <DutyListHeader /> : undefined}
            empty={<NoActiveDuty duties={duties} now={now} onRefresh={query.refetch} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  )
}

export default PharmaciesScreen
