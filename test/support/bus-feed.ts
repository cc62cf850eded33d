import { SECOND, shiftDay } from "@meydan/contracts"
import bindings from "gtfs-realtime-bindings"
import { afterAll, beforeEach } from "vitest"
import { serveLocally } from "../../dev/local-http.ts"
import { createBusFeed } from "../../server/src/adapters/bus-feed/index.ts"
import { pollBuses } from "../../server/src/features/buses/index.ts"
import { readGtfs, replaceTimetable } from "../../server/src/features/timetable/index.ts"
import { busTown, spot } from "./bus-town.ts"
import { gtfsZip } from "./gtfs.ts"
import { suiteServer } from "./suite.ts"

export const { FeedMessage } = bindings.transit_realtime

export const realtimeFeed = (entity, header = {}) =>
  FeedMessage.encode(
    FeedMessage.fromObject({ header: { gtfsRealtimeVersion: "2.0", ...header }, entity }),
  ).finish()

/** A vehicle entity. `at` is a date, or the exact number to send. */
export const busEntity = (id, { lat, lng }, { at, bearing, ...trip } = {}) => ({
  id,
  vehicle: {
    vehicle: { id },
    trip,
    position: { latitude: lat, longitude: lng, bearing },
    timestamp: at instanceof Date ? Math.floor(at / SECOND) : at,
  },
})

/** A feed on a loopback port. Set `answer` to a body, or to a function that takes the response. */
export const localFeed = async () => {
  const feed = { answer: realtimeFeed([]) }
  const server = await serveLocally((request, response) =>
    typeof feed.answer === "function" ? feed.answer(response, request) : response.end(feed.answer),
  )
  return Object.assign(feed, server)
}

/** A server that reads a local feed. Each test begins at 10:00 on a new day, with `busTown`. */
export const busSuite = () => {
  const town = { day: "2026-03-16" }
  const server = suiteServer(async () => {
    town.feed = await localFeed()
    return { ports: { vehicleFeed: createBusFeed(town.feed.url) } }
  })
  afterAll(() => town.feed.stop())
  beforeEach(async () => {
    town.day = shiftDay(town.day, 1)
    town.setClock("10:00:00")
    await town.load(busTown())
    await town.show()
  })

  const get = (path, headers) => server.guest().get(path, headers)
  const read = async (path) => (await get(path)).body

  return Object.assign(town, {
    server,
    get,
    read,
    arrivals: (stopId) => read(`/stops/${stopId}/arrivals`),
    instant: (clock) => new Date(`${town.day}T${clock}+03:00`),
    setClock: (clock) => server.clock.set(town.instant(clock)),
    clockOf: (instant) => server.deps.town.time.clockOf(instant),
    load: async (tables) => replaceTimetable(server.deps, await readGtfs(gtfsZip(tables))),
    poll: () => pollBuses(server.deps),
    /** A bus that reports at this moment. */
    bus: (id, point, options) => busEntity(id, point, { at: server.clock.now(), ...options }),
    show: (...entities) => {
      town.feed.answer = realtimeFeed(entities)
      return town.poll()
    },
    /** Reports bus "17" at each `[east, north]` in turn, half a minute apart. */
    drive: async (places, trip) => {
      for (const [index, place] of places.entries()) {
        if (index > 0) server.clock.advance(30 * SECOND)
        await town.show(town.bus("17", spot(...[place].flat()), trip))
      }
    },
  })
}

/** Every 150 metres from one distance to another: the timetable's speed, at two reports a minute. */
export const stretch = (from, to) =>
  Array.from(
    { length: Math.abs(to - from) / 150 + 1 },
    (_, step) => from + Math.sign(to - from) * step * 150,
  )
