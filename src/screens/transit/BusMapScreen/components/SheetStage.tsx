import { createContext, type ReactElement, type ReactNode, use, useMemo, useState } from "react"
import { View } from "react-native"
import { type SharedValue, useSharedValue } from "react-native-reanimated"

const RESTING_SHARE = 0.46

type Stage = {
  height: number
  /** How much of the map a sheet covers when it opens. */
  restingHeight: number
  /** The sheet's top edge, as it is dragged. */
  sheetTop: SharedValue<number>
}

const StageContext = createContext<Stage | null>(null)

export const useStage = (): Stage => {
  const stage = use(StageContext)
  if (!stage) throw new Error("This component must be inside SheetStage")
  return stage
}

/** The room that a map and its sheet share. */
const SheetStage = ({ children }: { children: ReactNode }): ReactElement => {
  const [height, setHeight] = useState(0)
  const sheetTop = useSharedValue(0)
  const stage = useMemo(
    () => ({ height, restingHeight: Math.round(height * RESTING_SHARE), sheetTop }),
    [height, sheetTop],
  )
  return (
    <View
      className="flex-1 overflow-hidden bg-canvas"
      // A hidden screen measures nothing, and must keep its map as it was.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      {height > 0 && <StageContext value={stage}>{children}</StageContext>}
    </View>
  )
}

export default SheetStage
