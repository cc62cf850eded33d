import {
  type Arrival,
  epochOf,
  freshnessOf,
  type Instant,
  MINUTE,
  SECOND,
  type Stop,
} from "@meydan/contracts"
import { useFormat } from "hooks/useFormat"
import { useTown } from "hooks/useTown"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { minutesUntil } from "utils/transit/departures"

const COUNTS_DOWN_FROM_MINUTES = 60

/** Where a time comes from: a bus seen lately, one not seen for a while, or the timetable. */
export type Source = "live" | "stale" | "timetable"

export const sourceOf = (
  { live, positionAt }: Pick<Arrival, "live" | "positionAt">,
  now: number,
): Source => {
  if (!live) return "timetable"
  return freshnessOf(positionAt ?? now, now) === "fresh" ? "live" : "stale"
}

type BusWords = {
  /** `Şimdi`, `4 dk`, `14:20` or `Yarın 06:30` */
  wait: (arrivesAt: Instant, now: number) => string
  /** `12 sn önce` */
  age: (positionAt: Instant, now: number) => string
  /** `İskele yönü`, which tells two stops of one name apart. */
  side: (stop: Stop) => string
}

export const useBusWords = (): BusWords => {
  const { t } = useTranslation()
  const format = useFormat()
  const { time } = useTown()

  return useMemo(
    () => ({
      wait: (arrivesAt, now) => {
        const minutes = minutesUntil(arrivesAt, now)
        if (minutes === 0) return t("bus_due")
        if (minutes < COUNTS_DOWN_FROM_MINUTES) return t("bus_minutes", { minutes })
        return (time.dayOf(arrivesAt) === time.dayOf(now) ? format.clock : format.moment)(arrivesAt)
      },
      age: (positionAt, now) => {
        const age = Math.max(SECOND, now - epochOf(positionAt))
        return age < MINUTE
          ? t("bus_seconds_ago", { seconds: Math.floor(age / SECOND) })
          : t("minutes_ago", { minutes: Math.floor(age / MINUTE) })
      },
      side: ({ towards, lineIds }) => {
        if (towards) return t("bus_towards", { place: towards })
        return t(lineIds.length > 0 ? "bus_last_stop" : "bus_stop")
      },
    }),
    [t, format, time],
  )
}
