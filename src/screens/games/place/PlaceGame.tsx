import type { GameRound, PlaceBoard, Point } from "@meydan/contracts"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import RoundLayout from "screens/games/components/RoundLayout"
import { useMakeGameMoveMutation } from "services/api/games"
import GuessMap from "./GuessMap"
import StageClue from "./StageClue"
import StageResult from "./StageResult"

type Props = { round: GameRound; board: PlaceBoard; onDone: () => void }

const PlaceGame = ({ round, board: { stages, stageCount }, onDone }: Props): ReactElement => {
  const { t } = useTranslation()
  const [makeMove, { isLoading, error }] = useMakeGameMoveMutation()
  const [stageIndex, setStageIndex] = useState(stages.length - 1)
  const [pin, setPin] = useState<Point>()
  const stage = stages[stageIndex]
  const isLastStage = stageIndex === stageCount - 1

  const handleNext = (): void => {
    if (isLastStage) return onDone()
    setPin(undefined)
    setStageIndex(stageIndex + 1)
  }

  const footer = stage?.outcome ? (
    <>
      <StageResult outcome={stage.outcome} />
      <Button
        large
        label={t(isLastStage ? "games_see_result" : "games_place_next")}
        onPress={handleNext}
      />
    </>
  ) : (
    <>
      <FailureNotice error={error} />
      <Button
        large
        writes
        label={t(pin ? "games_place_confirm" : "games_place_prompt")}
        disabled={!pin}
        busy={isLoading}
        onPress={() =>
          pin && void makeMove({ id: round.id, move: { game: "place", stage: stageIndex, pin } })
        }
      />
    </>
  )

  return (
    <RoundLayout round={round} layout="fixed" footer={footer}>
      {stage && (
        <>
          <StageClue
            key={stageIndex}
            roundId={round.id}
            stage={stage}
            stageIndex={stageIndex}
            stageCount={stageCount}
          />
          <View className="flex-[3]">
            <GuessMap stage={stage} pin={pin} onPin={setPin} />
          </View>
        </>
      )}
    </RoundLayout>
  )
}

export default PlaceGame
