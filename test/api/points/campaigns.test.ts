import { after, DAY, HOUR } from "@meydan/contracts"
import { describe, expect, test } from "vitest"
import {
  buy,
  campaignDraft,
  openShop,
  outcomeOf,
  publish,
  redeem,
  userWith,
} from "../../support/rewards.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()

const listed = async (query) =>
  (await server.guest().get(`/campaigns?${query}`)).body.items.map(({ id }) => id)

describe("a merchant", () => {
  test("cannot publish more than 120 campaigns a day", async () => {
    const { merchant } = await openShop(server)
    await server.query("update quotas set used = 119 where key = $1", [`campaigns:${merchant.id}`])

    expect((await merchant.post("/campaigns", campaignDraft(server))).status).toBe(201)
    expect((await merchant.post("/campaigns", campaignDraft(server))).status).toBe(429)
  })

  test("can publish before filling in the business page, which then shows on the campaign", async () => {
    const { merchant, campaign } = await openShop(server)
    expect(campaign).toMatchObject({
      active: true,
      merchantId: merchant.id,
      limitPerPerson: 1,
      remaining: null,
      shop: { name: null },
    })
    const page = {
      name: "Çınaraltı",
      category: "cafe",
      address: "İskele Meydanı 1",
      point: { lat: 40.15, lng: 26.4 },
    }
    await merchant.put("/merchant/shop", page)
    expect((await server.guest().get(`/campaigns/${campaign.id}`)).body.shop).toMatchObject(page)
    expect((await server.guest().get(`/shops/${campaign.shop.id}`)).body).toMatchObject(page)
  })

  test.each([
    ["pointsCost", 0],
    ["pointsCost", 1.5],
    ["pointsCost", 2 ** 40],
    ["stock", 0],
    ["limitPerPerson", 0],
    ["title", " "],
    ["validUntil", "2020-01-01T00:00:00Z"],
  ])("is told beside the field that %s cannot be %j", async (field, value) => {
    const merchant = await server.user({ role: "merchant" })
    const { error } = await publish(server, merchant, { [field]: value })
    expect(Object.keys(error.details.fields)).toEqual([field])
  })

  test("cannot cut the stock below what was sold", async () => {
    const { merchant, campaign } = await openShop(server, { limitPerPerson: 2 })
    const user = await userWith(server, 200)
    await buy(user, campaign)
    await buy(user, campaign)
    const edit = (stock) => merchant.put(`/campaigns/${campaign.id}`, { ...campaign, stock })
    expect((await edit(1)).body.error.details.fields.stock).toContain("(2)")
    expect((await edit(2)).body).toMatchObject({ state: "soldOut", remaining: 0 })
  })

  test("pauses and resumes a campaign", async () => {
    const { merchant, campaign } = await openShop(server)
    const user = await userWith(server, 100)
    await merchant.patch(`/campaigns/${campaign.id}`, { active: false })
    expect(await listed(`shopId=${campaign.shop.id}`)).toEqual([])
    expect(outcomeOf(await buy(user, campaign))).toBe("campaign_closed")
    await merchant.patch(`/campaigns/${campaign.id}`, { active: true })
    expect(outcomeOf(await buy(user, campaign))).toBe("ok")
  })

  test("cannot touch another's campaign, and a resident cannot publish", async () => {
    const { campaign } = await openShop(server)
    const rival = await server.user({ role: "merchant" })
    const replies = [
      await rival.put(`/campaigns/${campaign.id}`, campaignDraft(server)),
      await rival.patch(`/campaigns/${campaign.id}`, { active: false }),
      await rival.get(`/merchant/campaigns/${campaign.id}`),
      await rival.post(`/campaigns/${campaign.id}/take-down`, { reason: "Rakibim" }),
      await (await server.user()).post("/campaigns", campaignDraft(server)),
    ]
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 403, 403])
  })

  test("sees vouchers counted by the town's day, and nothing of their holders", async () => {
    server.clock.set("2026-04-01T00:30:00+03:00")
    const { merchant, campaign } = await openShop(server, { limitPerPerson: 2 })
    const user = await userWith(server, 200)
    await buy(user, campaign)
    const { code } = (await buy(user, campaign)).body
    server.clock.advance(DAY)
    const receipt = await redeem(merchant, code)
    server.clock.advance(DAY)

    const { body } = await merchant.get(`/merchant/campaigns/${campaign.id}`)
    expect(body.total).toEqual({ issued: 2, redeemed: 1, expired: 1 })
    expect(body.days.slice(-3)).toEqual([
      { day: "2026-04-01", issued: 2, redeemed: 0, expired: 0 },
      { day: "2026-04-02", issued: 0, redeemed: 1, expired: 0 },
      { day: "2026-04-03", issued: 0, redeemed: 0, expired: 1 },
    ])
    for (const secret of [user.id, user.address, "Deniz"]) {
      expect(JSON.stringify([body, receipt.body])).not.toContain(secret)
    }
  })
})

test("staff take a campaign down for good, on record, and its vouchers stay valid", async () => {
  const { merchant, campaign } = await openShop(server)
  const voucher = (await buy(await userWith(server, 100), campaign)).body
  const staff = await server.user({ role: "staff" })
  const path = `/campaigns/${campaign.id}`
  await staff.post(`${path}/take-down`, { reason: "Yanıltıcı açıklama" })
  await staff.post(`${path}/take-down`, { reason: "İkinci kez" })

  expect((await server.guest().get(path)).status).toBe(404)
  expect(outcomeOf(await merchant.patch(path, { active: true }))).toBe("campaign_taken_down")
  expect((await merchant.get("/notifications")).body.items).toMatchObject([
    { body: { tr: "Yanıltıcı açıklama" } },
  ])
  expect(await server.query("select action from staff_actions")).toEqual([
    { action: "campaign.taken_down" },
  ])
  expect(outcomeOf(await redeem(merchant, voucher.code))).toBe("ok")
})

describe("a resident", () => {
  test("lists what they can afford, and no campaign past its end", async () => {
    const validUntil = after(server.clock.now(), HOUR)
    const { merchant, campaign: cheap } = await openShop(server, { pointsCost: 40, validUntil })
    const dear = await publish(server, merchant, { pointsCost: 41 })
    const ofShop = `shopId=${cheap.shop.id}`
    expect(await listed(`${ofShop}&maxCost=40`)).toEqual([cheap.id])
    server.clock.advance(HOUR)
    expect(await listed(ofShop)).toEqual([dear.id])
  })

  test("is shown the nearest reward that they could still buy", async () => {
    const { merchant, campaign: near } = await openShop(server, { pointsCost: 9030, stock: 1 })
    const far = await publish(server, merchant, { pointsCost: 9500 })
    await publish(server, merchant, { pointsCost: 8999 })
    const [user, rich] = [await userWith(server, 9000), await userWith(server, 20_000)]
    const nearestTo = async (who) => (await who.get("/campaigns/nearest-reward")).body.campaign.id
    expect(await nearestTo(user)).toBe(near.id)
    expect(await nearestTo(rich)).toBe(far.id)
    await buy(rich, near)
    expect(await nearestTo(user)).toBe(far.id)
  })
})
