import { HOUR } from "@meydan/contracts"
import { afterEach, beforeAll, describe, expect, test } from "vitest"
import { spawnServer } from "../../../dev/processes.ts"
import { expireVouchers } from "../../../server/src/features/shops/campaigns/stock.ts"
import { testClock } from "../../support/clock.ts"
import { inParallel, statusCounts } from "../../support/http.ts"
import {
  askForCode,
  balanceOf,
  buy,
  discrepancies,
  openShop,
  outcomeOf,
  publish,
  redeem,
  userWith,
} from "../../support/rewards.ts"
import { startSmtpServer } from "../../support/smtp.ts"
import { suiteServer } from "../../support/suite.ts"

const RACERS = 12

// The production server reads the system's clock, so this one must agree with it.
const server = suiteServer(() => ({ clock: testClock(Date.now(), { running: true }) }))

describe("with a second server process", () => {
  let second
  beforeAll(async () => {
    const smtp = await startSmtpServer()
    second = await spawnServer({ ...server.env, SMTP_URL: smtp.url })
    return () => second.stop().then(smtp.stop)
  })
  afterEach(async () => expect(await discrepancies(server)).toEqual([]))

  const either = (client, index) => (index % 2 ? client.at(second.url) : client)

  test("the last 100 points are spent once", async () => {
    const merchant = await server.user({ role: "merchant" })
    const campaigns = await inParallel(RACERS, () => publish(server, merchant))
    const user = await userWith(server, 100)
    const replies = await inParallel(RACERS, (index) => buy(either(user, index), campaigns[index]))
    expect(statusCounts(replies)).toEqual({ 201: 1, 409: RACERS - 1 })
    expect(await balanceOf(user)).toBe(0)
  })

  test("the last item in stock is sold once", async () => {
    const { campaign } = await openShop(server, { stock: 1 })
    const users = await inParallel(RACERS, () => userWith(server, 100))
    const replies = await inParallel(RACERS, (index) => buy(either(users[index], index), campaign))
    expect(statusCounts(replies)).toEqual({ 201: 1, 409: RACERS - 1 })
  })

  test("the limit per person holds, and one key buys one voucher", async () => {
    const { campaign } = await openShop(server, { limitPerPerson: 3 })
    const user = await userWith(server, 5000)
    const race = (order) => inParallel(RACERS, (index) => buy(either(user, index), campaign, order))
    const retries = await race({ key: "same" })
    expect(statusCounts(retries)).toEqual({ 201: RACERS })
    expect(new Set(retries.map(({ body }) => body.code)).size).toBe(1)
    expect(statusCounts(await race())).toEqual({ 201: 2, 409: RACERS - 2 })
  })

  test("one code entered at two tills is accepted once", async () => {
    const { merchant, campaign } = await openShop(server)
    const { code } = (await buy(await userWith(server, 100), campaign)).body
    const replies = await inParallel(RACERS, (index) => redeem(either(merchant, index), code))
    expect(statusCounts(replies)).toEqual({ 200: 1, 409: RACERS - 1 })
  })

  test("no voucher both expires and is redeemed, even if the clocks disagree", async () => {
    const merchant = await server.user({ role: "merchant" })
    const user = await userWith(server, RACERS * 100)
    const sold = await inParallel(RACERS, async () => buy(user, await publish(server, merchant)))
    const [replies] = await Promise.all([
      inParallel(RACERS, (index) => redeem(merchant.at(second.url), sold[index].body.code)),
      expireVouchers({ ...server.deps, clock: testClock(Date.now() + 49 * HOUR) }),
    ])
    const { items } = (await user.get("/vouchers")).body
    expect(sold.map(({ body }) => items.find(({ id }) => id === body.id).status)).toEqual(
      replies.map((reply) => ({ ok: "redeemed", voucher_expired: "expired" })[outcomeOf(reply)]),
    )
  })

  test("a voucher redeemed during its holder's account deletion is kept only if accepted", async () => {
    const { merchant, campaign } = await openShop(server, { stock: RACERS })
    const holders = await inParallel(RACERS, () => userWith(server, 100))
    const purchases = await inParallel(RACERS, (index) => buy(holders[index], campaign))

    const [redemptions, deletions] = await Promise.all([
      inParallel(RACERS, (index) => redeem(merchant.at(second.url), purchases[index].body.code)),
      inParallel(RACERS, (index) => holders[index].delete("/me")),
    ])

    const acceptedCount = redemptions.filter(({ status }) => status === 200).length
    const { total } = (await merchant.get(`/merchant/campaigns/${campaign.id}`)).body
    expect(statusCounts(deletions)).toEqual({ 204: RACERS })
    expect(total).toEqual({ issued: acceptedCount, redeemed: acceptedCount, expired: 0 })
  })

  test("the 20th invite is the last to pay, and everyone still signs in", async () => {
    const inviter = await server.user()
    const arrive = async (count) => {
      const verifications = await inParallel(count, () => askForCode(server))
      const replies = await inParallel(count, (index) =>
        either(server.guest(), index).post("/auth/verify", {
          ...verifications[index],
          inviteCode: inviter.inviteCode,
        }),
      )
      return replies.map(({ body }) => body.user.points).toSorted()
    }
    expect(await arrive(19)).toEqual(Array(19).fill(100))
    expect(await arrive(6)).toEqual([0, 0, 0, 0, 0, 100])
    expect(await balanceOf(inviter)).toBe(2000)
  })

  test("killing it amid purchases and redemptions loses and doubles nothing", async () => {
    const ROUNDS = 8
    const { merchant, campaign } = await openShop(server, { limitPerPerson: 2 * ROUNDS })
    const users = await inParallel(RACERS, () => userWith(server, 2 * ROUNDS * 100))
    const shop = async (url, user, onReply) => {
      for (let round = 0; round < ROUNDS; round += 1) {
        const key = `${user.id}:${round}`
        const bought = await buy(user.at(url), campaign, { key })
        onReply(bought)
        onReply(await redeem(merchant.at(url), bought.body.code, key))
      }
    }

    const confirmed = []
    const killMidway = ({ body }) => {
      if (confirmed.push(body) === 4 * RACERS) second.stop("SIGKILL")
    }
    const runs = await Promise.allSettled(users.map((user) => shop(second.url, user, killMidway)))
    expect(runs.map(({ status }) => status)).toContain("rejected")
    const kept = await server.query("select id, status from vouchers")
    for (const { id, status } of confirmed) {
      const expected = status === "redeemed" ? status : expect.stringMatching(/issued|redeemed/)
      expect(kept).toContainEqual({ id, status: expected })
    }
    expect(await discrepancies(server)).toEqual([])

    const retries = []
    await Promise.all(users.map((user) => shop(server.url, user, (reply) => retries.push(reply))))
    expect(statusCounts(retries)).toEqual({ 200: RACERS * ROUNDS, 201: RACERS * ROUNDS })
    expect(await Promise.all(users.map(balanceOf))).toEqual(users.map(() => ROUNDS * 100))
  })
})
