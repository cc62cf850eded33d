import { expect, test } from "../browser/fixtures.ts"

const waitForHome = async (page) => {
  await expect(page.text("Together this week")).toBeVisible()
  await page.waitForLoadState("networkidle")
}

/** The guide's and the feed's images are the last things that the app prefetches. */
const waitForPrefetchedImages = async (server, finishedRequests) => {
  const places = (await server.guest().get("/places")).body
  const feedItems = (await server.guest().get("/feed")).body.items
  const imageIds = [
    ...places.flatMap(({ photoIds }) => photoIds),
    ...feedItems.flatMap(({ imageId }) => imageId ?? []),
  ]
  const findMissingIds = () =>
    imageIds.filter((id) => !finishedRequests.some((request) => request.url().includes(id)))
  await expect.poll(findMissingIds).toEqual([])
}

test("each of the six tiles opens its screen", async ({ phone }) => {
  const page = await phone({ as: "resident", lang: "en" })
  const expectedByTile = {
    Assistant: page.heading("Assistant"),
    Requests: page.heading("My requests"),
    Guide: page.field("Search the guide"),
    Pharmacies: page.heading("Pharmacies on duty"),
    Blood: page.heading("Blood donation"),
    Buses: page.text("Search for a stop or line"),
  }
  for (const [tile, expected] of Object.entries(expectedByTile)) {
    await page.openLink("home")
    await page.button(tile).click()
    await expect(expected).toBeVisible()
  }
})

test("Home shows from the cache before any call returns", async ({ phone, server }) => {
  const page = await phone({ lang: "en" })
  await waitForHome(page)
  const expectedHeadings = await page.getByRole("heading").allTextContents()

  await page.route(`${server.url}/**`, () => {})
  await page.restart()

  await expect(page.getByRole("heading")).toHaveText(expectedHeadings)
})

test("Home offers a retry when its first load fails", async ({ phone, server }) => {
  const isHomeRequest = (url) => url.origin === server.url && url.pathname !== "/town"
  const page = await phone({
    lang: "en",
    prepare: (newPage) => newPage.route(isHomeRequest, (route) => route.abort()),
  })
  await page.button("Try again").waitFor()
  await page.unroute(isHomeRequest)

  await page.button("Try again").click()

  await expect(page.text("Explore the town")).toBeVisible()
})

test("a first launch, with its offline prefetch, stays within 24 API requests and 1 MB", async ({
  phone,
  server,
}) => {
  const requests = []
  const page = await phone({
    as: "resident",
    lang: "en",
    prepare: (newPage) => newPage.on("requestfinished", (request) => requests.push(request)),
  })
  await waitForHome(page)
  await waitForPrefetchedImages(server, requests)

  const totals = { json: { count: 0, bytes: 0 }, images: { count: 0, bytes: 0 } }
  for (const request of requests.slice()) {
    const { origin, pathname } = new URL(request.url())
    if (origin !== server.url || request.method() !== "GET" || pathname.startsWith("/dev/"))
      continue
    const total = pathname.startsWith("/media/") ? totals.images : totals.json
    total.count += 1
    total.bytes += (await request.sizes()).responseBodySize
  }
  console.log("First launch:", totals)
  expect(totals.json.count).toBeLessThanOrEqual(24)
  expect(totals.json.bytes + totals.images.bytes).toBeLessThanOrEqual(1_000_000)
})
