import { randomUUID } from "node:crypto"
import { after, DAY, INVITE_POINTS, shiftDay } from "@meydan/contracts"
import { and, inArray, lt } from "drizzle-orm"
import type { Deps } from "../../server/src/core/deps.ts"
import { found } from "../../server/src/core/errors.ts"
import { campaigns } from "../../server/src/db/schema/shops.ts"
import { awardPoints } from "../../server/src/features/points/index.ts"
import { saveShop } from "../../server/src/features/shops/business/page.ts"
import { publishCampaign } from "../../server/src/features/shops/campaigns/write.ts"
import { buyVoucher } from "../../server/src/features/shops/vouchers/buy.ts"
import { redeemVoucher } from "../../server/src/features/shops/vouchers/redeem.ts"
import type { Caller } from "../../server/src/http/endpoint.ts"
import type { SamplePart } from "./part.ts"
import { samplePerson } from "./people.ts"
import { OTHER_SHOPS, type SampleShop, TEA_GARDEN } from "./shops-texts.ts"
import { earlier, upload } from "./tools.ts"

/** The teas that other people bought, by how many hours ago. Every fifth was never fetched. */
const TEAS_SOLD = [164, 140, 139, 116, 92, 91, 90, 68, 67, 44, 43, 42, 41, 20, 19, 1]

const GAMES = [
  { label: { tr: "Günün Kelimesi", en: "Word of the Day" }, scores: [15, 12, 12] },
  { label: { tr: "Burası Neresi?", en: "Where Is This?" }, scores: [18, 14, 19] },
]

const inAMonth = ({ clock, town: { time } }: Deps): Date =>
  time.instantOf(shiftDay(time.dayOf(clock.now()), 30), "22:00")

const pay = (deps: Deps, award: Parameters<typeof awardPoints>[2]): Promise<number> =>
  deps.db.transaction((tx) => awardPoints(deps, tx, award))

const buy = (deps: Deps, buyer: Caller, campaignId: string): Promise<{ code: string }> =>
  buyVoucher(deps, buyer, { campaignId, key: randomUUID(), agreedCost: null })

type OpenedShop = { merchant: Caller; campaignIds: string[] }

const openShop = async (deps: Deps, shop: SampleShop): Promise<OpenedShop> => {
  const [login, displayName] = shop.owner
  const merchant = await samplePerson(deps, login, { displayName, role: "merchant" })
  await saveShop(deps, merchant, {
    ...shop.page,
    pictureId: await upload(deps, merchant, shop.picture),
  })
  const campaignIds = []
  for (const { hoursAgo, picture, ...offer } of shop.offers) {
    const draft = {
      ...offer,
      pictureId: picture ? await upload(deps, merchant, picture) : null,
      validUntil: inAMonth(deps).toISOString(),
    }
    campaignIds.push((await publishCampaign(earlier(deps, hoursAgo), merchant, draft, "tr")).id)
  }
  return { merchant, campaignIds }
}

const sellTeas = async (
  deps: Deps,
  seller: Caller,
  teaId: string,
  buyers: Caller[],
): Promise<void> => {
  const label = { tr: "Şehir turu", en: "A tour of the town" }
  for (const { id: userId } of buyers) {
    await pay(earlier(deps, 8 * 24), {
      userId,
      amount: 300,
      reason: "task",
      cause: "sample",
      label,
    })
  }
  for (const [index, hoursAgo] of TEAS_SOLD.entries()) {
    const then = earlier(deps, hoursAgo)
    const { code } = await buy(then, found(buyers.slice(index % buyers.length)), teaId)
    if (index % 5 !== 2) await redeemVoucher(then, seller, code, randomUUID())
  }
}

/** An invite, a three-day streak, and a tea that is waiting to be fetched. */
const giveHistory = async (deps: Deps, resident: Caller, teaId: string): Promise<void> => {
  const userId = resident.id
  await pay(earlier(deps, 70), {
    userId,
    amount: INVITE_POINTS,
    reason: "invite",
    cause: "friend:1",
    label: { tr: "Arkadaşınız katıldı", en: "A friend joined" },
  })
  for (const daysAgo of [3, 2, 1]) {
    for (const { label, scores } of GAMES) {
      const score = { userId, amount: scores[daysAgo - 1] ?? 0, cause: randomUUID(), label }
      await pay(earlier(deps, daysAgo * 24), { ...score, reason: "game" })
    }
  }
  await buy(earlier(deps, 16), resident, teaId)
}

export const shops: SamplePart = {
  seed: async (deps, { merchant, resident }) => {
    const teaId = found((await openShop(deps, TEA_GARDEN)).campaignIds)
    const others = await Promise.all(OTHER_SHOPS.map((shop) => openShop(deps, shop)))
    const shopkeepers = others.map((shop) => shop.merchant)
    await sellTeas(deps, merchant, teaId, shopkeepers)
    await giveHistory(deps, resident, teaId)
  },

  renew: async (deps) => {
    const titles = [TEA_GARDEN, ...OTHER_SHOPS].flatMap(({ offers }) =>
      offers.map(({ title }) => title),
    )
    const endsSoon = lt(campaigns.validUntil, after(deps.clock.now(), 7 * DAY))
    await deps.db
      .update(campaigns)
      .set({ validUntil: inAMonth(deps) })
      .where(and(inArray(campaigns.title, titles), campaigns.active, endsSoon))
  },
}
