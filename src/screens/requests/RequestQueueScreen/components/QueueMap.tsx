import { MAX_PAGE_SIZE, type QueuedRequest, type QueueFilters } from "@meydan/contracts"
import { pinMarker } from "components/MapMarks/MapMarks"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import type { MapHandle, MapMarker } from "device/map"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import { useDevice } from "hooks/useServices"
import { useTown } from "hooks/useTown"
import { type ReactElement, useRef, useState } from "react"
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
  const labels = useRequestWords()
  const query = useRequestQueueInfiniteQuery({ ...filters, limit: MAX_PAGE_SIZE })
  useRefetchOnReturn(query)
  const mapRef = useRef<MapHandle>(null)
  const [selectedId, setSelectedId] = useState<string>()
  const requests = query.currentData?.pages.flatMap(({ items }) => items) ?? []
  const selected = requests.find(({ id }) => id === selectedId)

  const toMarker = ({ id, lat, lng, title, status }: QueuedRequest): MapMarker => {
    const point = { lat, lng }
    const label = `${title}, ${labels.status(status)}`
    const marker =
      id === selectedId
        ? { ...pinMarker(id, point, label, colors.ink), layer: 3 }
        : pinMarker(id, point, label)
    const handlePress = (): void => {
      setSelectedId(id)
      mapRef.current?.show({ centre: point })
    }
    return { ...marker, onPress: handlePress }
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
              ref={mapRef}
              key={JSON.stringify(filters)}
              label={t("map")}
              initialFocus={requests.length > 0 ? { points: requests } : { centre, zoom: 13 }}
              markers={requests.map(toMarker)}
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
