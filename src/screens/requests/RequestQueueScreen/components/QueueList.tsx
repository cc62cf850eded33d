import type { QueueFilters } from "@meydan/contracts"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import Inbox from "lucide-react-native/icons/inbox"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import RequestRow from "screens/requests/components/RequestRow"
import { useRequestQueueInfiniteQuery } from "services/api/requestQueue"

type Props = { filters: QueueFilters; onOpen: (id: string) => void; onShowAll: () => void }

const QueueList = ({ filters, onOpen, onShowAll }: Props): ReactElement => {
  const { t } = useTranslation()
  const query = useRequestQueueInfiniteQuery(filters, { refetchOnMountOrArgChange: true })
  useRefetchOnReturn(query)

  const { status, ...otherFilters } = filters
  const isFiltered = (status && status !== "open") || Object.values(otherFilters).some(Boolean)
  const emptyKey = isFiltered ? "queue_no_match" : "queue_empty"
  const empty = (
    <EmptyState icon={Inbox} title={t(emptyKey)} text={t(`${emptyKey}_hint`)}>
      {isFiltered && <Button kind="secondary" label={t("queue_show_all")} onPress={onShowAll} />}
    </EmptyState>
  )

  return (
    <PagedList
      query={query}
      renderItem={(request) => <RequestRow request={request} onPress={() => onOpen(request.id)} />}
      empty={empty}
    />
  )
}

export default QueueList
