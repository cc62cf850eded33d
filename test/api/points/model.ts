/**
 * The points loop with no database and no concurrency: one shop, a few users and campaigns, and time
 * in whole hours from a town midnight. Each operation changes the state and returns its outcome.
 */

export const initialState = (balances, campaigns) => ({
  hour: 0,
  open: true,
  users: balances.map((points) => ({ points, paid: [], gamePoints: {} })),
  campaigns: campaigns.map((terms) => ({ ...terms, active: true, takenDown: false })),
  vouchers: [],
})

const statusOf = (state, { status, boughtAt }) =>
  status === "issued" && state.hour >= boughtAt + 48 ? "expired" : status

const takenFrom = (state, campaign) =>
  state.vouchers.filter(
    (voucher) =>
      voucher.campaign === campaign && ["issued", "redeemed"].includes(statusOf(state, voucher)),
  )

const voucherOf = (state, { user, key }) =>
  state.vouchers.find((voucher) => voucher.user === user && voucher.key === key)

const changeCampaign = (state, campaign, change) => {
  if (!state.open) return "forbidden"
  if (state.campaigns[campaign].takenDown) return "campaign_taken_down"
  if ((change.stock ?? Infinity) < takenFrom(state, campaign).length) return "invalid_input"
  Object.assign(state.campaigns[campaign], change)
  return "ok"
}

const OPERATIONS = {
  earn: (state, { user, reason, cause, amount }) => {
    const account = state.users[user]
    const day = Math.floor(state.hour / 24)
    const played = account.gamePoints[day] ?? 0
    const due = reason === "game" ? Math.min(amount, 50 - played) : amount
    if (due === 0 || account.paid.includes(reason + cause)) return 0
    if (reason === "game") account.gamePoints[day] = played + due
    account.paid = [...account.paid, reason + cause].toSorted()
    account.points += due
    return due
  },

  invite: (state, { user }) => {
    state.users[user].points += 100
    return 100
  },

  buy: (state, { user, campaign, key, pointsCost }) => {
    const earlier = voucherOf(state, { user, key })
    if (earlier) return earlier.campaign === campaign ? "ok" : "purchase_key_reused"
    const terms = state.campaigns[campaign]
    const cost = terms.pointsCost
    const taken = takenFrom(state, campaign)
    if (!terms.active) return "campaign_closed"
    if (pointsCost && pointsCost !== cost) return "campaign_price_changed"
    if (taken.filter((voucher) => voucher.user === user).length >= terms.limitPerPerson) {
      return "campaign_limit_reached"
    }
    if (taken.length === terms.stock) return "campaign_sold_out"
    if (state.users[user].points < cost) return "insufficient_points"
    state.users[user].points -= cost
    state.vouchers.push({ user, campaign, key, cost, status: "issued", boughtAt: state.hour })
    state.vouchers.sort((a, b) => a.user - b.user || a.key.localeCompare(b.key))
    return "ok"
  },

  redeem: (state, { voucher: which, till }) => {
    const voucher = state.open && which && voucherOf(state, which)
    if (!voucher) return "voucher_not_found"
    if (statusOf(state, voucher) === "expired") return "voucher_expired"
    if (voucher.status === "issued") Object.assign(voucher, { status: "redeemed", till })
    return voucher.till === till ? "ok" : "voucher_used"
  },

  edit: (state, { campaign, terms }) => changeCampaign(state, campaign, terms),

  switch: (state, { campaign, active }) => changeCampaign(state, campaign, { active }),

  takeDown: (state, { campaign }) => {
    Object.assign(state.campaigns[campaign], { active: false, takenDown: true })
    return "ok"
  },

  revoke: (state) => {
    state.open = false
    for (const campaign of state.campaigns) campaign.active = false
    for (const voucher of state.vouchers.filter((each) => statusOf(state, each) === "issued")) {
      voucher.status = "refunded"
      state.users[voucher.user].points += voucher.cost
    }
  },

  sweep: () => {},
}

/** What the API should show of a state. */
export const viewOf = (state) => ({
  balances: state.users.map(({ points }) => points),
  remaining: state.campaigns.map(
    ({ stock }, campaign) => stock && stock - takenFrom(state, campaign).length,
  ),
  vouchers: state.vouchers
    .map((voucher) => `${voucher.user} ${voucher.key} ${voucher.cost} ${statusOf(state, voucher)}`)
    .toSorted(),
})

/** The states reached by each order of the operations that gives the outcomes that were seen. */
export const statesAfter = (state, operations) => {
  if (operations.length === 0) return [state]
  return operations.flatMap((operation, index) => {
    const next = structuredClone(state)
    const fits = OPERATIONS[operation.kind](next, operation) === operation.outcome
    return fits ? statesAfter(next, operations.toSpliced(index, 1)) : []
  })
}
