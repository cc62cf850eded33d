import { type GameRound, GAMES } from "@meydan/contracts"
import IconButton from "components/IconButton/IconButton"
import Screen from "components/Screen/Screen"
import Sheet from "components/Sheet/Sheet"
import { useFormat } from "hooks/useFormat"
import { useLanguage } from "hooks/useLanguage"
import Info from "lucide-react-native/icons/info"
import { type ComponentProps, type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import HowToPlay from "./HowToPlay"

type Props = { round: GameRound } & Pick<
  ComponentProps<typeof Screen>,
  "layout" | "footer" | "children"
>

/** The header and the instructions sheet shared by every round. */
const RoundLayout = ({ round: { board, day }, ...screenProps }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const language = useLanguage()
  const [isHelpOpen, setHelpOpen] = useState(false)

  return (
    <>
      <Screen
        {...screenProps}
        title={GAMES[board.game].name[language]}
        subtitle={day ? format.day(day, "d MMMM") : t("games_practice")}
        trailing={
          <IconButton icon={Info} label={t("games_how_to")} onPress={() => setHelpOpen(true)} />
        }
      />
      <Sheet open={isHelpOpen} onClose={() => setHelpOpen(false)} title={t("games_how_to")}>
        <View className="px-4 pt-1">
          <HowToPlay game={board.game} />
        </View>
      </Sheet>
    </>
  )
}

export default RoundLayout
