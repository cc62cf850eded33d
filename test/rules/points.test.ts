import { shiftDay, voucherStatusAt } from "@meydan/contracts"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { mailboxOf, readInviteCode } from "../../server/src/features/invites/rules.ts"
import { badgesFor, levelFor, streakOn } from "../../server/src/features/points/rules.ts"
import { holds } from "../support/property.ts"

describe("standing", () => {
  test("any earnings lie between the start of their level and the start of the next", () =>
    holds(
      fc.property(fc.nat(5000), (earned) => {
        const { from, next } = levelFor(earned)
        expect(from).toBeLessThanOrEqual(earned)
        expect(next?.from ?? Infinity).toBeGreaterThan(earned)
        if (next) expect(levelFor(next.from).name).toBe(next.name)
      }),
    ))

  test("a badge's progress stops at its goal", () => {
    const deeds = { visits: 3, invites: 0, games: 0, tasks: 0, vouchersUsed: 0, longestStreak: 9 }
    expect(badgesFor(deeds).filter(({ progress }) => progress > 0)).toEqual([
      { name: "firstStep", progress: 1, goal: 1 },
      { name: "regular", progress: 7, goal: 7 },
      { name: "explorer", progress: 3, goal: 10 },
    ])
  })

  test.each([
    [0, { days: 4, countedToday: true }],
    [1, { days: 4, countedToday: false }],
    [2, { days: 0, countedToday: false }],
  ])("a streak, %i days after its last deed", (later, expected) => {
    const run = { days: 4, longest: 6, lastDay: "2026-02-28" }
    expect(streakOn(shiftDay(run.lastDay, later), run)).toEqual({ ...expected, longest: 6 })
  })
})

describe("invites", () => {
  test.each(["CGU347", "cgu347", " c g u-347 ", "çğü347", "ÇĞÜ 347"])("%j is CGU347", (typed) =>
    expect(readInviteCode(typed)).toBe("CGU347"),
  )

  test.each([
    ["e.lif+meydan@gmail.com", "elif@gmail.com"],
    ["el.if@googlemail.com", "elif@gmail.com"],
    ["e.lif+a+b@example.org", "e.lif@example.org"],
    ["+905321234567", "+905321234567"],
  ])("%s reaches %s", (address, mailbox) => expect(mailboxOf(address)).toBe(mailbox))
})

test("only an unused voucher expires, and at its very moment", () => {
  expect(voucherStatusAt({ status: "issued", expiresAt: 1000 }, 999)).toBe("issued")
  expect(voucherStatusAt({ status: "issued", expiresAt: 1000 }, 1000)).toBe("expired")
  expect(voucherStatusAt({ status: "redeemed", expiresAt: 1000 }, 2000)).toBe("redeemed")
})
