import { type Arrival, type Day, MAX_STOPS_PER_CALL, shiftDay } from "@meydan/contracts"
import { usePolling } from "hooks/usePolling"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import { useAppSelector } from "hooks/useStore"
import { useTown } from "hooks/useTown"
import { useMemo } from "react"
import { shallowEqual } from "react-redux"
import { transitApi, useStopBoardsQuery } from "services/api/transit"
import { toServerTime } from "services/serverClock"
import {
  type Answer,
  asArrivals,
  mergeServiceDays,
  timetableOn,
  upcomingAt,
} from "utils/transit/departures"
import { useBusClock } from "./useBusClock"

export type Boards = {
  now: number
  answerFor: (stopId: string) => Answer | undefined
  error: unknown
  refetch: () => unknown
}

/** Polls the arrivals of several stops in one call, while the screen shows. */
export const useStopBoards = (stopIds: string[], interval: number): Boards => {
  const now = useBusClock()
  // Stops with a reminder ride along, so that it keeps moving whichever stops are on show.
  const remindedAt = useAppSelector(
    (state) => Object.values(state.rider.reminders).map(({ stopId }) => stopId),
    shallowEqual,
  )
  const asked = [...new Set([...stopIds, ...remindedAt])].slice(0, MAX_STOPS_PER_CALL).sort()
  const query = useStopBoardsQuery(asked, { ...usePolling(interval), skip: asked.length === 0 })
  useRefetchOnReturn(query)

  const { data, currentData, fulfilledTimeStamp, error, refetch } = query
  // While other stops load, the last answer stands in for those that the two have in common.
  const boards = error ? currentData : data
  const answeredAt = fulfilledTimeStamp === undefined ? now : toServerTime(fulfilledTimeStamp)
  const answerFor: Boards["answerFor"] = (stopId) => {
    const board = boards?.find(({ stop }) => stop.id === stopId)
    return board && { arrivals: board.arrivals, at: answeredAt }
  }
  return { now, answerFor, error, refetch }
}

const useCachedDepartures = (stopId: string, day: Day, skip: boolean): Arrival[] | undefined => {
  const { currentData } = transitApi.endpoints.stopTimetable.useQueryState(
    { stopId, day },
    { skip },
  )
  return useMemo(() => currentData && asArrivals(timetableOn(day, currentData)), [currentData, day])
}

/** One stop's upcoming arrivals. While the server is unreachable, they come from cached timetables. */
export const useUpcomingArrivals = (stopId: string, boards: Boards): Arrival[] | undefined => {
  const today = useTown().time.dayOf(boards.now)
  const todayDepartures = useCachedDepartures(stopId, today, !boards.error)
  // Trips after midnight belong to the previous service day.
  const yesterdayDepartures = useCachedDepartures(stopId, shiftDay(today, -1), !boards.error)
  const cachedDepartures = useMemo(
    () => mergeServiceDays(yesterdayDepartures, todayDepartures),
    [yesterdayDepartures, todayDepartures],
  )
  return upcomingAt(boards.now, boards.answerFor(stopId), cachedDepartures)
}
