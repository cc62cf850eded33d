import {
  type Badge,
  type Day,
  type Level,
  levelSchema,
  type PointsReason,
  shiftDay,
  type Standing,
  type Wording,
} from "@meydan/contracts"

const HEADINGS: Record<PointsReason | "refund", Wording> = {
  invite: { tr: "Davet", en: "Invite" },
  task: { tr: "Görev", en: "Task" },
  game: { tr: "Oyun", en: "Game" },
  checkin: { tr: "Ziyaret", en: "Visit" },
  redeem: { tr: "Kupon", en: "Voucher" },
  refund: { tr: "İade", en: "Refund" },
}

type Entry = { reason: PointsReason; amount: number; label: Wording }

export const entryInWords = ({ reason, amount, label }: Entry): Wording => {
  const heading = HEADINGS[reason === "redeem" && amount > 0 ? "refund" : reason]
  return { tr: `${heading.tr}: ${label.tr}`, en: `${heading.en}: ${label.en}` }
}

/** The lifetime earnings at which each level starts. */
const LEVEL_STARTS: Record<Level, number> = {
  newcomer: 0,
  neighbour: 100,
  local: 300,
  fellow: 750,
  friend: 1500,
  ambassador: 3000,
}

export const levelFor = (earned: number): Standing["level"] => {
  const levels = levelSchema.options
  const name = levels.findLast((level) => LEVEL_STARTS[level] <= earned) ?? "newcomer"
  const next = levels.find((level) => LEVEL_STARTS[level] > earned)
  return {
    name,
    from: LEVEL_STARTS[name],
    next: next ? { name: next, from: LEVEL_STARTS[next] } : null,
  }
}

export type Deeds = Record<
  "visits" | "invites" | "games" | "tasks" | "vouchersUsed" | "longestStreak",
  number
>

const BADGES: { name: Badge["name"]; deed: keyof Deeds; goal: number }[] = [
  { name: "firstStep", deed: "visits", goal: 1 },
  { name: "host", deed: "invites", goal: 1 },
  { name: "patron", deed: "vouchersUsed", goal: 1 },
  { name: "doer", deed: "tasks", goal: 5 },
  { name: "regular", deed: "longestStreak", goal: 7 },
  { name: "explorer", deed: "visits", goal: 10 },
  { name: "player", deed: "games", goal: 25 },
  { name: "connector", deed: "invites", goal: 5 },
]

export const badgesFor = (deeds: Deeds): Badge[] =>
  BADGES.map(({ name, deed, goal }) => ({ name, goal, progress: Math.min(deeds[deed], goal) }))

/** A run that reached yesterday is still alive, until today ends without a deed. */
export const streakOn = (
  today: Day,
  run: { days: number; longest: number; lastDay: Day } | undefined,
): Standing["streak"] => ({
  days: run && run.lastDay >= shiftDay(today, -1) ? run.days : 0,
  longest: run?.longest ?? 0,
  countedToday: run?.lastDay === today,
})
