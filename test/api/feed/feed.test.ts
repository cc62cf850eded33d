import { after, DAY, HOUR, MINUTE } from "@meydan/contracts"
import { beforeAll, beforeEach, describe, expect, test } from "vitest"
import { campaigns, shops } from "../../../server/src/db/schema/shops.ts"
import { suiteServer } from "../../support/suite.ts"
import { uploadPicture } from "../places/support.ts"

const NEWS = { title: "Su kesintisi", body: "Yarın üç saat su verilemeyecek." }
const EVENT = {
  title: "Kordon konseri",
  body: "Giriş ücretsiz.",
  venue: "Kordon",
  startsAt: "2026-03-29T00:30:00+03:00",
  endsAt: "2026-03-29T04:15:00+03:00",
}

const server = suiteServer()
let staff
beforeAll(async () => void (staff = await server.user({ role: "staff" })))
beforeEach(() => server.query("delete from posts; delete from campaigns"))

const news = async (fields) => (await staff.post("/news", { ...NEWS, ...fields })).body
const event = async (fields) => (await staff.post("/events", { ...EVENT, ...fields })).body
const campaign = async (fields) => {
  const { db, clock } = server.deps
  const [shop] = await db.insert(shops).values({ name: "Çay Bahçesi" }).returning()
  const terms = { title: "Bir çay", description: "Demli.", pointsCost: 40, limitPerPerson: 1 }
  const times = { createdAt: clock.now(), validUntil: after(clock.now(), DAY) }
  const values = { shopId: shop.id, ...terms, ...times, ...fields }
  return (await db.insert(campaigns).values(values).returning())[0]
}
const page = async (query = {}) =>
  (await server.guest().get(`/feed?${new URLSearchParams(query)}`)).body
const idsOf = (items) => items.map(({ id }) => id)

describe("the feed", () => {
  test("mixes news, events and campaigns, newest first, and filters by type", async () => {
    const made = {}
    for (const [type, make] of Object.entries({ event, campaign, news })) {
      server.clock.advance(MINUTE)
      made[type] = await make()
    }
    expect((await page()).items).toMatchObject([
      made.news,
      { type: "campaign", id: made.campaign.id, shopName: "Çay Bahçesi", pointsCost: 40 },
      made.event,
    ])
    for (const [type, { id }] of Object.entries(made)) {
      expect(await page({ type })).toMatchObject({ items: [{ id }], nextCursor: null })
    }
  })

  test("pages with no repeats or gaps while items arrive, change and share a moment", async () => {
    const made = []
    for (let round = 0; round < 3; round += 1) {
      for (const make of [news, event, campaign, news, campaign]) made.push(await make())
      server.clock.advance(1)
    }
    const whole = idsOf((await page()).items)
    expect(whole.toSorted()).toEqual(idsOf(made).toSorted())

    const seen = []
    let query = { limit: 2 }
    while (query) {
      const { items, nextCursor } = await page(query)
      seen.push(...idsOf(items))
      query = nextCursor && { limit: 2, cursor: nextCursor }
      await Promise.all([event(), campaign(), staff.put(`/news/${made[0].id}`, NEWS)])
    }
    expect(seen).toEqual(whole)
  })

  test("leaves out campaigns that are paused or over", async () => {
    await campaign({ active: false })
    await campaign({ validUntil: after(server.clock.now(), HOUR) })
    expect((await page()).items).toHaveLength(1)
    server.clock.advance(HOUR)
    expect((await page()).items).toEqual([])
  })
})

describe("news and events", () => {
  test("are edited and deleted with their pictures, and each step is recorded", async () => {
    const [first, second] = [await uploadPicture(staff), await uploadPicture(staff)]
    const statusOf = async (path) => (await server.guest().get(path)).status
    const item = await news({ imageId: first })
    const change = { ...NEWS, titleEn: "Water cut", imageId: second }
    await staff.put(`/news/${item.id}`, change)
    expect((await server.guest().get(`/news/${item.id}`)).body).toEqual({ ...item, ...change })
    expect([await statusOf(`/media/${first}`), await statusOf(`/media/${second}`)]).toEqual([
      404, 200,
    ])

    await staff.delete(`/news/${item.id}`)
    expect([await statusOf(`/news/${item.id}`), await statusOf(`/media/${second}`)]).toEqual([
      404, 404,
    ])
    const log = await server.query(
      "select action from staff_actions where subject_id = $1 order by 1",
      [item.id],
    )
    expect(log.map(({ action }) => action)).toEqual([
      "news.deleted",
      "news.edited",
      "news.published",
    ])
  })

  test("cannot be reached as the other type", async () => {
    const { id } = await news()
    expect((await staff.put(`/events/${id}`, EVENT)).status).toBe(404)
    expect((await staff.delete(`/events/${id}`)).status).toBe(404)
    expect((await server.guest().get(`/events/${id}/calendar.ics`)).status).toBe(404)
  })

  test("an event ends after it starts", async () => {
    const { error } = await event({ endsAt: "2026-03-28T21:30:00Z" })
    expect(error.details.fields).toEqual({ endsAt: "The end must be after the start." })
  })
})

describe("an event's calendar file", () => {
  const linesOf = async ({ id }, language) => {
    const file = await server.guest().get(`/events/${id}/calendar.ics?language=${language}`)
    expect(file.headers.get("Content-Type")).toBe("text/calendar; charset=utf-8")
    return file.body.replace(/\r\n[ \t]/g, "").split(/\r\n|\r|\n/)
  }

  test("gives its times in UTC, and its text in the language asked for", async () => {
    const concert = await event({ titleEn: "Seafront concert" })
    expect(await linesOf(concert, "tr")).toEqual(
      expect.arrayContaining([
        `UID:${concert.id}`,
        "DTSTART:20260328T213000Z",
        "DTEND:20260329T011500Z",
        "SUMMARY:Kordon konseri",
        "LOCATION:Kordon",
      ]),
    )
    expect(await linesOf(concert, "en")).toContain("SUMMARY:Seafront concert")
  })

  test("keeps staff's text as text", async () => {
    const body = "Çay, simit; müzik\\dans\r\nEND:VEVENT\rEND:VEVENT"
    const lines = await linesOf(await event({ body }), "tr")
    expect(lines).toContain("DESCRIPTION:Çay\\, simit\\; müzik\\\\dans\\nEND:VEVENT\\nEND:VEVENT")
    expect(lines.filter((line) => line === "END:VEVENT")).toHaveLength(1)
  })
})
