import type { QueueFilters } from "@meydan/contracts"
import Screen from "components/Screen/Screen"
import SearchPill from "components/SearchPill/SearchPill"
import Segments from "components/Segments/Segments"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import MoreFilters from "./components/MoreFilters"
import QueueChart from "./components/QueueChart"
import QueueList from "./components/QueueList"
import QueueMap from "./components/QueueMap"
import StatusFilter from "./components/StatusFilter"
import { useSettledText } from "./useSettledText"

type QueueView = "list" | "map" | "chart"

const RequestQueueScreen = ({ navigation }: ScreenProps<"RequestQueue">): ReactElement => {
  const { t } = useTranslation()
  const [view, setView] = useState<QueueView>("list")
  const [chosen, setChosen] = useState<QueueFilters>({ status: "open" })
  const [search, setSearch] = useState("")
  const filters = { ...chosen, q: useSettledText(search.trim()) || undefined }

  const choose = (change: QueueFilters): void => setChosen({ ...chosen, ...change })
  const open = (id: string): void => navigation.navigate("RequestCase", { id })
  const listOnly = (only: QueueFilters): void => {
    setChosen(only)
    setSearch("")
    setView("list")
  }

  const searchHeader = {
    centre: <SearchPill hint={t("queue_search")} value={search} onChange={setSearch} />,
    trailing: <MoreFilters filters={chosen} onChange={choose} />,
  }

  return (
    <Screen layout="fixed" title={t("queue_title")} {...(view !== "chart" && searchHeader)}>
      <View className="px-4 pb-1 pt-3">
        <Segments<QueueView>
          label={t("queue_view")}
          options={[
            { value: "list", label: t("list") },
            { value: "map", label: t("map") },
            { value: "chart", label: t("queue_chart") },
          ]}
          value={view}
          onChange={setView}
        />
      </View>
      {view !== "chart" && (
        <StatusFilter value={chosen.status} onChange={(status) => choose({ status })} />
      )}
      {view === "list" && (
        <QueueList filters={filters} onOpen={open} onShowAll={() => listOnly({})} />
      )}
      {view === "map" && <QueueMap filters={filters} onOpen={open} />}
      {view === "chart" && (
        <QueueChart onChoose={(category) => listOnly({ status: "open", category })} />
      )}
    </Screen>
  )
}

export default RequestQueueScreen
