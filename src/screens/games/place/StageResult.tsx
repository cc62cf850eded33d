import { MOST_STARS, type StageOutcome } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import PopIn from "components/PopIn/PopIn"
import { useFormat } from "hooks/useFormat"
import Star from "lucide-react-native/icons/star"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"

const FILLED_STAR = { color: colors.warning, fill: colors.amber }
const EMPTY_STAR = { color: colors.muted, fill: "none" }

/** The place's name, the pin's distance from it and the stars awarded. */
const StageResult = ({
  outcome: { place, metres, stars },
}: {
  outcome: StageOutcome
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View aria-live="polite" className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View className="min-w-[8rem] flex-1">
        <AppText variant="row">{format.content(place.name, place.nameEn)}</AppText>
        <AppText variant="secondary" tone="muted">
          {t("games_place_distance", { distance: format.distance(metres) })}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={t("games_place_stars", { stars, top: MOST_STARS })}
        className="flex-row gap-0.5"
      >
        {Array.from({ length: MOST_STARS }, (_, index) => (
          <PopIn key={index} staggerIndex={index}>
            <Star size={19} strokeWidth={1.3} {...(index < stars ? FILLED_STAR : EMPTY_STAR)} />
          </PopIn>
        ))}
      </View>
    </View>
  )
}

export default StageResult
