import Button from "components/Button/Button"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useMakeGameMoveMutation } from "services/api/games"

type Props = { roundId: string; turns: number[] }

const GiveUpLink = ({ roundId, turns }: Props): ReactElement => {
  const { t } = useTranslation()
  const [makeMove, { isLoading, error }] = useMakeGameMoveMutation()
  const [isConfirmOpen, setConfirmOpen] = useState(false)

  return (
    <>
      <Button
        kind="link"
        label={t("games_line_give_up")}
        onPress={() => setConfirmOpen(true)}
        className="mt-auto self-center"
      />
      <ConfirmDialog
        writes
        open={isConfirmOpen}
        onClose={() => setConfirmOpen(false)}
        icon={Lightbulb}
        title={t("games_line_give_up_title")}
        text={t("games_line_give_up_hint")}
        confirmLabel={t("games_line_give_up_confirm")}
        onConfirm={() =>
          void makeMove({ id: roundId, move: { game: "line", turns, giveUp: true } })
        }
        busy={isLoading}
        error={error}
      />
    </>
  )
}

export default GiveUpLink
