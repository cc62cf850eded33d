import { HOUR, metresBetween } from "@meydan/contracts"
import { createInstance } from "i18next"
import common from "../../src/locales/en/common.json" with { type: "json" }
import media from "../../src/locales/en/media.json" with { type: "json" }
import requests from "../../src/locales/en/requests.json" with { type: "json" }
import { expect, test } from "../browser/fixtures.ts"
import { fillRequest, sampleRequest, TITLE } from "../browser/requests.ts"

const translation = { ...common, ...media, ...requests }
const t = await createInstance().init({ lng: "en", resources: { en: { translation } } })

const HERE = { lat: 40.1512, lng: 26.4123 }
const NEW_REQUEST = { as: "resident", lang: "en", open: "requests/new" }

const filed = (server) => server.query("select * from civic_requests where title = $1", [TITLE])

const expectPhotosShown = async (page, count) => {
  for (let position = 1; position <= count; position += 1) {
    const photo = page.button(t("media_open", { position })).locator("img")
    await expect.poll(() => photo.evaluate((img) => img.naturalWidth)).toBeGreaterThan(0)
  }
}

/** The paths of the POSTs that the phone attempts from now on. */
const watchPosts = (page) => {
  const paths = []
  page.on("request", (call) => call.method() === "POST" && paths.push(new URL(call.url()).pathname))
  return paths
}

test("acceptance check 2: New problem request", async ({ phone, server }) => {
  const page = await phone({ ...NEW_REQUEST, conditions: { position: HERE } })
  await fillRequest(page, t)
  await page.button("Send").click()

  await expect(page.heading(TITLE)).toBeVisible()
  await expect(page.text("Submitted")).toBeVisible()
  await expectPhotosShown(page, 2)
  await expect(page.getByLabel(t("pin"))).toBeVisible()
  expect(await filed(server)).toMatchObject([{ ...HERE, kind: "problem", status: "submitted" }])
})

test("acceptance check 3: Staff changes a request", async ({ phone, server }) => {
  const { id, title } = await sampleRequest(server, { status: "submitted" })
  const owner = await phone({ as: "resident", lang: "en", open: `requests/${id}` })
  await owner.button("More actions").click()
  await owner.button("Edit").click()
  await owner.field("Description").fill("Işıkların yanındaki konteynerler.")
  await owner.button("Save").click()
  await expect(owner.button("More actions")).toBeVisible()

  const staff = await phone({ as: "staff", lang: "en", open: "staff/requests" })
  await staff.getByRole("searchbox").fill("ISIKLARIN")
  await expect(staff.getByRole("button", { name: /#\d{4}/ })).toHaveCount(1)
  await staff.text(title).click()
  await staff.button(t("answer_open")).click()
  await expect(staff.getByRole("radio")).toHaveText(["In review", "Rejected", "No change"])
  await staff.radio("In review").click()
  await staff.button("Send reply").click()
  await expect(staff.text("This field is required.")).toBeVisible()
  expect(await sampleRequest(server, { status: "submitted" })).toMatchObject({ id })

  await staff.field("Message").fill("We are on our way.")
  await staff.button("Send reply").click()
  await expect(owner.text("Your request is now: In review")).toBeVisible()
  await expect(owner.text(t("request_locked"))).toBeVisible()
  await expect(owner.button("More actions")).toHaveCount(0)
})

test("acceptance check 4: Offline request draft", async ({ phone, server }) => {
  const page = await phone(NEW_REQUEST)
  await page.getByLabel(t("pin")).waitFor()
  await page.setOnline(false)
  await fillRequest(page, t)
  await page.button(t("draft_send_later")).click()
  await expect(page.text(t("draft_waiting"))).toBeVisible()

  await page.restart()
  await page.openLink("requests")
  await expect(page.text(TITLE)).toBeVisible()
  await expect(page.button("Send again")).toBeDisabled()
  expect(await filed(server)).toEqual([])

  await page.setOnline(true)
  await page.button("Send again").click()
  await expect(page.text(t("request_sent"))).toBeVisible()
  await expect(page.getByText(TITLE)).toHaveCount(1)
  expect((await filed(server)).map((row) => row.photo_ids.length)).toEqual([2])
})

test("acceptance check 4, with the reply lost after the request was stored", async ({
  phone,
  server,
}) => {
  const page = await phone(NEW_REQUEST)
  const posts = watchPosts(page)
  await fillRequest(page, t)
  await page.route(`${server.url}/requests`, async (route) => {
    await route.fetch()
    await route.abort("connectionreset")
  })
  await page.button("Send").click()
  await expect(page.text(t("failure_title"))).toBeVisible()
  expect(await filed(server)).toHaveLength(1)

  await page.unrouteAll({ behavior: "wait" })
  await page.button("Send again").click()
  await expect(page.text(t("request_sent"))).toBeVisible()
  expect(await filed(server)).toHaveLength(1)
  expect(posts).toEqual(["/media", "/media", "/requests", "/requests"])
})

test("with location denied the pin must be moved, and a killed app keeps the draft", async ({
  phone,
  server,
}) => {
  const page = await phone({ ...NEW_REQUEST, conditions: { positionPermission: "denied" } })
  await fillRequest(page, t)
  await page.button("Send").click()
  await expect(page.text("Open the map and move the pin")).toBeVisible()

  await page.restart()
  await page.openLink("requests/new")
  await expect(page.field("Title")).toHaveValue(TITLE)
  await page.button(t("pin_choose")).click()
  await expect(page.button(t("pin_confirm"))).toBeDisabled()
  await page.getByLabel(t("pin")).waitFor()
  await page
    .locator("canvas")
    .last()
    .click({ position: { x: 80, y: 120 } })
  await page.button(t("pin_confirm")).click()
  await page.button("Send").click()

  await expectPhotosShown(page, 2)
  const [request] = await filed(server)
  expect(metresBetween(request, server.deps.town.centre)).toBeGreaterThan(100)

  server.clock.advance(HOUR)
  await page.button(t("media_open", { position: 1 })).click()
  await expect(page.getByRole("dialog").locator("img"), "with an expired token").toHaveCount(2)
})

test("an owner who says it is not fixed puts the request in the disputed queue", async ({
  phone,
  server,
}) => {
  const { id } = await sampleRequest(server, { status: "resolved" })
  const page = await phone({ as: "resident", lang: "en", open: `requests/${id}` })
  await page.button("No").click()

  await expect(page.text(t("verdict_passed_on"))).toBeVisible()
  expect(await sampleRequest(server, { status: "disputed" })).toMatchObject({ id })
})

test("a staff member who loses a race sees the other update and keeps their text", async ({
  phone,
  server,
}) => {
  const { id } = await sampleRequest(server, { status: "submitted" })
  const page = await phone({ as: "staff", lang: "en", open: `staff/requests/${id}` })
  await page.button(t("answer_open")).click()
  await page.field("Message").fill("We are on our way.")

  const colleague = await server.as("colleague")
  await colleague.post(`/requests/${id}/updates`, {
    toStatus: "rejected",
    message: "Private land.",
  })
  await page.button("Send reply").click()

  await expect(page.getByRole("alert")).toContainText("Rejected")
  await expect(page.text("Private land.")).toBeVisible()
  await expect(page.field("Message")).toHaveValue("We are on our way.")
})
