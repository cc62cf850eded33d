import { DAY, epochOf, MINUTE, SECOND } from "@meydan/contracts"
import { advanceAndPoll, advanceUntil } from "../browser/buses.ts"
import { expect, test } from "../browser/fixtures.ts"
import { restartOfflineWhenStored } from "../browser/offline.ts"
import { installTownClock } from "../browser/town-clock.ts"

/** Kordon, towards Truva Atı. Only line Ç3 serves it. */
const STOP_ID = "152"
const LIVE_ARRIVAL = { name: /durak kaldı.*Canlı$/ }

/** Returns the minutes until the stop's next arrival, or 0 if that arrival is not live. */
const getExpectedMinutes = async (server) => {
  const [next] = (await server.guest().get(`/stops/${STOP_ID}/arrivals`)).body
  return next.live ? (epochOf(next.arrivesAt) - epochOf(server.clock.now())) / MINUTE : 0
}

const getReminderTime = (page) =>
  page.evaluate(() => window.phone.conditions().reminders[0]?.at.getTime())

const readNumber = async (locator, pattern) =>
  Number((await locator.innerText()).match(pattern)?.[1])
const readMinutes = (locator) => readNumber(locator, /^(\d+) dk$/m)

const setReminder = async (page) => {
  await page.button("Ç3: 5 dakika önce hatırlat").first().click()
  await page.button("Ç3: hatırlatmayı iptal et").waitFor()
}

// A reminder can only be set for a bus that is more than five minutes away.
test.beforeEach(async ({ server }) => {
  while ((await getExpectedMinutes(server)) < 8) await advanceAndPoll(30 * SECOND, server)
})

test("a rider saves a stop, sees it count down on Home, is reminded, and sees the feed fail and recover", async ({
  server,
  phone,
}) => {
  const page = await phone({ prepare: installTownClock(server) })
  await expect(page.heading("EN YAKIN DURAK")).toBeVisible()

  await test.step("find the stop, save it and set a reminder", async () => {
    await page.tab("Otobüs").click()
    await page.button("Durak veya hat arayın").click()
    await page.field("Durak veya hat arayın").fill("KÖRDON")
    await page.getByRole("button", { name: /^Kordon Truva Atı yönü/ }).click()
    await page.button("Duraklarıma ekle").click()
    await setReminder(page)
  })

  await test.step("the time counts down on Home", async () => {
    await page.tab("Ana sayfa").click()
    const savedStop = page.getByRole("button", {
      name: /^Kordon Truva Atı yönü.* Ç3 .*Canlı \d+ dk$/,
    })
    const initialMinutes = await readMinutes(savedStop)
    await advanceUntil(async () => (await readMinutes(savedStop)) < initialMinutes, server, page)
  })

  await test.step("the reminder fires before the bus arrives", async () => {
    await advanceUntil(async () => (await page.handovers()).length > 0, server, page)
    expect(await getExpectedMinutes(server)).toBeGreaterThan(2)
    expect(await page.handovers()).toEqual([
      {
        kind: "reminder",
        text: expect.stringMatching(/^Ç3 yaklaşık \d dk sonra durakta: Kordon durağı/),
        link: `buses?stopId=${STOP_ID}`,
      },
    ])
  })

  await test.step("the banner shows while the feed is cut", async () => {
    await page.openLink(`buses?stopId=${STOP_ID}`)
    const banner = page.text("Canlı veri alınamıyor")
    const liveArrivals = page.getByRole("button", LIVE_ARRIVAL)
    await expect(liveArrivals.first()).toBeVisible()

    server.panel.busFeedCut = true
    await advanceUntil(() => banner.isVisible(), server, page)
    await advanceUntil(async () => (await liveArrivals.count()) === 0, server, page)
    await expect(page.getByRole("button", { name: /^Ç3.*Tarife$/ }).first()).toBeVisible()

    server.panel.busFeedCut = false
    await advanceUntil(() => banner.isHidden(), server, page)
  })
})

test("a newer prediction reschedules the reminder", async ({ server, phone }) => {
  const page = await phone({
    open: `buses?stopId=${STOP_ID}`,
    prepare: installTownClock(server),
  })
  await setReminder(page)
  const initialTime = await getReminderTime(page)

  await advanceUntil(async () => (await getReminderTime(page)) !== initialTime, server, page)

  expect(await getReminderTime(page)).toEqual(expect.any(Number))
})

test("with the phone's clock 10 minutes ahead, times follow the server's clock", async ({
  server,
  phone,
}) => {
  const page = await phone({
    open: `buses?stopId=${STOP_ID}`,
    prepare: installTownClock(server, 10 * MINUTE),
  })
  const nextArrival = page.getByRole("button", LIVE_ARRIVAL).first()
  await setReminder(page)

  const expectedMinutes = await getExpectedMinutes(server)
  const reminderDelayMs = (await getReminderTime(page)) - (await page.evaluate(() => Date.now()))
  expect(Math.abs((await readMinutes(nextArrival)) - expectedMinutes)).toBeLessThan(2)
  expect(Math.abs(reminderDelayMs / MINUTE + 5 - expectedMinutes)).toBeLessThan(2)
  expect(await readNumber(nextArrival, /(\d+)\ssn\sönce/)).toBeLessThan(60)
  await expect(page.getByRole("button", { name: "konumu güncel değil" })).toHaveCount(0)
})

test("pressing a live arrival lists the bus's next stops", async ({ phone }) => {
  const page = await phone({ open: `buses?stopId=${STOP_ID}` })

  await page.getByRole("button", LIVE_ARRIVAL).first().click()

  await expect(page.heading("Terzioğlu Kampüsü")).toBeVisible()
  await expect(page.getByRole("button", { name: /^Kordon \d+ dk/ })).toBeVisible()
})

test("a saved stop shows scheduled times offline on the next day", async ({ server, phone }) => {
  const page = await phone({
    open: `buses?stopId=${STOP_ID}`,
    prepare: installTownClock(server),
  })
  await page.button("Duraklarıma ekle").click()

  await restartOfflineWhenStored(page, "stopTimetable")
  await page.clock.fastForward(DAY)

  await expect(
    page.getByRole("button", { name: /^Kordon .* Ç3 .*Tarife (\d+ dk|Şimdi)$/ }),
  ).toBeVisible()
})

test("a line's timetables open offline once the line has been viewed", async ({ phone }) => {
  const page = await phone({ open: "lines/3" })

  await restartOfflineWhenStored(page, "busLine(")
  await page.openLink("lines/3")
  await page.button("Yönü değiştir").click()
  await page.radio("Sefer saatleri").click()
  await page.radio("Pazar").click()

  await expect(page.heading("57. Alay yönü")).toBeVisible()
  await expect(page.getByRole("listitem", { name: /^12:\d\d(, 12:\d\d){3}$/ })).toBeVisible()
})
