import { DAY, SECOND } from "@meydan/contracts"
import sharp from "sharp"
import { expect, test } from "../browser/fixtures.ts"

test.describe("stories", () => {
  /** Opens the first story with the page's clock paused. */
  const openFirstStory = async (server, phone) => {
    const stories = (await server.guest().get("/stories")).body
    const page = await phone({ lang: "en", prepare: (newPage) => newPage.clock.install() })
    await page.text(stories[0].captionEn).waitFor()
    await page.clock.pauseAt(Date.now() + 10 * SECOND)
    await page.text(stories[0].captionEn).click()
    return { page, stories }
  }

  const getProgressBar = (page, position) =>
    page.getByRole("progressbar", { name: `Story ${position} of` })

  test("a tap moves to the next or the previous story", async ({ server, phone }) => {
    const { page } = await openFirstStory(server, phone)
    await page.button("Next story").click()
    await expect(getProgressBar(page, 2)).toBeVisible()
    await page.button("Previous story").click()
    await expect(getProgressBar(page, 1)).toBeVisible()
  })

  test("a long press pauses the timer until it is released", async ({ server, phone }) => {
    const { page } = await openFirstStory(server, phone)
    await page.button("Next story").hover()
    await page.mouse.down()
    await page.clock.runFor(SECOND / 2)
    await page.clock.fastForward(20 * SECOND)
    await page.mouse.up()
    await expect(getProgressBar(page, 1)).toBeVisible()

    await expect(async () => {
      await page.clock.fastForward(3 * SECOND)
      await expect(getProgressBar(page, 2)).toBeVisible({ timeout: 300 })
    }).toPass({ intervals: [0] })
  })

  test("a viewed story stays marked as seen after a restart", async ({ server, phone }) => {
    const { page, stories } = await openFirstStory(server, phone)
    const unseenBadges = page.getByText("New", { exact: true }).filter({ visible: true })
    await page.button("Close").click()
    await page.clock.resume()
    await expect(unseenBadges).toHaveCount(stories.length - 1)
    await page.restart()
    await expect(unseenBadges).toHaveCount(stories.length - 1)
  })

  test("a story disappears after 24 hours, even offline", async ({ server, phone }) => {
    const [story] = (await server.guest().get("/stories")).body
    const page = await phone({ lang: "en", prepare: (newPage) => newPage.clock.install() })
    await page.text(story.captionEn).waitFor()
    await page.setOnline(false)
    await page.clock.fastForward(DAY)
    await expect(page.getByText(story.captionEn)).toHaveCount(0)
  })
})

test("the feed pages, refreshes, and hands an event to the calendar", async ({ server, phone }) => {
  const staff = await server.as("staff")
  const publish = (title) => staff.post("/news", { title, body: "Duyuru metni" })
  for (let number = 1; number <= 20; number += 1) await publish(`Duyuru ${number}`)
  const page = await phone({ lang: "en", open: "feed" })

  await page.text("Duyuru 19").hover()
  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(page.text("Twenty new stalls")).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [50] })
  await publish("Son dakika")
  await page.button("Refresh").click()
  await expect(page.text("Son dakika")).toBeInViewport()

  await page.radio("Events").click()
  await page.text("Folk songs on the waterfront").click()
  await expect(page.text("20:00 – 22:00")).toBeVisible()
  await page.button("Add to calendar").click()
  const [{ text: link }] = await page.handovers()
  expect(await (await fetch(link)).text()).toContain("DTSTART:20260319T170000Z")
})

test("staff write, preview, publish, edit and delete an event", async ({ server, phone }) => {
  const newest = async () => (await server.guest().get("/feed?type=event")).body.items[0]
  const page = await phone({ as: "staff", lang: "en", open: "staff/events" })
  await page.button("New event").click()
  await page.field("Title").fill("Uçurtma şenliği")
  await page.button("Back").click()
  await page.button("Cancel").click()

  const create = { width: 80, height: 60, channels: 3, background: "teal" }
  const buffer = await sharp({ create }).jpeg().toBuffer()
  const chooser = page.waitForEvent("filechooser")
  await page.button(/^Add (a )?photo/).click()
  await page.button(/gallery/).click()
  await (await chooser).setFiles({ name: "kite.jpg", mimeType: "image/jpeg", buffer })
  await page.field("Venue").fill("Yeni Kordon")
  await page.field("Text").fill("Uçurtmalar bizden.")
  await page.button("Starts: Choose").click()
  await page.button("Done").click()

  await page.button("Preview").click()
  const preview = page.getByRole("dialog", { name: "Preview" })
  await expect(preview).toContainText("11:00 – 13:00")
  await preview.getByRole("button", { name: "Back" }).click()
  await page.button("Publish").click()
  await page.text("Uçurtma şenliği").click()
  const { id, imageId } = await newest()
  expect((await server.guest().get(`/media/${imageId}`)).status).toBe(200)

  await page.field("Title in English").fill("Kite festival")
  await page.button("Save").click()
  await page.text("Kite festival").click()
  expect(await newest()).toMatchObject({ id, imageId, startsAt: "2026-03-17T08:00:00.000Z" })
  await expect(page.field("Title in English")).toHaveValue("Kite festival")

  await page.button("Delete").click()
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click()
  await expect(page.button("New event")).toBeVisible()
  await expect(page.getByText("Kite festival")).toHaveCount(0)
})
