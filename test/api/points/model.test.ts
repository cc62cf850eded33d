import { isDeepStrictEqual } from "node:util"
import { HOUR } from "@meydan/contracts"
import fc from "fast-check"
import { expect, test } from "vitest"
import { readCampaign } from "../../../server/src/features/shops/campaigns/read.ts"
import { holds } from "../../support/property.ts"
import {
  askForCode,
  grantPoints,
  balanceOf,
  buy,
  campaignDraft,
  discrepancies,
  outcomeOf,
  publish,
  redeem,
  revoke,
  userWith,
} from "../../support/rewards.ts"
import { suiteServer } from "../../support/suite.ts"
import { initialState, statesAfter, viewOf } from "./model.ts"

const server = suiteServer()

const user = fc.nat(1)
const campaign = fc.nat(1)
const pointsCost = fc.constantFrom(40, 100)
const terms = fc.record({
  pointsCost,
  stock: fc.constantFrom(null, 1, 2, 4),
  limitPerPerson: fc.constantFrom(1, 2, 5),
})
const name = fc.constantFrom(..."abcdefghij")

const kindOf = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
})
const operation = fc.oneof(
  kindOf("buy", 30, {
    user,
    campaign,
    key: name,
    pointsCost: fc.constantFrom(undefined, undefined, 40, 100),
  }),
  kindOf("earn", 16, {
    user,
    reason: fc.constantFrom("game", "game", "checkin", "task"),
    cause: name,
    amount: fc.constantFrom(20, 35),
  }),
  kindOf("redeem", 16, { pick: fc.nat(20), till: fc.constantFrom("left", "right") }),
  kindOf("edit", 7, { campaign, terms }),
  kindOf("switch", 4, { campaign, active: fc.constantFrom(true, true, false) }),
  kindOf("sweep", 4),
  kindOf("invite", 3, { user }),
  kindOf("takeDown", 1, { campaign }),
  kindOf("revoke", 1),
)
const step = fc.record({
  hours: fc.constantFrom(0, 0, 0, 1, 23, 48),
  together: fc.array(operation, { minLength: 3, maxLength: 5 }),
})

/** The model's operations and view, on the real server. */
const openWorld = async (balances, allTerms) => {
  server.clock.set(server.deps.town.time.nextMidnight(server.clock.now()))
  const merchant = await server.user({ role: "merchant" })
  const staff = await server.user({ role: "staff" })
  const users = await Promise.all(balances.map((points) => userWith(server, points)))
  const campaigns = await Promise.all(allTerms.map((each) => publish(server, merchant, each)))
  const pathOf = (index) => `/campaigns/${campaigns[index].id}`
  const sold = []

  const actions = {
    earn: ({ user, amount, reason, cause }) =>
      grantPoints(server, users[user], amount, { reason, cause }),
    invite: async ({ user }) => {
      const verification = { ...(await askForCode(server)), inviteCode: users[user].inviteCode }
      return (await server.guest().post("/auth/verify", verification)).body.user.points
    },
    buy: async ({ user, campaign, key, pointsCost }) => {
      const reply = await buy(users[user], campaigns[campaign], { key, pointsCost })
      if (reply.status === 201) sold.push({ user, key, code: reply.body.code })
      return outcomeOf(reply)
    },
    redeem: async ({ voucher, till }) => {
      const outcome = outcomeOf(await redeem(merchant, voucher?.code ?? "00000000", till))
      // A merchant who is revoked during the call gets either refusal.
      return outcome === "forbidden" ? "voucher_not_found" : outcome
    },
    edit: ({ campaign, terms }) =>
      merchant.put(pathOf(campaign), campaignDraft(server, terms)).then(outcomeOf),
    switch: ({ campaign, active }) => merchant.patch(pathOf(campaign), { active }).then(outcomeOf),
    takeDown: ({ campaign }) =>
      staff.post(`${pathOf(campaign)}/take-down`, { reason: "Uygunsuz" }).then(outcomeOf),
    revoke: () => revoke(server, merchant),
    sweep: () => server.runSchedules("expire-vouchers", "remind-of-vouchers"),
  }

  const remainingOf = async ({ id }) =>
    (await readCampaign(server.deps.db, server.clock.now(), id)).remaining
  const vouchersOf = async (holder, index) =>
    (await holder.get("/vouchers")).body.items.map(({ code, pointsCost, status }) =>
      [index, sold.find((each) => each.code === code)?.key, pointsCost, status].join(" "),
    )

  return {
    run: async (planned) => {
      const chosen = { ...planned, voucher: sold[planned.pick % sold.length] }
      return { ...chosen, outcome: await actions[chosen.kind](chosen) }
    },
    view: async () => ({
      balances: await Promise.all(users.map(balanceOf)),
      remaining: await Promise.all(campaigns.map(remainingOf)),
      vouchers: (await Promise.all(users.map(vouchersOf))).flat().toSorted(),
    }),
  }
}

const distinct = (states) =>
  [...new Set(states.map((state) => JSON.stringify(state)))].map((text) => JSON.parse(text))

test("operations that run at once act as they would in some order in the model", async () => {
  const seen = new Set()
  const balance = fc.constantFrom(40, 100, 250)
  const scenario = fc.record({
    balances: fc.tuple(balance, balance),
    allTerms: fc.tuple(terms, terms),
    steps: fc.array(step, { minLength: 8, maxLength: 8 }),
  })

  await holds(
    // A race does not repeat itself, so shrinking would only lose the case that failed.
    fc.asyncProperty(fc.noShrink(fc.noBias(scenario)), async ({ balances, allTerms, steps }) => {
      const world = await openWorld(balances, allTerms)
      let possible = [initialState(balances, allTerms)]
      for (const { hours, together } of steps) {
        server.clock.advance(hours * HOUR)
        const done = await Promise.all(together.map(world.run))
        const view = await world.view()
        const story = JSON.stringify({ before: possible[0], hours, done, view })
        possible = distinct(
          possible
            .flatMap((state) => statesAfter({ ...state, hour: state.hour + hours }, done))
            .filter((state) => isDeepStrictEqual(viewOf(state), view)),
        )
        expect(possible, story).not.toEqual([])
        for (const { outcome } of done) seen.add(outcome)
      }
      expect(await discrepancies(server)).toEqual([])
    }),
    15,
  )

  expect([...seen]).toEqual(
    expect.arrayContaining([
      "insufficient_points",
      "campaign_sold_out",
      "campaign_limit_reached",
      "campaign_price_changed",
      "campaign_closed",
      "voucher_used",
      "voucher_expired",
      "forbidden",
    ]),
  )
})
