import { MINUTE, SECOND } from "@meydan/contracts"
import { expect, test } from "../browser/fixtures.ts"
import { messagesTo, openNeed, postNeed } from "../support/blood.ts"

const HOSPITAL = "Mehmet Akif Ersoy Devlet Hastanesi"

test.use({ town: { sample: false } })

test("acceptance check 8: Blood request verification", async ({ phone, server }) => {
  const donor = await phone({ as: "donor", lang: "en" })
  const requester = await phone({ as: "resident", lang: "en", open: "blood/new" })
  for (const choice of ["0−", HOSPITAL, "6 hours"]) await requester.radio(choice).click()
  await requester.field("Contact phone").fill("0532 123 45 67")
  await requester.button("Send for checking").click()
  await expect(requester.text("Awaiting check")).toBeVisible()

  const staff = await phone({ as: "staff", lang: "en", open: "staff/blood" })
  await expect(staff.text("1 donor will be told")).toBeVisible()
  await staff.button("Verify").click()
  await staff.button("Verify and alert").click()

  await expect(donor.text("Blood is urgently needed")).toBeVisible()
  const [request] = (await server.guest().get("/blood-requests")).body
  expect(request).toMatchObject({ status: "open", bloodGroup: "0-" })
  expect(server.sent.filter(({ title }) => title === "Blood is urgently needed")).toMatchObject([
    { channel: "push", link: `blood/${request.id}` },
  ])

  await donor.text("Your blood is needed").click()
  await donor.button("I can donate").click()
  await donor.button("Yes, I am coming").click()
  await donor.button("Call").click()
  expect((await donor.handovers())[0].text).toBe("tel:+905321234567")

  await expect(requester.text("Mert Demir")).toBeVisible()
  await expect(requester.text("1 donor was told")).toBeVisible()
  await requester.button("Mark as fulfilled").click()
  await requester.button("Close it").click()
  await expect(donor.text("No longer needed")).toBeVisible()

  await donor.button("I donated").click()
  await donor.radio("90 days (men)").click()
  await donor.button("Confirm").click()
  await expect(donor.text("15 June 2026")).toBeVisible()
})

test("a guest who can donate signs in, and goes on to the self-check", async ({
  phone,
  server,
}) => {
  await openNeed(server)
  const guest = await phone({ lang: "en", open: "blood" })
  await guest.button("I can donate: Deniz Hastanesi").click()

  const { address } = await server.user({ address: "+905330000001" })
  await guest.getByRole("textbox").fill("533 000 00 01")
  await guest.getByRole("textbox").press("Enter")
  const code = () => server.sent.find(({ to }) => to === address)?.text.match(/\d{6}/)[0]
  await expect.poll(code).toBeTruthy()
  await guest.field("Sign-in code").fill(code())
  await guest.button("Sign in").click()

  await guest.button("Yes, I am coming").click()
  await expect(guest.text("0532 123 45 67")).toBeVisible()
})

test("a tapped push opens its request and is marked as read", async ({ phone, server }) => {
  const { id } = await openNeed(server)
  await server.jobsDone()
  const page = await phone({ as: "donor", lang: "en" })
  await expect(page.button("Notifications, 1 unread")).toBeVisible()

  await page.evaluate((link) => window.phone.tapPush({ title: "", body: "", link }), `blood/${id}`)
  await expect(page.button("I can donate")).toBeVisible()
  await page.button("Back").click()
  await expect(page.button("Notifications")).toBeVisible()
})

test("a donor who revokes push permission is alerted by e-mail", async ({ phone, server }) => {
  const countDevices = async () => (await server.query("select from devices")).length
  const page = await phone({ as: "donor", lang: "en" })
  await expect.poll(countDevices).toBe(1)
  await page.change({ pushPermission: "denied" })
  await page.restart()
  await expect.poll(countDevices).toBe(0)

  await openNeed(server)
  expect(await messagesTo(server, await server.as("donor"))).toMatchObject([{ channel: "mail" }])
})

test("a request that has been pending for 10 minutes shows the duty phone", async ({
  phone,
  server,
}) => {
  server.deps.town.dutyPhone = "+902860000000"
  const { id } = await postNeed(server, { owner: await server.as("resident") })
  server.clock.advance(10 * MINUTE)
  const page = await phone({ as: "resident", lang: "en", open: `blood/${id}` })

  await page.button("Call 0286 000 00 00").click()
  expect((await page.handovers())[0].text).toBe("tel:+902860000000")
})

test("a donor who reopens a request can reveal the number again", async ({ phone, server }) => {
  const { path } = await openNeed(server)
  await (await server.as("donor")).post(`${path}/offers`)
  const page = await phone({ as: "donor", lang: "en" })

  await page.text("They are expecting you").click()
  await page.button("Show the number").click()
  await expect(page.text("0532 123 45 67")).toBeVisible()
})

test("a request that returns to verification stops offering donation", async ({
  phone,
  server,
}) => {
  const { id, path, owner } = await openNeed(server)
  const prepare = (newPage) => newPage.clock.install()
  const page = await phone({ as: "donor", lang: "en", open: `blood/${id}`, prepare })
  await expect(page.button("I can donate")).toBeVisible()

  await owner.patch(path, { bloodGroup: "A+" })
  await page.clock.fastForward(10 * SECOND)
  await expect(page.text("This request is not published")).toBeVisible()
  await expect(page.button("I can donate")).toHaveCount(0)
})

test("Home hides the banner once the donor pauses alerts", async ({ phone, server }) => {
  const donor = await server.as("donor")
  const { path } = await openNeed(server)
  await donor.post(`${path}/offers`)
  await donor.patch(`${path}/offers/mine`, { status: "donated" })
  await openNeed(server)
  const page = await phone({ as: "donor", lang: "en" })
  await expect(page.text("Your blood is needed")).toBeVisible()

  await page.openLink("donor")
  await page.getByRole("switch", { name: /^Pause alerts/ }).click()
  await page.button("Back").click()
  await expect(page.getByText("Your blood is needed")).toHaveCount(0)
})

test("the list shows the requester their own pending request", async ({ phone, server }) => {
  await postNeed(server, { owner: await server.as("resident") })
  const page = await phone({ as: "resident", lang: "en", open: "blood" })
  await expect(page.button(/Deniz Hastanesi.*Awaiting check/s)).toBeVisible()
})

test.describe("in a town without push", () => {
  test.use({ town: { sample: false, ports: { push: undefined } } })

  test("a new donor's open app learns of a request by itself", async ({ phone, server }) => {
    const prepare = (page) => page.clock.install()
    const page = await phone({ as: "resident", lang: "en", open: "donor", prepare })
    await page.radio("A+").click()
    await expect(page.button("Save")).toBeDisabled()
    await page.getByRole("checkbox").click()
    await page.getByRole("switch").click()
    await page.button("Save").click()
    await expect(page.text("Consent given on 17 March 2026")).toBeVisible()
    await page.button("Back").click()

    await openNeed(server, { bloodGroup: "AB+" })
    await server.jobsDone()
    await page.clock.fastForward(31 * SECOND)
    await page.button("Notifications, 1 unread").click()
    await page.getByRole("button", { name: /Blood is urgently needed.*New/s }).click()
    await expect(page.button("I can donate")).toBeVisible()
    await page.openLink("home")
    await expect(page.button("Notifications")).toBeVisible()
    await expect(page.text("Your blood is needed")).toBeVisible()
  })
})
