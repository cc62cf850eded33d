import { SECOND } from "@meydan/contracts"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import { usePolling } from "hooks/usePolling"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import Droplet from "lucide-react-native/icons/droplet"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import BloodCard from "screens/blood/components/BloodCard"
import { useOwnBloodRequestsInfiniteQuery } from "services/api/blood"

const OwnRequests = (): ReactElement => {
  const { t } = useTranslation()
  const query = useOwnBloodRequestsInfiniteQuery(undefined, usePolling(20 * SECOND))
  useRefetchOnReturn(query)
  return (
    <PagedList
      cards
      query={query}
      renderItem={(request) => <BloodCard request={request} />}
      empty={
        <EmptyState icon={Droplet} title={t("blood_none_mine")} text={t("blood_none_mine_hint")} />
      }
    />
  )
}

export default OwnRequests
