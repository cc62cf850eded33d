import { HOUR } from "@meydan/contracts"
import { scene } from "../browser/scene.ts"
import { buy, redeem } from "../support/rewards.ts"

const press =
  (...keys) =>
  async (page, t) => {
    for (const key of keys) {
      const name = typeof key === "string" ? t(key) : key
      await page.getByRole("button", { name }).first().click()
    }
  }

const campaignCosting = async (server, cost) =>
  (await server.guest().get("/campaigns")).body.items.find(({ pointsCost }) => pointsCost === cost)
const campaign = (cost) => async (server) => `campaigns/${(await campaignCosting(server, cost)).id}`

const TEA = /bardak çay|glass of tea/
const resident = { as: "resident", conditions: { position: { lat: 40.1467, lng: 26.4086 } } }

scene("rewards", { ...resident, open: "rewards", height: 1500, states: true })
scene("rewards-guest", { open: "rewards" })
scene("rewards-history", { ...resident, open: "points" })
scene("rewards-badges", { ...resident, open: "badges" })
scene("rewards-invite", { ...resident, open: "invite" })

scene("campaigns", { ...resident, open: "campaigns", states: true })
scene("campaign", { ...resident, open: campaign(100), height: 1050 })
scene("campaign-short", { ...resident, open: campaign(600), steps: press("shops_redeem") })
scene("campaign-confirm", { ...resident, open: campaign(100), steps: press("shops_redeem") })
scene("campaign-bought", {
  ...resident,
  open: campaign(100),
  steps: press("shops_redeem", /100 puanla|Spend 100/),
})
scene("shop", {
  open: async (server) => `shops/${(await campaignCosting(server, 60)).shop.id}`,
  height: 1050,
})
scene("wallet", {
  ...resident,
  states: true,
  open: async (server) => {
    const { code } = (await buy(await server.as("resident"), await campaignCosting(server, 100)))
      .body
    await redeem(await server.as("baker"), code)
    return "wallet"
  },
})

scene("staff-campaigns", { as: "staff", open: "staff/campaigns" })
scene("staff-take-down", { as: "staff", open: "staff/campaigns", steps: press("shops_take_down") })

const merchant = { as: "merchant", open: "merchant" }

scene("merchant", { ...merchant, states: true })
scene("merchant-page", { ...merchant, height: 1050, steps: press("merchant_page") })
scene("merchant-editor", { ...merchant, height: 1200, steps: press("merchant_new") })
scene("merchant-figures", { ...merchant, steps: press(TEA) })
scene("merchant-counter", { ...merchant, steps: press("merchant_counter") })

const VERDICTS = {
  accepted: () => {},
  used: async (server, code) => redeem(await server.as("merchant"), code),
  expired: (server) =>
    server.query("update vouchers set expires_at = $1", [new Date(server.clock.now() - HOUR)]),
  "not-found": (server, code) => server.query("delete from vouchers where code = $1", [code]),
}
for (const [verdict, prepare] of Object.entries(VERDICTS)) {
  scene(`merchant-${verdict}`, {
    ...merchant,
    open: "merchant/redeem",
    steps: async (page, t, server) => {
      const [{ code }] = (await (await server.as("resident")).get("/vouchers")).body.items
      await prepare(server, code)
      await page.field(t("merchant_code")).fill(code)
      await page.button(t("merchant_redeem")).click()
    },
  })
}
