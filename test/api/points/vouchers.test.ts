import { HOUR, MINUTE } from "@meydan/contracts"
import { describe, expect, test } from "vitest"
import { inParallel, statusCounts } from "../../support/http.ts"
import {
  balanceOf,
  buy,
  discrepancies,
  openShop,
  outcomeOf,
  publish,
  redeem,
  revoke,
  userWith,
} from "../../support/rewards.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()

/** A shop, and a resident who has paid 100 of 300 points for one of its vouchers. */
const sale = async (changes) => {
  const { merchant, campaign } = await openShop(server, changes)
  const user = await userWith(server, 300)
  return { merchant, campaign, user, voucher: (await buy(user, campaign, { key: "first" })).body }
}
const walletOf = async (user) => (await user.get("/vouchers")).body.items

describe("buying", () => {
  test("gives eight digits that last 48 hours, once a person unless the shop allows more", async () => {
    const { user, campaign, voucher } = await sale()
    expect(voucher).toMatchObject({ status: "issued", code: expect.stringMatching(/^\d{8}$/) })
    expect(Date.parse(voucher.expiresAt) - Date.parse(voucher.issuedAt)).toBe(48 * HOUR)
    expect(outcomeOf(await buy(user, campaign))).toBe("campaign_limit_reached")
    expect(await balanceOf(user)).toBe(200)
  })

  test("says how many points are missing, and takes none", async () => {
    const { campaign } = await openShop(server)
    const user = await userWith(server, 80)
    expect((await buy(user, campaign)).body.error.message).toContain("20 more")
    expect(await balanceOf(user)).toBe(80)
  })

  test("again with the same key returns the same voucher, even after the campaign stops", async () => {
    const { merchant, campaign, user, voucher } = await sale({ limitPerPerson: 3 })
    expect((await buy(user, campaign, { key: "first" })).body).toEqual(voucher)
    await merchant.patch(`/campaigns/${campaign.id}`, { active: false })
    expect((await buy(user, campaign, { key: "first" })).body).toEqual(voucher)
    const other = await publish(server, merchant)
    expect(outcomeOf(await buy(user, other, { key: "first" }))).toBe("purchase_key_reused")
    expect(await balanceOf(user)).toBe(200)
  })

  test("asks again if the price changed, while sold vouchers keep their terms", async () => {
    const { merchant, campaign, user, voucher } = await sale({ limitPerPerson: 2 })
    await merchant.put(`/campaigns/${campaign.id}`, { ...campaign, title: "Su", pointsCost: 150 })
    expect((await buy(user, campaign, { pointsCost: 100 })).body.error).toMatchObject({
      code: "campaign_price_changed",
      details: { pointsCost: 150 },
    })
    expect((await buy(user, campaign, { pointsCost: 150 })).body.title).toBe("Su")
    expect((await redeem(merchant, voucher.code)).body).toMatchObject({
      title: "Bir bardak çay",
      pointsCost: 100,
    })
  })
})

describe("at the counter", () => {
  test("a code may have spaces and dashes, a retry succeeds and a second entry says when", async () => {
    const { merchant, voucher } = await sale()
    const typed = voucher.code.replace(/(..)(..)(....)/, " $1-$2 $3")
    const first = (await redeem(merchant, typed, "till")).body
    expect(first.status).toBe("redeemed")
    server.clock.advance(MINUTE)
    expect((await redeem(merchant, voucher.code, "till")).body).toEqual(first)
    expect((await redeem(merchant, voucher.code)).body.error).toMatchObject({
      code: "voucher_used",
      details: { at: first.redeemedAt },
    })
  })

  test("another merchant's code reads as not found, and a resident cannot redeem", async () => {
    const { user, voucher } = await sale()
    const rival = await server.user({ role: "merchant" })
    expect(outcomeOf(await redeem(rival, voucher.code))).toBe("voucher_not_found")
    expect(outcomeOf(await redeem(user, voucher.code))).toBe("forbidden")
    expect(await walletOf(user)).toEqual([voucher])
  })

  test("wrong guesses are limited, and real codes do not count as guesses", async () => {
    const { merchant, voucher } = await sale()
    const entries = await inParallel(20, () => redeem(merchant, voucher.code))
    expect(statusCounts(entries)).toEqual({ 200: 1, 409: 19 })
    const { code: foreign } = (await sale()).voucher
    const guesses = await inParallel(20, () => redeem(merchant, foreign))
    expect(statusCounts(guesses)).toEqual({ 404: 15, 429: 5 })
    expect((await redeem(merchant, voucher.code)).status).toBe(429)
    server.clock.advance(10 * MINUTE)
    expect((await redeem(merchant, voucher.code)).status).toBe(409)
  })
})

describe("an unused voucher", () => {
  test("brings one reminder, 6 hours before it expires", async () => {
    const { user } = await sale()
    const reminders = async () => {
      await inParallel(2, () => server.runSchedules("remind-of-vouchers"))
      return (await user.get("/notifications")).body.items
    }
    server.clock.advance(42 * HOUR - 1)
    expect(await reminders()).toEqual([])
    server.clock.advance(1)
    expect(await reminders()).toMatchObject([{ link: "wallet" }])
    expect(await reminders()).toHaveLength(1)
  })

  test("expires without waiting for a job, is not refunded, and returns to stock once", async () => {
    const { merchant, campaign, user, voucher } = await sale({ stock: 1 })
    const offer = async () => (await user.get(`/campaigns/${campaign.id}`)).body
    server.clock.advance(48 * HOUR - 1)
    expect(await offer()).toMatchObject({ remaining: 0, held: 1 })
    server.clock.advance(1)
    expect(await offer()).toMatchObject({ remaining: 1, held: 0 })
    expect(await walletOf(user)).toMatchObject([{ status: "expired" }])
    expect(outcomeOf(await redeem(merchant, voucher.code))).toBe("voucher_expired")
    expect(outcomeOf(await buy(user, campaign))).toBe("ok")

    server.clock.advance(48 * HOUR)
    await inParallel(3, () => server.runSchedules("expire-vouchers"))
    expect(await offer()).toMatchObject({ remaining: 1 })
    expect(await balanceOf(user)).toBe(100)
  })

  test("is refunded when its merchant is revoked, unlike a used or an expired one", async () => {
    const { merchant, campaign, user } = await sale({ limitPerPerson: 3 })
    server.clock.advance(48 * HOUR)
    await redeem(merchant, (await buy(user, campaign)).body.code)
    server.clock.advance(MINUTE)
    await buy(user, campaign)
    await inParallel(2, () => revoke(server, merchant))

    const statuses = (await walletOf(user)).map(({ status }) => status)
    expect(statuses).toEqual(["refunded", "redeemed", "expired"])
    expect(await balanceOf(user)).toBe(100)
    expect((await user.get("/points/standing")).body.earned).toBe(300)
    expect(outcomeOf(await buy(user, campaign))).toBe("campaign_closed")
    expect((await user.get(`/shops/${campaign.shop.id}`)).status).toBe(404)
    expect(await discrepancies(server)).toEqual([])
  })
})
