import { MAX_PAGE_SIZE, type QueuedRequest, type QueueFilters } from "@meydan/contracts"
import { pinMarker } from "components/MapMarks/MapMarks"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import type { MapMarker } from "device/map"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import { useDevice } from "hooks/useServices"
import { useTown } from "hooks/useTown"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import RequestRow from "screens/requests/components/RequestRow"
import { useRequestWords } from "screens/requests/useRequestWords"
import { useRequestQueueInfiniteQuery } from "services/api/requestQueue"
import { colors } from "theme"

type Props = { filters: QueueFilters; onOpen: (id: string) => void }

const QueueMap = ({ filters, onOpen }: Props): ReactElement => {
  const { t } = useTranslation()
  const { Map } = useDevice()
  const { centre } = useTown()
  const words = useRequestWords()
  const query = useRequestQueueInfiniteQuery({ ...filters, limit: MAX_PAGE_SIZE })
  useRefetchOnReturn(query)
  const [selectedId, setSelectedId] = useState<string>()
  const requests = query.currentData?.pages.flatMap(({ items }) => items) ?? []
  const selected = requests.find(({ id }) => id === selectedId)

  const markerOf = ({ id, lat, lng, title, status }: QueuedRequest): MapMarker => {
    const label = `${title}, ${words.status(status)}`
    const pin =
      id === selectedId
        ? { ...pinMarker(id, { lat, lng }, label, colors.ink), layer: 3 }
        : pinMarker(id, { lat, lng }, label)
    return { ...pin, onPress: () => setSelectedId(id) }
  }

  const note = query.hasNextPage
    ? {
        text: t("queue_map_partial", { number: requests.length }),
        action: { label: t("queue_map_more"), onPress: () => void query.fetchNextPage() },
      }
    : { text: t(requests.length > 0 ? "queue_map_hint" : "queue_no_match") }

  return (
    <QueryView query={query}>
      {() => (
        <>
          <View className="mt-1 flex-1">
            <Map
              key={JSON.stringify(filters)}
              label={t("map")}
              initialFocus={requests.length > 0 ? { points: requests } : { centre, zoom: 13 }}
              markers={requests.map(markerOf)}
              onPress={() => setSelectedId(undefined)}
            />
          </View>
          <ScrollView className="max-h-[40%] grow-0">
            {selected ? (
              <RequestRow request={selected} onPress={() => onOpen(selected.id)} />
            ) : (
              <Notice {...note} className="m-3" />
            )}
          </ScrollView>
        </>
      )}
    </QueryView>
  )
}

export default QueueMap
