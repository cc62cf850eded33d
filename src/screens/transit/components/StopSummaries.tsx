import { BUS_REFRESH_INTERVAL, type Stop } from "@meydan/contracts"
import { Fragment, type ReactElement } from "react"
import { View } from "react-native"
import { useStopBoards } from "../hooks/useStopBoards"
import StopSummary from "./StopSummary"

/** The minutes count down by themselves, so a list of stops can ask less often than an open one. */
const INTERVAL = 2 * BUS_REFRESH_INTERVAL

type Props = { stops: Stop[]; lineId?: string; onOpen: (stopId: string) => void }

const StopSummaries = ({ stops, lineId, onOpen }: Props): ReactElement => {
  const boards = useStopBoards(
    stops.map(({ id }) => id),
    INTERVAL,
  )
  return (
    <>
      {stops.map((stop, index) => (
        <Fragment key={stop.id}>
          {index > 0 && <View className="ml-4 h-px bg-hairline" />}
          <StopSummary
            stop={stop}
            boards={boards}
            lineId={lineId}
            onPress={() => onOpen(stop.id)}
          />
        </Fragment>
      ))}
    </>
  )
}

export default StopSummaries
