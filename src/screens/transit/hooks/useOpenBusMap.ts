import { useNavigation } from "@react-navigation/native"
import type { TabParams } from "navigation/types"
import { useCallback } from "react"

/** What the bus map has open: a followed bus covers a stop, and a stop covers a line. */
export type MapSelection = NonNullable<TabParams["Buses"]>

export const useOpenBusMap = (): ((selection: MapSelection) => void) => {
  const navigation = useNavigation()
  return useCallback(
    (params) => navigation.navigate("Main", { screen: "Buses", params }, { pop: true }),
    [navigation],
  )
}
