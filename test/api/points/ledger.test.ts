import { DAY } from "@meydan/contracts"
import { describe, expect, test } from "vitest"
import { runAdmin } from "../../../dev/processes.ts"
import { inParallel } from "../../support/http.ts"
import { grantPoints, balanceOf, buy, openShop, redeem, userWith } from "../../support/rewards.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()
const standingOf = async (user) => (await user.get("/points/standing")).body

describe("the ledger", () => {
  test("pays one cause once, however many calls race", async () => {
    const user = await server.user()
    const paid = await inParallel(8, () => grantPoints(server, user, 20, { cause: "castle" }))
    expect(paid.filter(Boolean)).toEqual([20])
    expect(await balanceOf(user)).toBe(20)
  })

  test("is guarded by the database itself", async () => {
    const { id } = await userWith(server, 20)
    await expect(server.query("update users set points = -1 where id = $1", [id])).rejects.toThrow(
      "users_points_not_negative",
    )
    const columns = "user_id, amount, reason, cause, label, created_at"
    const copy = `insert into points_entries (${columns}) select ${columns} from points_entries`
    await expect(server.query(copy)).rejects.toThrow("points_entries_once_per_cause")
  })

  test("lists only the caller's entries, in words, newest first, page by page", async () => {
    const { campaign } = await openShop(server, { titleEn: "A glass of tea" })
    const user = await userWith(server, 120)
    const voucher = (await buy(user, campaign)).body
    const first = (await user.get("/points?limit=1")).body
    expect(first.items).toMatchObject([
      {
        amount: -100,
        reason: "redeem",
        refId: voucher.id,
        label: { tr: "Kupon: Bir bardak çay", en: "Voucher: A glass of tea" },
      },
    ])
    const rest = (await user.get(`/points?cursor=${first.nextCursor}`)).body
    expect(rest).toMatchObject({ items: [{ amount: 120, reason: "task" }], nextCursor: null })
  })

  test("pays games up to 50 a day, in part at the cap, and afresh from the town's midnight", async () => {
    server.clock.set("2026-03-20T23:59:59+03:00")
    const user = await userWith(server, 500)
    const play = (amount) => grantPoints(server, user, amount, { reason: "game" })
    expect((await inParallel(4, () => play(20))).toSorted()).toEqual([0, 10, 20, 20])
    expect((await standingOf(user)).gamePointsToday).toBe(50)
    server.clock.advance(1000)
    expect((await standingOf(user)).gamePointsToday).toBe(0)
    expect(await play(15)).toBe(15)
  })
})

describe("standing", () => {
  test("spending lowers nothing, and using a voucher wins a badge that pays nothing", async () => {
    const { merchant, campaign } = await openShop(server)
    const user = await userWith(server, 100)
    await redeem(merchant, (await buy(user, campaign)).body.code)
    const { earned, level, badges } = await standingOf(user)
    expect({ earned, level: level.name }).toEqual({ earned: 100, level: "neighbour" })
    expect(badges).toContainEqual({ name: "patron", progress: 1, goal: 1 })
    expect(await balanceOf(user)).toBe(0)
  })

  test("a streak counts days in a row, a lost game included, and restarts after a gap", async () => {
    const user = await userWith(server, 20)
    await grantPoints(server, user, 20)
    server.clock.advance(DAY)
    await grantPoints(server, user, 0, { reason: "game" })
    expect((await standingOf(user)).streak).toEqual({ days: 2, longest: 2, countedToday: true })
    server.clock.advance(2 * DAY)
    expect((await standingOf(user)).streak).toEqual({ days: 0, longest: 2, countedToday: false })
    await grantPoints(server, user, 20)
    expect((await standingOf(user)).streak).toEqual({ days: 1, longest: 2, countedToday: true })
  })
})

test("audit-points passes sound books, and names a balance that was tampered with", async () => {
  const { id } = await userWith(server, 20)
  expect(await runAdmin(["audit-points"], server.env)).toMatchObject({ code: 0 })
  await server.query("update users set points = 25 where id = $1", [id])
  const { code, stderr } = await runAdmin(["audit-points"], server.env)
  expect(code).toBe(1)
  expect(stderr).toContain(`user ${id}: balance 25, ledger 20`)
})
