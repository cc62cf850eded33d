import { isTurnable, type LineTile, traceLine } from "@meydan/contracts"
import Tap from "components/Tap/Tap"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import BusMarker from "./BusMarker"
import { getCellStyle } from "./cellLayout"
import { describeTile } from "./describeTile"
import TileView from "./TileView"

type Props = {
  tiles: LineTile[]
  /** Omit for a read-only board. */
  onTurn?: (cell: number) => void
  disabled?: boolean
}

const TileBoard = ({ tiles, onTurn, disabled }: Props): ReactElement => {
  const { t } = useTranslation()
  const { cells, joined } = traceLine(tiles)

  const renderCell = (tile: LineTile, cell: number): ReactElement => {
    const isConnected = cells.includes(cell)
    const cellProps = {
      "aria-label": describeTile(t, tile, cell, isConnected),
      style: getCellStyle(cell),
      children: <TileView {...tile} isConnected={isConnected} />,
    }
    return onTurn && isTurnable(tile) ? (
      <Tap key={cell} {...cellProps} disabled={disabled} onPress={() => onTurn(cell)} />
    ) : (
      <View key={cell} {...cellProps} accessible role="img" />
    )
  }

  return (
    <View className="w-full max-w-[420px] self-center rounded-card bg-navy p-[5px]">
      <View className="aspect-square w-full">
        {tiles.map(renderCell)}
        <BusMarker route={cells} isMoving={joined} />
      </View>
    </View>
  )
}

export default TileBoard
