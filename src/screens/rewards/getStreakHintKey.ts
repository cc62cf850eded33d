import type { Standing } from "@meydan/contracts"
import type { TextKey } from "locales/i18n"

export const getStreakHintKey = ({ days, countedToday }: Standing["streak"]): TextKey => {
  if (countedToday) return "rewards_streak_kept"
  return days > 0 ? "rewards_streak_keep" : "rewards_streak_start"
}
