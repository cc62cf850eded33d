import {
  dayKindOf,
  dayKindSchema,
  type LineDeparture,
  type LineDirection,
  MINUTE,
} from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import FilterChips from "components/FilterChips/FilterChips"
import Notice from "components/Notice/Notice"
import { useNow } from "hooks/useNow"
import { useTown } from "hooks/useTown"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import HourGrid from "../../components/HourGrid"

const FOOTNOTE_LETTERS = "abcdefghjkmnprstuvyz"

const courseOf = ({ variant }: LineDeparture): string[] =>
  variant ? [`${variant.from} – ${variant.to}`] : []

const letterAt = (index: number): string => FOOTNOTE_LETTERS[index] ?? `(${index + 1})`

/** When buses leave the first stop. Trips that take another course get a footnote. */
const LineTimetable = ({ way }: { way: LineDirection }): ReactElement => {
  const { t } = useTranslation()
  const { time } = useTown()
  const now = useNow(MINUTE)
  const todaysKind = dayKindOf(time.dayOf(now))
  const [kind, setKind] = useState(todaysKind)

  const courses = [...new Set(way.timetables[kind].flatMap(courseOf))]
  const departures = way.timetables[kind].map((departure) => ({
    time: departure.time,
    note: courseOf(departure).map((course) => letterAt(courses.indexOf(course)))[0],
  }))
  const next = departures.find(
    (departure) => kind === todaysKind && departure.time >= time.clockOf(now),
  )

  return (
    <>
      <FilterChips
        label={t("bus_day_kind")}
        value={kind}
        onChange={setKind}
        options={dayKindSchema.options.map((value) => ({ value, label: t(`bus_day_${value}`) }))}
      />
      <View className="gap-3 px-4 pt-2">
        {departures.length === 0 ? (
          <Notice text={t("bus_no_trips_that_day")} />
        ) : (
          <>
            <AppText variant="secondary" tone="muted">
              {t("bus_departures_from", { stop: way.stops[0]?.name })}
            </AppText>
            <HourGrid departures={departures} next={next} />
          </>
        )}
        {courses.map((course, index) => (
          <AppText key={course} variant="caption" tone="muted">
            {letterAt(index)}: {course}
          </AppText>
        ))}
      </View>
    </>
  )
}

export default LineTimetable
