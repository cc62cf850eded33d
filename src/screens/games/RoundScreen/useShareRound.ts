import { type GameRound, GAMES, type LetterMark, MOST_STARS } from "@meydan/contracts"
import { useFormat } from "hooks/useFormat"
import { useLanguage } from "hooks/useLanguage"
import { useOutside } from "hooks/useOutside"
import { useTown } from "hooks/useTown"
import type { TFunction } from "i18next"
import { useTranslation } from "react-i18next"

/** Distinct in shape as well as colour, for colour-blind readers. */
const MARK_EMOJI: Record<LetterMark, string> = { placed: "✅", elsewhere: "🔶", absent: "⬜" }

const formatStars = (stars = 0): string => "★".repeat(stars) + "☆".repeat(MOST_STARS - stars)

const formatBoardLines = (board: GameRound["board"], score: number, t: TFunction): string[] => {
  switch (board.game) {
    case "place":
      return board.stages.map(({ outcome }) => `📍 ${formatStars(outcome?.stars)}`)
    case "word":
      return board.guesses.map(({ marks }) => marks.map((mark) => MARK_EMOJI[mark]).join(""))
    case "line":
      return [
        score > 0 ? "🚌━🚏━🚏━🚏━🏁" : "🚌━🚧",
        t("games_line_stats", { turns: board.turns.length, par: board.par }),
      ]
  }
}

/** Returns a handler that shares the round's result. The text omits the answer. */
export const useShareRound = ({ board, day }: GameRound, score: number): (() => void) => {
  const { t } = useTranslation()
  const { share } = useOutside()
  const format = useFormat()
  const language = useLanguage()
  const town = useTown()
  const { name, topScore } = GAMES[board.game]

  const lines = [
    `${name[language]} · ${day ? format.day(day) : t("games_practice")}`,
    t("games_score", { score, max: topScore }),
    ...formatBoardLines(board, score, t),
    t("games_share_invitation", { town: town.name }),
  ]
  return () => share(lines.join("\n"))
}
