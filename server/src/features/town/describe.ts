import { tzScan } from "@date-fns/tz"
import { after, DAY, type Day, type Town } from "@meydan/contracts"
import { getCountryCallingCode } from "libphonenumber-js/max"
import { LRUCache } from "lru-cache"
import { type Deps, perServer } from "../../core/deps.ts"

const OFFSETS_EACH_WAY = 400 * DAY

const offsetsAround = perServer(
  ({ town }) =>
    new LRUCache<Day, Town["utcOffsets"]>({
      max: 1,
      memoMethod: (day) => {
        const start = after(day, -OFFSETS_EACH_WAY)
        const changes = tzScan(town.timeZone, { start, end: after(day, OFFSETS_EACH_WAY) })
        return [{ date: start, offset: town.time.offsetAt(start) }, ...changes].map(
          ({ date, offset }) => ({ from: date.toISOString(), minutes: offset }),
        )
      },
    }),
)

export const describeTown = (deps: Deps): Town => ({
  name: deps.town.name,
  timeZone: deps.town.timeZone,
  centre: deps.town.centre,
  utcOffsets: offsetsAround(deps).memo(deps.town.time.dayOf(deps.clock.now())),
  callingCode: getCountryCallingCode(deps.town.country),
  privacyContact: deps.town.privacyContact,
  sms: deps.sms !== undefined,
  push: deps.push !== undefined,
  busFeed: deps.vehicleFeed !== undefined,
})
