import type { PlaceStage } from "@meydan/contracts"
import Button from "components/Button/Button"
import StatusPill from "components/StatusPill/StatusPill"
import { Image } from "expo-image"
import { useDevice } from "hooks/useServices"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { PLACE_LOOKS } from "screens/guide/categories"
import { getStagePicturePath } from "services/api/games"

type Props = { roundId: string; stage: PlaceStage; stageIndex: number; stageCount: number }

/** The cropped photo of the place to locate, with its category and area as hints. */
const StageClue = ({ roundId, stage, stageIndex, stageCount }: Props): ReactElement => {
  const { t } = useTranslation()
  const { apiUrl } = useDevice()
  const [hasLoadError, setLoadError] = useState(false)
  const areaLabel = t(stage.outOfTown ? "games_place_out_of_town" : "games_place_in_town")

  return (
    <View className="flex-[2] justify-between bg-bone p-2.5">
      {!hasLoadError && (
        <Image
          source={apiUrl + getStagePicturePath(roundId, stageIndex)}
          accessibilityLabel={t("games_place_picture")}
          cachePolicy="memory"
          transition={300}
          onError={() => setLoadError(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <StatusPill label={`${stageIndex + 1} / ${stageCount}`} />
      {hasLoadError && (
        <Button
          kind="secondary"
          label={t("games_place_reload")}
          onPress={() => setLoadError(false)}
          className="self-center"
        />
      )}
      {!stage.outcome && (
        <StatusPill
          icon={PLACE_LOOKS[stage.category].icon}
          label={`${t(`guide_category_${stage.category}`)} · ${areaLabel}`}
        />
      )}
    </View>
  )
}

export default StageClue
