import { DAY, shiftDay } from "@meydan/contracts"
import { beforeEach, describe, expect, test } from "vitest"
import { savePredictorState } from "../../../server/src/features/buses/start.ts"
import { busSuite, FeedMessage, stretch } from "../../support/bus-feed.ts"
import { busTown, spot } from "../../support/bus-town.ts"
import { inParallel } from "../../support/http.ts"

const town = busSuite()
const { server, bus, read } = town

let staff
beforeEach(async () => {
  staff = await server.user({ role: "staff" })
})

const inbox = async () =>
  (await staff.get("/notifications")).body.items.map(({ title }) => title.en)

describe("service notices", () => {
  const draft = (changes) => ({
    title: "Çarşı durağı kapalı",
    stopIds: ["E1"],
    firstDay: town.day,
    lastDay: town.day,
    ...changes,
  })

  test("riders see one from the start of its first day to the end of its last", async () => {
    const tomorrow = shiftDay(town.day, 1)
    const { status, body } = await staff.post(
      "/bus-notices",
      draft({ firstDay: tomorrow, lastDay: tomorrow }),
    )
    expect(status).toBe(201)
    town.setClock("23:59:59")
    expect(await read("/bus-notices")).toEqual([])
    server.clock.advance(DAY)
    expect(await read("/bus-notices")).toEqual([body])
    server.clock.advance(1000)
    expect(await read("/bus-notices")).toEqual([])
    expect((await staff.get("/bus-notices/all")).body.items).toEqual([body])
    await staff.delete(`/bus-notices/${body.id}`)
  })

  test("edits and deletions show at once, reach trip planners and are recorded", async () => {
    const { id } = (await staff.post("/bus-notices", draft())).body
    await staff.put(`/bus-notices/${id}`, draft({ titleEn: "Stop closed", lineIds: ["70003"] }))
    expect(await read("/bus-notices")).toMatchObject([{ titleEn: "Stop closed" }])
    const alerts = await (await fetch(`${server.url}/gtfs-realtime/alerts`)).arrayBuffer()
    expect(FeedMessage.decode(new Uint8Array(alerts)).toJSON().entity).toMatchObject([
      { alert: { informedEntity: [{ routeId: "70003" }, { stopId: "E1" }] } },
    ])

    expect((await staff.delete(`/bus-notices/${id}`)).status).toBe(204)
    expect(await read("/bus-notices")).toEqual([])
    expect(
      await server.query("select from staff_actions where subject_id = $1", [id]),
    ).toHaveLength(3)
  })

  test("residents, unknown stops and backward dates are refused", async () => {
    const resident = await server.user()
    expect((await resident.post("/bus-notices", draft())).status).toBe(403)
    expect((await resident.get("/buses/health")).status).toBe(403)
    const unknown = await staff.post("/bus-notices", draft({ stopIds: ["E9"] }))
    expect(unknown.body.error.code).toBe("not_in_timetable")
    const backward = await staff.post("/bus-notices", draft({ lastDay: "2026-01-01" }))
    expect(backward.body.error.details.fields).toHaveProperty("lastDay")
  })
})

describe("feed health", () => {
  test("it counts buses seen, unmatched and dropped, and the timetable's days", async () => {
    await town.load(busTown({ lastDay: shiftDay(town.day, 30) }))
    await town.show(
      bus("1", spot(300), { tripId: "east-10:00" }),
      bus("2", spot(300), { routeId: "Ç77" }),
      bus("3", { lat: 0, lng: 0 }),
    )
    expect((await staff.get("/buses/health")).body).toMatchObject({
      feed: "live",
      newestPositionAt: server.clock.now().toISOString(),
      busesSeen: 2,
      busesUnmatched: 1,
      entriesDropped: 1,
      unknownLines: ["Ç77"],
      timetable: { lines: 2, stops: 14, daysLeft: 30 },
      accuracy: null,
    })
  })

  test("accuracy comes from the passes that follow predictions, and covers a week", async () => {
    await town.drive(stretch(0, 2400), { tripId: "east-10:00" })
    await savePredictorState(server.deps)
    const { accuracy } = (await staff.get("/buses/health")).body
    expect(accuracy.checked).toBeGreaterThan(10)
    expect(accuracy.score).toBeGreaterThan(90)
    await savePredictorState(server.deps)
    expect((await staff.get("/buses/health")).body.accuracy).toEqual(accuracy)
    server.clock.advance(8 * DAY)
    expect((await staff.get("/buses/health")).body.accuracy).toBeNull()
  })
})

describe("alerts", () => {
  const failAt = async (...clocks) => {
    town.feed.answer = "<html>"
    for (const clock of clocks) {
      town.setClock(clock)
      await inParallel(2, town.poll)
      await inParallel(2, () => server.runSchedules("watch-bus-feed"))
    }
  }

  test("staff are told once when the feed has been down 10 minutes in service hours", async () => {
    await failAt("03:00:00", "03:30:00", "10:00:00", "10:09:00")
    expect(await inbox()).toEqual([])
    await failAt("10:10:00", "10:11:00")
    expect(await inbox()).toEqual(["The bus feed is down"])
    expect((await staff.get("/buses/health")).body.problem).toBe("unreadable")

    await town.show(bus("17", spot(0)))
    await server.runSchedules("watch-bus-feed")
    expect((await staff.get("/notifications")).body.items).toMatchObject([{ outdated: true }])
  })

  test("staff are told once, two weeks before the timetable ends", async () => {
    await town.load(busTown({ lastDay: shiftDay(town.day, 15) }))
    await server.runSchedules("watch-timetable")
    expect(await inbox()).toEqual([])
    for (let day = 0; day < 2; day += 1) {
      server.clock.advance(DAY)
      await server.runSchedules("watch-timetable")
      expect(await inbox()).toEqual(["The bus timetable ends soon"])
    }
  })
})
