import { createPlaceSearch, METRES_PER_DEGREE } from "@meydan/contracts"
import fc from "fast-check"
import { expect, test } from "vitest"
import { tooFarToCheckIn } from "../../server/src/features/places/rules.ts"
import { holds } from "../support/property.ts"

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100)
const RADIANS = Math.PI / 180

test("a check-in reaches 200 m in every direction, and a refusal names a longer distance", () =>
  holds(
    fc.property(
      between(-65, 65),
      between(-179, 179),
      between(0, 360),
      between(0, 600),
      (lat, lng, bearing, metres) => {
        fc.pre(Math.abs(metres - 200) > 0.1)
        const degrees = metres / METRES_PER_DEGREE
        const visitor = {
          lat: lat + degrees * Math.cos(bearing * RADIANS),
          lng: lng + (degrees * Math.sin(bearing * RADIANS)) / Math.cos(lat * RADIANS),
        }
        const refusal = tooFarToCheckIn(visitor, { lat, lng })
        expect(refusal === null).toBe(metres < 200)
        if (!refusal) return
        expect(refusal.distanceMetres).toBeGreaterThan(200)
        expect(Math.abs(refusal.distanceMetres - metres)).toBeLessThanOrEqual(1)
      },
    ),
  ))

test("a place is found once by its name's words, in any order and in either language's capitals", () => {
  const word = fc.string({ unit: fc.constantFrom(..."aâçeğıioöşuüklİI"), minLength: 1 })
  const name = fc.array(word, { minLength: 1, maxLength: 3 })
  holds(
    fc.property(fc.array(name, { minLength: 1 }), fc.constantFrom("tr", "en"), (names, locale) => {
      const places = names.map((words) => ({ name: words.join(" "), description: "" }))
      const q = names[0].toReversed().join("  ").toLocaleUpperCase(locale)
      const results = createPlaceSearch(places)({ q })
      expect(results.filter((place) => place === places[0])).toHaveLength(1)
    }),
  )
})
