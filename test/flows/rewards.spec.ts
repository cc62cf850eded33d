import { expect, test } from "../browser/fixtures.ts"
import { grantPoints, balanceOf, codeSentTo, publish } from "../support/rewards.ts"

test.use({ town: { sample: false } })

const row = (page, name) => page.getByRole("button", { name })

/** The next call to `path` reaches the server, but its reply never comes back. */
const loseReply = (page, path) =>
  page.route(
    `**${path}`,
    async (route) => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 },
  )

test("acceptance check 9: Invite reward", async ({ phone, server }) => {
  const a = await phone({ as: "resident", lang: "en", open: "invite" })
  await a.button("Share").click()
  await expect.poll(a.handovers).not.toEqual([])
  const [sharedUrl] = /\/invite\/\w+/.exec((await a.handovers())[0].text)
  const [appLink] = /meydan:[^"]+/.exec((await server.guest().get(sharedUrl)).body)

  const b = await phone({ lang: "en", open: appLink, motion: true })
  await b.radio("E-mail").click()
  await b.field("E-mail address").fill("b@example.org")
  await b.button("Send code").click()
  await expect(b.field("Invite code")).toHaveValue(appLink.slice(-6))
  await b.field("Sign-in code").fill(codeSentTo(server, "b@example.org"))
  await b.field("Invite code").fill("000000")
  await b.button("Sign in").click()
  await expect(b.text("There is no such invite code")).toBeVisible()
  await b.field("Invite code").fill(appLink.slice(-6).toLowerCase())
  const animation = b.waitForFunction(() => {
    const canvas = document.querySelector("[data-testid=celebration] canvas")
    return canvas && getComputedStyle(canvas).pointerEvents
  })
  await b.button("Sign in").click()
  expect(await (await animation).jsonValue()).toBe("none")
  await b.field("Your name").fill("Bora")
  await b.button("Continue").click()
  await expect(b.button("100 points")).toBeVisible()

  for (const [page, entry] of [
    [a, "Invite: A friend joined"],
    [b, "Invite: Welcome"],
  ]) {
    await page.openLink("rewards")
    await expect(page.text(entry)).toBeVisible()
    await expect(page.text(/^\+100$/)).toBeVisible()
  }
})

test("acceptance check 10: Voucher redemption", async ({ phone, server }) => {
  const campaign = await publish(server, await server.as("merchant"))
  const account = await server.as("resident")
  await grantPoints(server, account, 80)

  const resident = await phone({ as: "resident", lang: "en", open: "rewards" })
  await row(resident, "20 more for this reward").click()
  await resident.button("Redeem").click()
  await expect(resident.text("You do not have enough points. You need 20 more.")).toBeVisible()
  expect(await balanceOf(account)).toBe(80)

  await grantPoints(server, account, 40)
  await resident.button("Earn points").click()
  await expect(resident.getByTestId("balance")).toHaveText("120")
  await row(resident, "You can afford this reward").click()
  await resident.button("Redeem").click()
  await resident.button("Spend 100 points").click()
  const code = await resident.getByTestId("shown-code").textContent()
  await resident.button("Open my wallet").click()
  await expect(resident.text(/^(2 d|1 d 23 h) left$/)).toBeVisible()

  const merchantPage = await phone({ as: "merchant", lang: "en", open: "merchant/redeem" })
  await loseReply(merchantPage, "/vouchers/redeem")
  await merchantPage.field("Voucher code").fill(`${code.slice(0, 4)} - ${code.slice(4)}`)
  await merchantPage.button("Redeem").click()
  await expect(merchantPage.text("could not be reached")).toBeVisible()
  await merchantPage.button("Redeem").click()
  await expect(merchantPage.heading("Voucher accepted")).toBeVisible()
  await expect(merchantPage.text(campaign.title)).toBeVisible()
  await merchantPage.button("Next voucher").click()
  await merchantPage.field("Voucher code").fill(code)
  await merchantPage.button("Redeem").click()
  await expect(merchantPage.heading("Already used")).toBeVisible()

  await expect(resident.text("Redeemed")).toBeVisible()
  expect(await balanceOf(account)).toBe(20)
})

test("a purchase asks again at a new price, survives a lost reply and opens offline", async ({
  phone,
  server,
}) => {
  const merchant = await server.as("merchant")
  const campaign = await publish(server, merchant, { limitPerPerson: 2 })
  const account = await server.as("resident")
  await grantPoints(server, account, 300)

  const page = await phone({ as: "resident", lang: "en", open: `campaigns/${campaign.id}` })
  await page.button("Redeem").click()
  await merchant.put(`/campaigns/${campaign.id}`, { ...campaign, pointsCost: 120 })
  await page.button("Spend 100 points").click()
  await expect(page.text("It is now 120 points")).toBeVisible()
  await loseReply(page, `/campaigns/${campaign.id}/vouchers`)
  await page.button("Spend 120 points").click()
  await expect(page.text("could not be reached")).toBeVisible()
  await page.button("Spend 120 points").click()
  const code = await page.getByTestId("shown-code").textContent()
  expect(await balanceOf(account)).toBe(180)

  await page.waitForFunction((kept) => JSON.stringify(localStorage).includes(kept), code)
  await page.setOnline(false)
  await page.restart()
  await page.openLink("wallet")
  await expect(page.getByTestId("shown-code")).toHaveText(code)
})

test("a merchant previews, publishes and pauses a campaign, and staff take it down", async ({
  phone,
  server,
}) => {
  const page = await phone({ as: "merchant", lang: "en", open: "merchant" })
  await row(page, "Business page").click()
  await page.field("Business name").fill("Çınaraltı")
  await page.radio("Café").click()
  await page.field("Address").fill("İskele Meydanı 1")
  await page.change({ position: { lat: 40.15, lng: 26.403 } })
  await page.button("Mark on the map").click()
  await page.button("My location").click()
  await page.button("Use this location").click()
  await page.button("Save").click()
  await expect(page.heading("Çınaraltı")).toBeVisible()

  await row(page, "New campaign").click()
  await page.field("Title").fill("Limonata")
  await page.field("Description").fill("Ev yapımı.")
  await page.button("Preview").click()
  await expect(page.text("50 left")).toBeVisible()
  await page.getByRole("dialog").getByRole("button", { name: "Back" }).click()
  await page.button("Publish").click()
  await row(page, "Limonata").click()
  await page.button("Pause").click()
  await expect(page.button("Resume")).toBeVisible()
  expect((await server.guest().get("/campaigns")).body.items).toEqual([])

  const staff = await phone({ as: "staff", lang: "en", open: "staff/campaigns" })
  await staff.button("Take down: Limonata").click()
  await staff.field("Reason").fill("The offer is unclear.")
  await staff.button("Take down").click()
  await expect(staff.text(/^Taken down$/)).toBeVisible()
  await page.restart()
  await page.openLink("merchant")
  await row(page, "Limonata").click()
  await expect(page.text("The municipality took this campaign down")).toBeVisible()
})
