import {
  bloodGroupSchema,
  bloodStatusAt,
  canGiveTo,
  DAY,
  HOUR,
  mostUrgentFirst,
  urgencyOf,
} from "@meydan/contracts"
import fc from "fast-check"
import { expect, test } from "vitest"
import { redactPhoneNumbers } from "../../server/src/features/blood/rules.ts"
import { holds } from "../support/property.ts"

const group = fc.constantFrom(...bloodGroupSchema.options)

test("0- gives to all, AB+ takes from all, and only equals give both ways", () => {
  holds(
    fc.property(group, group, (a, b) => {
      expect(canGiveTo("0-", a) && canGiveTo(a, "AB+")).toBe(true)
      expect(canGiveTo(a, b) && canGiveTo(b, a)).toBe(a === b)
    }),
  )
})

test("urgency changes just after six hours and just after a day", () => {
  const deadlines = [6 * HOUR, 6 * HOUR + 1, DAY, DAY + 1]
  expect(deadlines.map((deadline) => urgencyOf(deadline, 0))).toEqual([0, 1, 1, 2])
})

test("no distance puts a request ahead of a more urgent one", () => {
  const point = fc.option(fc.record({ lat: fc.nat(80), lng: fc.nat(170) }))
  const requests = fc.array(fc.record({ deadline: fc.nat(2 * DAY), location: point }))
  holds(
    fc.property(requests, point, (unsorted, from) => {
      const urgencies = (list) => list.map(({ deadline }) => urgencyOf(deadline, 0))
      expect(urgencies(mostUrgentFirst(unsorted, 0, from))).toEqual(urgencies(unsorted).sort())
    }),
  )
})

test("only an unfinished request expires, and exactly at its deadline", () => {
  const at = (now) =>
    ["pending", "open", "fulfilled"].map((status) => bloodStatusAt({ status, deadline: 10 }, now))
  expect(at(9)).toEqual(["pending", "open", "fulfilled"])
  expect(at(10)).toEqual(["expired", "expired", "fulfilled"])
})

test("a phone number is redacted with any separators", () => {
  const digits = [..."05321234567"]
  const separator = fc.constantFrom("", " ", "-", ".", "/", ") ", " - ")
  const separatorList = fc.array(separator, { minLength: digits.length, maxLength: digits.length })
  holds(
    fc.property(separatorList, (separators) => {
      const phone = digits.map((digit, index) => digit + separators[index]).join("")
      expect(redactPhoneNumbers(`Arayın: ${phone}`)).not.toMatch(/\d/)
    }),
  )
})

test.each([
  ["Ameliyat 17.03.2026 14:00, 3. kat, oda 3012", "Ameliyat 17.03.2026 14:00, 3. kat, oda 3012"],
  ["Ameliyat 17/03/2026 14.00", "Ameliyat 17/03/2026 14.00"],
  ["17.03.2026 0532.123.45.67", "17.03.2026 …"],
])("redaction keeps dates, times and room numbers: %s", (input, expected) => {
  expect(redactPhoneNumbers(input)).toBe(expected)
})
