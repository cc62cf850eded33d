import { type LineTile, traceLine } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = { tiles: LineTile[]; turnCount: number; par: number }

const LineStats = ({ tiles, turnCount, par }: Props): ReactElement => {
  const { t } = useTranslation()
  const stopCount = tiles.filter(({ stop }) => stop).length
  const stats = [
    { label: t("games_line_turns"), value: turnCount },
    { label: t("games_line_par"), value: par },
    {
      label: t("games_line_stops"),
      value: `${stopCount - traceLine(tiles).stopsMissed}/${stopCount}`,
    },
  ]

  return (
    <View className="flex-row flex-wrap justify-around gap-x-2 rounded-card bg-fill py-2.5">
      {stats.map(({ label, value }) => (
        <View key={label} accessible className="items-center">
          <AppText variant="large">{value}</AppText>
          <AppText variant="caption" weight={500} tone="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  )
}

export default LineStats
