import { SECOND } from "@meydan/contracts"
import EmptyState from "components/EmptyState/EmptyState"
import FilterChips from "components/FilterChips/FilterChips"
import ItemList from "components/ItemList/ItemList"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { usePolling } from "hooks/usePolling"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import HeartHandshake from "lucide-react-native/icons/heart-handshake"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useBloodQueueQuery } from "services/api/blood"
import BloodCard from "../components/BloodCard"
import DeliveryFacts from "../components/DeliveryFacts"
import DonorCounts from "./components/DonorCounts"
import PendingCard from "./components/PendingCard"

const PARTS = ["pending", "open", "donors"] as const

const BloodQueueScreen = (): ReactElement => {
  const { t } = useTranslation()
  const query = useBloodQueueQuery(undefined, usePolling(10 * SECOND))
  useRefetchOnReturn(query)
  const [part, setPart] = useState<(typeof PARTS)[number]>("pending")

  return (
    <Screen layout="fixed" title={t("blood_queue_title")} updatedAt={query.fulfilledTimeStamp}>
      <FilterChips
        label={t("blood_filter")}
        options={PARTS.map((value) => ({ value, label: t(`blood_queue_${value}`) }))}
        value={part}
        onChange={setPart}
      />
      <QueryView query={query} skeleton="cards">
        {({ pending, open, donors }) => (
          <>
            {part === "pending" && (
              <ItemList
                cards
                items={pending}
                onRefresh={query.refetch}
                renderItem={(request) => <PendingCard key={request.id} request={request} />}
                empty={
                  <EmptyState
                    icon={ShieldCheck}
                    title={t("blood_queue_empty")}
                    text={t("blood_queue_empty_hint")}
                  />
                }
              />
            )}
            {part === "open" && (
              <ItemList
                cards
                items={open}
                onRefresh={query.refetch}
                renderItem={(request) => (
                  <BloodCard request={request}>
                    <DeliveryFacts alerts={request.alerts} />
                  </BloodCard>
                )}
                empty={
                  <EmptyState
                    icon={HeartHandshake}
                    title={t("blood_none")}
                    text={t("blood_queue_none_open")}
                  />
                }
              />
            )}
            {part === "donors" && <DonorCounts donors={donors} />}
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default BloodQueueScreen
