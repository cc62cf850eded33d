import { type Arrival, BUS_REFRESH_INTERVAL, type Stop } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import Notice from "components/Notice/Notice"
import Bell from "lucide-react-native/icons/bell"
import BellRing from "lucide-react-native/icons/bell-ring"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { worthListing } from "utils/transit/departures"
import { canRemindOf, REMINDER_MINUTES } from "utils/transit/reminders"
import { useStopBoards, useUpcomingArrivals } from "../../hooks/useStopBoards"
import { useReminders } from "../useReminders"
import ArrivalRow from "./ArrivalRow"
import SheetFallback from "./SheetFallback"

const SOONEST_ARRIVAL_COUNT = 8

type Props = { stop: Stop; onFollow: (vehicleId: string) => void }

const StopArrivals = ({ stop, onFollow }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const boards = useStopBoards([stop.id], BUS_REFRESH_INTERVAL)
  const arrivals = useUpcomingArrivals(stop.id, boards)
  const reminders = useReminders(stop, arrivals ?? [], boards.now)

  if (!arrivals) return <SheetFallback query={boards} />
  if (arrivals.length === 0) return <Notice text={t("bus_no_arrivals")} className="m-4" />

  const openArrival = ({ vehicleId, lineId }: Arrival): void =>
    vehicleId ? onFollow(vehicleId) : navigation.navigate("Line", { id: lineId, stopId: stop.id })

  const renderReminderButton = (arrival: Arrival): ReactElement | null => {
    const hasReminder = reminders.isSetFor(arrival)
    if (!hasReminder && !canRemindOf(arrival, boards.now)) return null
    return (
      <IconButton
        icon={hasReminder ? BellRing : Bell}
        tone={hasReminder ? "accent" : "muted"}
        filled={hasReminder}
        label={t(hasReminder ? "bus_reminder_cancel" : "bus_remind", {
          line: arrival.line.name,
          minutes: REMINDER_MINUTES,
        })}
        onPress={() => void reminders.toggle(arrival)}
      />
    )
  }

  return (
    <>
      {worthListing(arrivals, SOONEST_ARRIVAL_COUNT).map((arrival) => (
        <View
          key={arrival.id}
          className="ml-4 flex-row items-center border-b border-hairline pr-1.5"
        >
          <ArrivalRow arrival={arrival} now={boards.now} onPress={() => openArrival(arrival)} />
          <View className="w-11">{renderReminderButton(arrival)}</View>
        </View>
      ))}
      {reminders.dialog}
    </>
  )
}

export default StopArrivals
