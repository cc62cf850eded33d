import { type LineBoard, turnTiles } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import TileBoard from "./TileBoard"

type Props = { board: LineBoard; isSolved: boolean }

/** Shows the player's final board if `isSolved`, otherwise the solution. */
const LineRecap = ({ board: { tiles, turns, par, solution }, isSolved }: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <GroupedCard>
      <AppText variant="header" className="text-center">
        {isSolved ? t("games_line_stats", { turns: turns.length, par }) : t("games_line_solution")}
      </AppText>
      <View className="w-[250px] self-center">
        <TileBoard tiles={turnTiles(tiles, isSolved ? turns : (solution ?? []))} />
      </View>
    </GroupedCard>
  )
}

export default LineRecap
