import { MINUTE, shiftDay } from "@meydan/contracts"
import { describe, expect, test } from "vitest"
import { findStopBoards } from "../../../server/src/features/buses/index.ts"
import { busSuite, FeedMessage, stretch } from "../../support/bus-feed.ts"
import { busTown, spot } from "../../support/bus-town.ts"

const town = busSuite()
const { server, arrivals, drive, read } = town

/** "live" for a bus, and the clock time for a timetabled departure. */
const board = async (stopId) =>
  (await arrivals(stopId)).map(({ live, arrivesAt }) => (live ? "live" : town.clockOf(arrivesAt)))
const liveAt = async (stopId) => (await arrivals(stopId)).filter(({ live }) => live)
const minutesUntil = ({ arrivesAt }) => (new Date(arrivesAt) - server.clock.now()) / MINUTE

const tripUpdate = (trip, stopTimeUpdate) => ({
  id: trip.tripId,
  tripUpdate: { trip, stopTimeUpdate },
})
const cancellation = (tripId, startDate) =>
  tripUpdate({ tripId, startDate, scheduleRelationship: "CANCELED" })

describe("by the timetable", () => {
  test("a 24:40 trip, asked for at 00:30, is shown from yesterday's service as the last bus", async () => {
    town.setClock("00:30:00")
    const [late, morning] = await arrivals("E0")
    expect(late).toMatchObject({ arrivesAt: town.instant("00:40:00").toISOString(), lastBus: true })
    expect(morning).toMatchObject({
      arrivesAt: town.instant("06:30:00").toISOString(),
      lastBus: false,
    })
  })

  test("a trip that ends at a stop is not offered there as a departure", async () => {
    await drive([150, 300], { tripId: "east-10:00" })
    expect(await arrivals("E4")).toEqual([])
  })

  test("several stops come in one call, and stops of one name are told apart", async () => {
    const boards = await read("/arrivals?stopIds=W1,removed,E1")
    expect(boards.map(({ stop }) => stop)).toMatchObject([
      { name: "Çarşı", towards: "İskele", lineIds: ["70003"] },
      { name: "Çarşı", towards: "Belediye", lineIds: ["70003"] },
    ])
    expect(boards[1].arrivals).toEqual(await arrivals("E1"))
    expect(findStopBoards(server.deps, "CARSI")).toEqual(boards.toReversed())
    expect((await town.get("/stops/removed/arrivals")).status).toBe(404)
  })

  test("a busy stop's board includes the next departure of an infrequent line", async () => {
    const tables = busTown()
    await town.load({
      ...tables,
      trips: tables.trips.map((trip) =>
        trip.trip_id === "east-10:40" ? { ...trip, route_id: "70009" } : trip,
      ),
      frequencies: [
        { trip_id: "east-10:00", start_time: "10:00:00", end_time: "10:30:00", headway_secs: 60 },
      ],
    })
    const [stopBoard] = await read("/arrivals?stopIds=E1")
    expect(stopBoard.arrivals.map(({ line }) => line.name)).toEqual([...Array(12).fill("Ç3"), "Ç9"])
  })
})

describe("with a live bus", () => {
  test("it takes its timetabled trip's place, under the same id", async () => {
    const [planned] = await arrivals("E3")
    await drive(stretch(0, 300), { tripId: "east-10:00" })
    expect(await board("E3")).toEqual(["live", "10:26", "10:46"])
    const [live] = await arrivals("E3")
    expect(live).toMatchObject({
      id: planned.id,
      lineId: "70003",
      line: { name: "Ç3", colour: "#CD0B1C", textColour: "#FFFFFF" },
      headsign: "Kampüs",
      vehicleId: "17",
      stopsAway: 3,
      positionAt: server.clock.now().toISOString(),
    })
    expect(minutesUntil(live)).toBeGreaterThan(3)
    expect(minutesUntil(live)).toBeLessThan(6)
  })

  test("waiting at the terminus, it leaves no earlier than its time", async () => {
    town.setClock("10:13:00")
    await drive([0, 0, 0], { tripId: "east-10:20" })
    const [leaving] = await liveAt("E0")
    expect(new Date(leaving.arrivesAt) - town.instant("10:20:00")).toBeGreaterThanOrEqual(0)
  })

  test("once past a stop it is gone from there, and leaves no timetable twin even if it falls silent", async () => {
    town.setClock("10:02:00")
    await drive(stretch(1200, 1500), { tripId: "east-10:00" })
    expect(await board("E2")).toEqual(["10:24", "10:44"])
    await town.show()
    expect(await board("E2")).toEqual(["10:24", "10:44"])
    expect(await board("E3")).toEqual(["10:06", "10:26", "10:46"])
  })

  test("once it has finished, it gives no arrivals and its trip does not come back", async () => {
    town.setClock("10:02:00")
    await drive(stretch(1650, 2400), { tripId: "east-10:00" })
    expect(await board("E3")).toEqual(["10:26", "10:46"])
    expect((await read("/buses/vehicles/17")).nextStops).toEqual([])
  })

  test("well off its line, it stays on the map and gives no arrivals", async () => {
    await drive(
      [
        [300, -900],
        [450, -900],
      ],
      { tripId: "east-10:00" },
    )
    expect(await read("/buses/vehicles")).toHaveLength(1)
    expect(await board("E3")).toEqual(["10:06", "10:26", "10:46"])
  })

  test("out and back on one street, its progress never jumps to the other pass", async () => {
    const positions = []
    for (const north of [...stretch(1150, 2800), ...stretch(2650, 1300)]) {
      server.clock.advance(MINUTE / 2)
      await drive([[0, north]], { tripId: "loop-10:00" })
      positions.push((await read("/buses/vehicles"))[0].ladderPosition)
    }
    expect(positions).toEqual(positions.map((_, step) => expect.closeTo((step + 1) / 4, 1)))
  })

  test("keeping its old trip id after turning round, it is matched to where it is going", async () => {
    town.setClock("10:06:00")
    await drive([...stretch(1800, 2400), 2400, 2400, 2400, ...stretch(2400, 1650)], {
      tripId: "east-10:00",
    })
    expect(await board("W1")).toEqual(["live", "10:36", "10:56"])
    expect(await liveAt("E3")).toEqual([])
  })

  test("on a line with no scheduled trip today, it is still predicted", async () => {
    const tables = busTown()
    const tomorrow = shiftDay(town.day, 1).replaceAll("-", "")
    await town.load({
      ...tables,
      trips: tables.trips.map((trip) =>
        trip.route_id === "70003" ? { ...trip, service_id: "tomorrow" } : trip,
      ),
      calendar_dates: [{ service_id: "tomorrow", date: tomorrow, exception_type: 1 }],
    })
    await drive(stretch(150, 750), { routeId: "Ç3" })
    expect(await arrivals("E3")).toMatchObject([{ live: true, headsign: "Kampüs", stopsAway: 2 }])
  })

  test("after the calendar has run out it is still predicted, and riders are told", async () => {
    await town.load(busTown({ lastDay: "20260201" }))
    await drive(stretch(150, 750), { routeId: "70003" })
    expect(await arrivals("E3")).toMatchObject([{ live: true, lastBus: false }])
    expect((await read("/buses/status")).timetable).toMatchObject({
      outOfDate: true,
      lastDay: "2026-02-01",
    })
    expect((await read("/stops/E3/timetable")).rows[0].departures).toHaveLength(6)
  })
})

describe("changes from the feed", () => {
  test("a cancelled trip goes on its own day only, and returns when the feed says so", async () => {
    const tomorrow = shiftDay(town.day, 1).replaceAll("-", "")
    await town.show(cancellation("east-10:20"), cancellation("east-10:40", tomorrow))
    expect(await board("E1")).toEqual(["10:02", "10:42"])
    await town.show()
    expect(await board("E1")).toEqual(["10:02", "10:22", "10:42"])
  })

  test("a skipped stop, named by id or by sequence, loses that trip and no other stop does", async () => {
    await town.show(
      town.bus("17", spot(300), { tripId: "east-10:00" }),
      tripUpdate({ tripId: "east-10:00" }, [{ stopId: "E2", scheduleRelationship: "SKIPPED" }]),
      tripUpdate({ tripId: "east-10:20" }, [{ stopSequence: 30, scheduleRelationship: "SKIPPED" }]),
    )
    expect(await board("E2")).toEqual(["10:44"])
    expect(await board("E3")).toEqual(["live", "10:26", "10:46"])
  })
})

test("positions, predictions and cancellations are published as GTFS-Realtime", async () => {
  const published = async (name) => {
    const response = await fetch(`${server.url}/gtfs-realtime/${name}`)
    const message = FeedMessage.decode(new Uint8Array(await response.arrayBuffer()))
    return FeedMessage.toObject(message, { longs: Number, enums: String }).entity
  }
  await drive(stretch(0, 750), { routeId: "Ç3" })
  await town.show(town.bus("17", spot(750), { routeId: "Ç3" }), cancellation("east-24:40"))

  const trip = { tripId: "east-10:00", routeId: "70003", startDate: town.day.replaceAll("-", "") }
  expect(await published("vehicle-positions")).toMatchObject([
    { vehicle: { trip, vehicle: { id: "17" } } },
  ])
  const time = Math.floor(new Date((await liveAt("E3"))[0].arrivesAt) / 1000)
  const stopTimeUpdate = [
    { stopId: "E2" },
    { stopId: "E3", stopSequence: 40, arrival: { time } },
    { stopId: "E4" },
  ]
  expect(await published("trip-updates")).toMatchObject([
    { tripUpdate: { trip, stopTimeUpdate } },
    { tripUpdate: { trip: { startTime: "24:40:00", scheduleRelationship: "CANCELED" } } },
  ])
})

describe("lines and timetables", () => {
  test("lines come in order of name, with their stops and a readable text colour", async () => {
    expect(await read("/lines")).toMatchObject([
      { id: "70003", name: "Ç3" },
      {
        id: "70009",
        name: "Ç9",
        colour: "#FCFF01",
        textColour: "#000000",
        stopIds: ["L0", "L1", "L2", "L3"],
      },
    ])
  })

  test("a line has a ladder and a timetable for each direction, with short trips marked", async () => {
    const tables = busTown()
    const isCutShort = ({ trip_id, stop_id }) => trip_id === "east-23:00" && stop_id === "E4"
    await town.load({
      ...tables,
      stop_times: tables.stop_times.filter((row) => !isCutShort(row)),
      calendar: [{ ...tables.calendar[0], sunday: 0 }],
    })
    const [east, west] = (await read("/lines/70003")).directions
    expect(east.stops.map(({ minutes }) => minutes)).toEqual([0, 2, 4, 6, 8])
    expect(east.timetables.weekday.slice(3)).toEqual([
      { time: "10:40" },
      { time: "23:00", variant: { from: "İskele", to: "Hastane" } },
      { time: "00:40" },
    ])
    expect(west).toMatchObject({
      headsign: "İskele",
      timetables: { saturday: { length: 3 }, sunday: [] },
    })
  })

  test("a stop's timetable is given for any day", async () => {
    const { rows } = await read("/stops/W3/timetable?day=2026-06-01")
    expect(rows).toMatchObject([{ lineId: "70003", headsign: "İskele" }])
    expect(rows[0].departures[0]).toBe("2026-06-01T07:12:00.000Z")
  })
})
