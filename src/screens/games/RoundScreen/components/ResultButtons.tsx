import type { Game, GameRound } from "@meydan/contracts"
import { StackActions, useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import Share2 from "lucide-react-native/icons/share-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStartGameRoundMutation } from "services/api/games"
import { useShareRound } from "../useShareRound"

type Props = { round: GameRound; score: number; nextGame: Game | undefined }

const ResultButtons = ({ round, score, nextGame }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const shareRound = useShareRound(round, score)
  const [startRound, { isLoading, error }] = useStartGameRoundMutation()

  const startPracticeRound = async (): Promise<void> => {
    const { board } = round
    const language = board.game === "word" ? board.language : undefined
    const { data } = await startRound({ game: board.game, language, practice: true })
    if (data && navigation.isFocused()) navigation.navigate("GameRound", { id: data.id })
  }

  const primaryAction =
    round.day && nextGame
      ? {
          label: t("games_next_game"),
          onPress: () => navigation.dispatch(StackActions.popTo("Game", { id: nextGame })),
        }
      : {
          label: t(round.day ? "games_practise" : "games_again"),
          onPress: () => void startPracticeRound(),
          busy: isLoading,
          writes: true,
        }

  return (
    <>
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap items-start gap-2.5">
        <Button
          large
          kind="secondary"
          icon={Share2}
          label={t("share")}
          onPress={shareRound}
          className="min-w-[8rem] flex-1"
        />
        <Button large {...primaryAction} className="min-w-[8rem] flex-1" />
      </View>
    </>
  )
}

export default ResultButtons
