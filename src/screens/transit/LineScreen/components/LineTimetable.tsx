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

const getVariantLabels = ({ variant }: LineDeparture): string[] =>
  variant ? [`${variant.from} – ${variant.to}`] : []

const getFootnoteLetter = (index: number): string => FOOTNOTE_LETTERS[index] ?? `(${index + 1})`

/** Departure times from the first stop. A trip with a different origin or terminus has a footnote. */
const LineTimetable = ({ way }: { way: LineDirection }): ReactElement => {
  const { t } = useTranslation()
  const { time } = useTown()
  const now = useNow(MINUTE)
  const todaysKind = dayKindOf(time.dayOf(now))
  const [kind, setKind] = useState(todaysKind)

  const variantLabels = [...new Set(way.timetables[kind].flatMap(getVariantLabels))]
  const departures = way.timetables[kind].map((departure) => ({
    time: departure.time,
    note: getVariantLabels(departure).map((label) =>
      getFootnoteLetter(variantLabels.indexOf(label)),
    )[0],
  }))
  // Sorted by clock time, because the list puts departures after midnight last.
  const [next] = departures
    .filter((departure) => kind === todaysKind && departure.time >= time.clockOf(now))
    .sort((a, b) => Number(a.time > b.time) - Number(a.time < b.time))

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
        {variantLabels.map((label, index) => (
          <AppText key={label} variant="caption" tone="muted">
            {getFootnoteLetter(index)}: {label}
          </AppText>
        ))}
      </View>
    </>
  )
}

export default LineTimetable
