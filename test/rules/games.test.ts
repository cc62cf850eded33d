import { createHmac } from "node:crypto"
import { isTurnable, METRES_PER_DEGREE, shiftDay, traceLine, turnTiles } from "@meydan/contracts"
import fc from "fast-check"
import { describe, expect, it } from "vitest"
import { chanceFor, drawItems } from "../../server/src/features/games/chance.ts"
import { dealLine } from "../../server/src/features/games/line/deal.ts"
import { lineScore, playTurns } from "../../server/src/features/games/line/rules.ts"
import { placeScore, stageCountFor } from "../../server/src/features/games/place/rules.ts"
import { ANSWERS } from "../../server/src/features/games/word/answers.ts"
import { couldBeWord, markGuess, spell } from "../../server/src/features/games/word/rules.ts"
import { holds } from "../support/property.ts"

const dealOn = (dayNumber, key = "key", practice = false) => ({
  secret: (value) => createHmac("sha256", key).update(value).digest("base64url"),
  today: shiftDay("1970-01-01", dayNumber),
  practice,
})
const anyDay = fc.integer({ min: 20_000, max: 40_000 })

describe("drawing a round", () => {
  const draw = (deal, size, count = 1) => drawItems(deal, [...Array(size).keys()], String, count)
  const month = (key) => [...Array(30).keys()].flatMap((day) => draw(dealOn(day, key), 120))

  it("repeats nothing within a deck, and depends on the server's secret", () => {
    expect(new Set(month("one")).size).toBe(30)
    expect(month("one")).toEqual(month("one"))
    expect(month("one")).not.toEqual(month("another"))
  })

  it("fills a practice round without any of today's", () =>
    holds(
      fc.property(anyDay, fc.integer({ min: 3, max: 40 }), (day, size) => {
        const count = stageCountFor(size)
        const both = [false, true].flatMap((mode) => draw(dealOn(day, "key", mode), size, count))
        expect(new Set(both).size).toBe(2 * count)
      }),
    ))

  it("keeps half the list out of a day's practice, however long one practises", () => {
    const seen = Array.from({ length: 300 }, () => draw(dealOn(5, "key", true), 21)).flat()
    expect(new Set(seen).size).toBeLessThanOrEqual(10)
  })
})

describe("the word", () => {
  it.each(["tr", "en"])("has at least 120 different, playable answers in %s", (language) => {
    const answers = ANSWERS[language]
    expect(answers.filter((word) => !couldBeWord(word, language))).toEqual([])
    expect(new Set(answers).size).toBe(answers.length)
    expect(answers.length).toBeGreaterThanOrEqual(120)
  })

  it("tells İ from I in Turkish only, and ignores the circumflex", () => {
    const turkish = ["FIRIN", "SİMİT", "KÂĞIT", "İNCİR".normalize("NFD")]
    expect(turkish.map((word) => spell(word, "tr"))).toEqual(["fırın", "simit", "kağıt", "incir"])
    expect(spell("CIVIC", "en")).toBe("civic")
  })

  it("takes odd real words, and refuses what cannot be one", () => {
    const words = ["crwth", "queue", "mamma", "esses", "aeiou", "aaaab", "four", "çarşı", "a1b2c"]
    expect(words.filter((word) => couldBeWord(word, "en"))).toEqual(words.slice(0, 4))
  })

  it("marks a letter as often as the answer holds it, right places first", () => {
    const word = fc.string({ unit: fc.constantFrom(..."aıiş"), minLength: 5, maxLength: 5 })
    holds(
      fc.property(word, word, (guess, answer) => {
        const marks = markGuess(guess, answer)
        const times = (text, letter) => text.split(letter).length - 1
        for (const [index, letter] of [...guess].entries()) {
          expect(marks[index] === "placed").toBe(answer[index] === letter)
          const lit = marks.filter((mark, at) => guess[at] === letter && mark !== "absent")
          expect(lit).toHaveLength(Math.min(times(guess, letter), times(answer, letter)))
        }
      }),
    )
  })
})

describe("finding a place", () => {
  const scoreAt = (metres, metresFromCentre = 0) =>
    placeScore({
      places: [{ lat: 40, lng: 26, metresFromCentre }],
      pins: [{ lat: 40 + metres / METRES_PER_DEGREE, lng: 26 }],
    })

  it("scores by rings", () => {
    const scores = [0, 120, 121, 600, 1200, 2400, 2401].map((metres) => scoreAt(metres))
    expect(scores).toEqual([20, 20, 16, 12, 8, 4, 0])
  })

  it("is more lenient far from the town", () => {
    expect([scoreAt(1500), scoreAt(1500, 60_000)]).toEqual([4, 20])
  })
})

describe("the bus line", () => {
  const anyBoard = anyDay.map((day) => dealLine(chanceFor(dealOn(day))))

  it("is dealt unsolved with three stops, and par turns join it for the top score", () =>
    holds(
      fc.property(anyBoard, (play) => {
        expect(play.tiles.filter(({ stop }) => stop)).toHaveLength(3)
        expect(lineScore(play)).toBeNull()
        expect(lineScore({ ...play, turns: play.solution.slice(1) })).toBeNull()
        expect(lineScore(playTurns(play, { turns: play.solution }))).toBe(15)
      }),
    ))

  it("scores less for spare turns, but never under 5 once it is joined", () => {
    const play = dealLine(chanceFor(dealOn(1)))
    const after = (spins) => {
      const spare = Array(4 * spins).fill(play.tiles.findIndex(isTurnable))
      return lineScore({ ...play, turns: [...spare, ...play.solution] })
    }
    expect([1, 3, 50].map(after)).toEqual([13, 11, 5])
  })

  it("is not joined while it misses a stop", () => {
    const { tiles, solution } = dealLine(chanceFor(dealOn(1)))
    const solved = turnTiles(tiles, solution)
    const { cells } = traceLine(solved)
    solved.find((_, cell) => !cells.includes(cell)).stop = true
    expect(traceLine(solved)).toMatchObject({ reachesEnd: true, stopsMissed: 1, joined: false })
  })
})
