import type { GameDay, GameStanding } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

/** The scores of the last seven days, today last. */
const WeekScores = ({ standing: { earlier, today } }: { standing: GameStanding }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const week = [...earlier, today]
  const describeDay = ({ day, score }: GameDay): string =>
    `${format.day(day, "EEEE")}: ${score ?? t("games_not_played")}`

  return (
    <View
      accessible
      role="img"
      aria-label={week.map(describeDay).join(", ")}
      className="flex-row flex-wrap justify-between gap-1"
    >
      {week.map(({ day, score }) => (
        <View key={day} className="items-center gap-1">
          <View
            className={clsx(
              "min-h-[2rem] min-w-[2rem] items-center justify-center rounded-full",
              score === null ? "bg-fill" : "bg-success",
              score === null && day === today.day && "border-2 border-dashed border-muted",
            )}
          >
            <AppText variant="caption" weight={700} tone="surface">
              {score}
            </AppText>
          </View>
          <AppText variant="caption" weight={day === today.day ? 700 : 400} tone="muted">
            {format.day(day, "EEE")}
          </AppText>
        </View>
      ))}
    </View>
  )
}

export default WeekScores
