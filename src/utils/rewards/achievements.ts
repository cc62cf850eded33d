import type { Badge, Level, Standing } from "@meydan/contracts"

export type Achievement = { kind: "level"; name: Level } | { kind: "badge"; name: Badge["name"] }

type Progress = Pick<Standing, "level" | "badges">

const listEarnedBadges = ({ badges }: Progress): Badge["name"][] =>
  badges.filter(({ progress, goal }) => progress >= goal).map(({ name }) => name)

/** The level and the badges that `current` has reached and `previous` had not. */
export const findNewAchievements = (previous: Progress, current: Progress): Achievement[] => {
  const previousBadges = listEarnedBadges(previous)
  const newBadges = listEarnedBadges(current)
    .filter((name) => !previousBadges.includes(name))
    .map((name): Achievement => ({ kind: "badge", name }))
  return current.level.from > previous.level.from
    ? [{ kind: "level", name: current.level.name }, ...newBadges]
    : newBadges
}
