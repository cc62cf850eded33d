import { useNavigation } from "@react-navigation/native"
import Chip from "components/Chip/Chip"
import IconButton from "components/IconButton/IconButton"
import SearchPill from "components/SearchPill/SearchPill"
import { useBusLines } from "hooks/useBusNetwork"
import Route from "lucide-react-native/icons/route"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, View } from "react-native"
import type { MapSelection } from "../../hooks/useOpenBusMap"

type Props = { lineId?: string; onSelect: (change: MapSelection) => void }

const MapControls = ({ lineId, onSelect }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const lines = useBusLines().currentData ?? []
  const filterBy = (id: string | undefined): void =>
    onSelect({ lineId: id, stopId: undefined, vehicleId: undefined })

  return (
    <>
      <View className="flex-row items-center gap-2 px-4 pt-2">
        <View className="flex-1">
          <SearchPill
            hint={t("bus_search")}
            onPress={() => navigation.navigate("BusSearch", { autoFocus: true })}
          />
        </View>
        <IconButton
          floating
          icon={Route}
          tone="accent"
          label={t("bus_plan_route")}
          onPress={() => navigation.navigate("RoutePlanner")}
        />
      </View>
      <View className="py-1">
        {lines.length > 0 && (
          <FlatList
            horizontal
            role="radiogroup"
            aria-label={t("bus_line_filter")}
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-4"
            data={lines}
            extraData={lineId}
            ListHeaderComponent={
              <Chip
                role="radio"
                label={t("all")}
                selected={!lineId}
                onPress={() => filterBy(undefined)}
              />
            }
            renderItem={({ item: { id, name, colour } }) => (
              <Chip
                role="radio"
                label={name}
                selected={id === lineId}
                leading={
                  <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colour }} />
                }
                onPress={() => filterBy(id === lineId ? undefined : id)}
              />
            )}
          />
        )}
      </View>
    </>
  )
}

export default memo(MapControls)
