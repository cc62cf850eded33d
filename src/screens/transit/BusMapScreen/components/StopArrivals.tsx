import { type Arrival, BUS_REFRESH_INTERVAL, type Stop } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import Notice from "components/Notice/Notice"
import Skeleton from "components/Skeleton/Skeleton"
import Bell from "lucide-react-native/icons/bell"
import BellRing from "lucide-react-native/icons/bell-ring"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { worthListing } from "utils/transit/departures"
import { canRemindOf, REMINDER_MINUTES } from "utils/transit/reminders"
import { useStopBoards, useUpcoming } from "../../hooks/useStopBoards"
import { useReminders } from "../useReminders"
import ArrivalRow from "./ArrivalRow"

const ARRIVALS_SHOWN = 8

type Props = { stop: Stop; onFollow: (vehicleId: string) => void }

const StopArrivals = ({ stop, onFollow }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const boards = useStopBoards([stop.id], BUS_REFRESH_INTERVAL)
  const arrivals = useUpcoming(stop.id, boards)
  const reminders = useReminders(stop, arrivals ?? [], boards.now)

  if (!arrivals && !boards.error) return <Skeleton />
  if (!arrivals) {
    const retry = { label: t("retry"), onPress: boards.refetch }
    return (
      <Notice tone="warning" text={t("bus_times_unavailable")} action={retry} className="m-4" />
    )
  }
  if (arrivals.length === 0) return <Notice text={t("bus_no_arrivals")} className="m-4" />

  const open = ({ vehicleId, lineId }: Arrival): void =>
    vehicleId ? onFollow(vehicleId) : navigation.navigate("Line", { id: lineId, stopId: stop.id })

  const bellFor = (arrival: Arrival): ReactElement | null => {
    const set = reminders.isSetFor(arrival)
    if (!set && !canRemindOf(arrival, boards.now)) return null
    return (
      <IconButton
        icon={set ? BellRing : Bell}
        tone={set ? "accent" : "muted"}
        filled={set}
        label={t(set ? "bus_reminder_cancel" : "bus_remind", {
          line: arrival.line.name,
          minutes: REMINDER_MINUTES,
        })}
        onPress={() => void reminders.toggle(arrival)}
      />
    )
  }

  return (
    <>
      {worthListing(arrivals, ARRIVALS_SHOWN).map((arrival) => (
        <View
          key={arrival.id}
          className="ml-4 flex-row items-center border-b border-hairline pr-1.5"
        >
          <ArrivalRow arrival={arrival} now={boards.now} onPress={() => open(arrival)} />
          <View className="w-11">{bellFor(arrival)}</View>
        </View>
      ))}
      {reminders.dialog}
    </>
  )
}

export default StopArrivals
