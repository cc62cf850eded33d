import { randomUUID } from "node:crypto"
import { after, DAY } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import { users } from "../../server/src/db/schema/accounts.ts"
import { awardPoints } from "../../server/src/features/points/index.ts"
import { closeMerchant } from "../../server/src/features/shops/index.ts"

/** Pays through the ledger, as a finished task does unless `entry` says otherwise. */
export const grantPoints = ({ deps }, user, amount, entry = {}) =>
  deps.db.transaction((tx) =>
    awardPoints(deps, tx, {
      userId: user.id,
      amount,
      reason: "task",
      cause: randomUUID(),
      label: { tr: "Deneme", en: "Trial" },
      ...entry,
    }),
  )

export const userWith = async (server, points, columns) => {
  const user = await server.user(columns)
  await grantPoints(server, user, points)
  return user
}

export const balanceOf = async (user) => (await user.get("/me")).body.points

export const campaignDraft = (server, changes) => ({
  title: "Bir bardak çay",
  description: "İnce belli bardakta.",
  pointsCost: 100,
  validUntil: after(server.clock.now(), 365 * DAY),
  ...changes,
})

export const publish = async (server, merchant, changes) =>
  (await merchant.post("/campaigns", campaignDraft(server, changes))).body

/** A new merchant with one campaign. */
export const openShop = async (server, changes) => {
  const merchant = await server.user({ role: "merchant" })
  return { merchant, campaign: await publish(server, merchant, changes) }
}

export const revoke = ({ deps }, merchant) =>
  deps.db.transaction(async (tx) => {
    await closeMerchant(deps, tx, merchant.id)
    await tx.update(users).set({ role: "resident" }).where(eq(users.id, merchant.id))
  })

export const buy = (user, campaign, { key = randomUUID(), ...body } = {}) =>
  user.post(`/campaigns/${campaign.id}/vouchers`, body, { "Idempotency-Key": key })

export const redeem = (merchant, code, key = randomUUID()) =>
  merchant.post("/vouchers/redeem", { code }, { "Idempotency-Key": key })

/** `ok`, or the refusal's code. */
export const outcomeOf = ({ body }) => body.error?.code ?? "ok"

export const codeSentTo = (server, address) =>
  /\d{6}/.exec(server.sent.find(({ to }) => to === address).text)[0]

/** What `POST /auth/verify` needs for an address, a new one by default. */
export const askForCode = async (server, address = `${randomUUID()}@example.org`) => {
  await server.guest().post("/auth/code", { address })
  return { address, code: codeSentTo(server, address) }
}

/** Everything in which balances, entries, vouchers and stock disagree with each other. */
export const discrepancies = (server) =>
  server.query(`
    select 'balance' as what, id from users
    where points <> (select coalesce(sum(amount), 0) from points_entries where user_id = users.id)
    union all
    select 'stock', id from campaigns
    where taken <> (select count(*) from vouchers
      where campaign_id = campaigns.id and status in ('issued', 'redeemed'))
    union all
    select 'spending', id from users
    where (select coalesce(sum(points_cost), 0) from vouchers
        where user_id = users.id and status <> 'refunded')
      <> (select coalesce(-sum(amount), 0) from points_entries
        where user_id = users.id and reason = 'redeem')`)
