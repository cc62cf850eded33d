import { expect, test } from "../browser/fixtures.ts"
import { createGameDriver } from "../browser/games.ts"
import { createTranslator } from "../browser/scene.ts"
import { codeSentTo, discrepancies, publish } from "../support/rewards.ts"

test.use({ town: { sample: false } })

test("the whole loop: invite, check-in, task, three games, voucher, counter", async ({
  phone,
  server,
}) => {
  test.slow()
  const inviter = await server.as("resident")
  const campaign = await publish(server, await server.as("merchant"), { pointsCost: 160 })
  const { lat, lng } = (await inviter.get("/places?q=cuma pazarı")).body[0]
  const address = "newcomer@example.org"
  const page = await phone({
    lang: "en",
    open: `sign-in/${inviter.inviteCode}`,
    conditions: { position: { lat, lng } },
  })
  const pressButton = (name) => page.getByRole("button", { name }).click()

  await test.step("signs up with an invite code", async () => {
    await page.radio("E-mail").click()
    await page.field("E-mail address").fill(address)
    await page.button("Send code").click()
    await expect(page.field("Invite code")).toHaveValue(inviter.inviteCode)
    await page.field("Sign-in code").fill(codeSentTo(server, address))
    await page.button("Sign in").click()
    await page.field("Your name").fill("Bora")
    await page.button("Continue").click()
    await expect(page.button("100 points")).toBeVisible()
  })
  const user = await server.user({ address })

  await test.step("checks in, which completes a task", async () => {
    await page.openLink("tasks")
    await pressButton("Drop by the market")
    await pressButton("Open the next place")
    await page.button("Visited").click()
    await expect(page.text("You visited on")).toBeVisible()
    await page.button("Back").click()
    await expect(page.text("Complete · 10 points")).toBeVisible()
  })

  await test.step("plays each game", async () => {
    const driver = createGameDriver(page, createTranslator("en"), server, user.id)
    await page.openLink("rewards")
    await pressButton("Where Is This?")
    await driver.completePlaceRound((await driver.startRound("place")).places.length)
    await pressButton("Next game")
    await driver.submitGuess((await driver.startRound("word")).answer, "en")
    await pressButton("Next game")
    await driver.rotateTiles((await driver.startRound("line")).solution)
    await expect(page.text("You earned 15 points")).toBeVisible()
  })

  await test.step("buys a voucher, which the merchant redeems", async () => {
    await page.openLink(`campaigns/${campaign.id}`)
    await page.button("Redeem").click()
    await page.button("Spend 160 points").click()
    const code = await page.getByTestId("shown-code").textContent()
    const merchantPage = await phone({ as: "merchant", lang: "en", open: "merchant/redeem" })
    await merchantPage.field("Voucher code").fill(code)
    await merchantPage.button("Redeem").click()
    await expect(merchantPage.heading("Voucher accepted")).toBeVisible()
  })

  await test.step("has one ledger entry per award and purchase", async () => {
    // The score of a pin in the map's centre depends on the day's places. A score of 0 has no entry.
    const placeScore = (await user.get("/games")).body[0].today.score
    const expected = [100, 20, 10, placeScore, 15, 15, -160].filter((amount) => amount !== 0)
    const entries = (await user.get("/points")).body.items.toReversed()
    expect(entries.map(({ amount }) => amount)).toEqual(expected)
    expect(await discrepancies(server)).toEqual([])

    await page.openLink("rewards")
    await expect(page.getByTestId("balance")).toHaveText(String(placeScore))
  })

  await test.step("sees each history label with one prefix", async () => {
    await page.openLink("points")
    for (const prefix of ["Invite", "Visit", "Task", "Game", "Voucher"]) {
      await expect(page.text(new RegExp(`^${prefix}: [^:]+$`))).toBeVisible()
    }
  })
})
