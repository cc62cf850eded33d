import { createTownTime } from "@meydan/contracts"
import { describe, expect, test } from "vitest"
import { findNewAchievements } from "../../src/utils/rewards/achievements.ts"
import { getNextStreakReminder } from "../../src/utils/rewards/streakReminder.ts"

describe("getNextStreakReminder", () => {
  const time = createTownTime(() => 180)

  test.each([
    { clock: "00:30", countedToday: false, day: "2026-03-17", streakDays: 3 },
    { clock: "18:59", countedToday: true, day: "2026-03-18", streakDays: 3 },
    { clock: "19:00", countedToday: false, day: "2026-03-18", streakDays: 0 },
  ])(
    "at $clock with countedToday=$countedToday is due on $day",
    ({ clock, countedToday, day, streakDays }) => {
      const now = Date.parse(`2026-03-17T${clock}:00+03:00`)

      const actual = getNextStreakReminder({ days: 3, countedToday }, time, now)

      expect(actual).toEqual({ dueAt: new Date(`${day}T19:00:00+03:00`), streakDays })
    },
  )
})

describe("findNewAchievements", () => {
  const previous = {
    level: { name: "newcomer", from: 0 },
    badges: [
      { name: "firstStep", progress: 1, goal: 1 },
      { name: "explorer", progress: 8, goal: 10 },
    ],
  }
  const setExplorerProgress = (progress) => ({
    ...previous,
    badges: [previous.badges[0], { name: "explorer", progress, goal: 10 }],
  })

  test("returns a higher level", () => {
    const current = { ...previous, level: { name: "neighbour", from: 100 } }
    expect(findNewAchievements(previous, current)).toEqual([{ kind: "level", name: "neighbour" }])
  })

  test("returns a badge that reaches its goal", () => {
    const actual = findNewAchievements(previous, setExplorerProgress(10))
    expect(actual).toEqual([{ kind: "badge", name: "explorer" }])
  })

  test("ignores progress below the goal", () => {
    expect(findNewAchievements(previous, setExplorerProgress(9))).toEqual([])
  })
})
