import {
  bearingBetween,
  durationText,
  fold,
  HOUR,
  metresBetween,
  scrub,
  townTimeOf,
  typedText,
} from "@meydan/contracts"
import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { randomDigits } from "../../server/src/core/secrets.ts"
import { timeInZone } from "../../server/src/core/town.ts"
import { describeTown } from "../../server/src/features/town/describe.ts"
import { testClock } from "../support/clock.ts"
import { holds } from "../support/property.ts"

const in2026 = fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2027-01-01") })

describe.each(["Europe/Istanbul", "America/Toronto", "Asia/Kathmandu"])(
  "time in %s",
  (timeZone) => {
    const time = timeInZone(timeZone)
    const clock = testClock("2026-07-01")
    const phone = townTimeOf(
      describeTown({ clock, town: { timeZone, time, country: "TR" } }).utcOffsets,
    )
    const official = new Intl.DateTimeFormat("sv", {
      timeZone,
      dateStyle: "short",
      timeStyle: "short",
    })

    it("reads the same on the server and on a phone that knows no zones", () => {
      holds(
        fc.property(in2026, (instant) => {
          for (const side of [time, phone]) {
            expect(`${side.dayOf(instant)} ${side.clockOf(instant)}`).toBe(official.format(instant))
          }
        }),
      )
    })

    it("finds the instant of any wall time, and the end of its day", () => {
      holds(
        fc.property(in2026, (instant) => {
          const found = time.instantOf(time.dayOf(instant), time.clockOf(instant))
          expect(official.format(found)).toBe(official.format(instant))
          const midnight = time.nextMidnight(instant)
          expect([time.clockOf(midnight), time.dayOf(midnight - 1)]).toEqual([
            "00:00",
            time.dayOf(instant),
          ])
        }),
      )
    })
  },
)

it("makes the day that the clocks go forward 23 hours long", () => {
  const time = timeInZone("America/Toronto")
  expect(time.instantOf("2026-03-09") - time.instantOf("2026-03-08")).toBe(23 * HOUR)
  expect(time.clockOf(time.instantOf("2026-03-08", "02:30"))).toBe("03:30")
})

it("folds Turkish letters in any case", () => {
  expect(["IŞIK", "ışık", "ISIK", " İşik "].map(fold)).toEqual(Array(4).fill("isik"))
  expect(fold("Çarşı  Öğle ÜZÜM kâğıt")).toBe("carsi ogle uzum kagit")
})

it("counts characters as people do, after trimming", () => {
  const accepted = (text) => typedText(2, 3).safeParse(text).success
  expect(["👨‍👩‍👧‍👦🇹🇷ş", " abc  ", "🇹🇷", " a ", "abcd"].map(accepted)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ])
})

it("keeps a code's leading zeros", () => {
  const codes = Array.from({ length: 1000 }, () => randomDigits(6))
  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([])
  expect(codes.some((code) => code.startsWith("0"))).toBe(true)
})

it("words a duration in its two largest units", () => {
  const words = [1, 61, 3600, 12_000, 90_000].map((seconds) => durationText(seconds, "tr"))
  expect(words).toEqual(["1 dk", "2 dk", "1 sa", "3 sa 20 dk", "1 gün 1 sa"])
})

it("measures distance and bearing", () => {
  const pier = { lat: 40.15, lng: 26.4 }
  expect(metresBetween(pier, { ...pier, lat: 40.16 })).toBeCloseTo(1112, 0)
  expect(metresBetween(pier, { ...pier, lng: 26.41 })).toBeCloseTo(850, 0)
  expect(bearingBetween(pier, { ...pier, lng: 26.39 })).toBe(270)
})

it("scrubs personal data from a message", () => {
  const message = "550 <a.b@example.org> +90 (532) 123 45 67 at 40.14672 is AB- code 012345"
  expect(scrub(message)).toBe("550 <[e-mail]> +[number] at [number] is [blood group] code [number]")
  expect(scrub("GET http://127.0.0.1/send?password=x failed")).toBe("GET [url] failed")
})
