import type { Game, GameDay, Language } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import { useOnline } from "hooks/useOnline"
import { useUser } from "hooks/useUser"
import type { TextKey } from "locales/i18n"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStartGameRoundMutation } from "services/api/games"

type Props = { game: Game; language: Language; today: GameDay | undefined }

const getDailyLabelKey = (today: GameDay | undefined): TextKey => {
  if (!today?.started) return "games_play"
  return today.score === null ? "continue" : "games_see_result"
}

const PlayButtons = ({ game, language, today }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()
  const online = useOnline()
  const [startRound, { isLoading, error, originalArgs }] = useStartGameRoundMutation()

  const openRound = async (practice: boolean): Promise<void> => {
    const { data } = await startRound({ game, language, practice })
    if (data && navigation.isFocused()) navigation.navigate("GameRound", { id: data.id })
  }

  if (!user) {
    return <Button large label={t("games_sign_in")} onPress={() => navigation.navigate("SignIn")} />
  }
  return (
    <>
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap items-start gap-2.5">
        <Button
          large
          kind="secondary"
          label={t("games_practise")}
          disabled={!online}
          busy={isLoading && originalArgs?.practice}
          onPress={() => void openRound(true)}
          className="min-w-[8rem] flex-1"
        />
        <Button
          large
          writes
          label={t(getDailyLabelKey(today))}
          busy={isLoading && !originalArgs?.practice}
          onPress={() => void openRound(false)}
          className="min-w-[8rem] flex-1"
        />
      </View>
    </>
  )
}

export default PlayButtons
