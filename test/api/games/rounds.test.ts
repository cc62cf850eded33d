import { DAY, isTurnable } from "@meydan/contracts"
import { beforeEach, describe, expect, it } from "vitest"
import { startRound } from "../../support/games.ts"
import { inParallel } from "../../support/http.ts"
import { balanceOf } from "../../support/rewards.ts"
import { TEST_TIME } from "../../support/server.ts"
import { suiteServer } from "../../support/suite.ts"
import { townFolder } from "../../support/town-folder.ts"
import { A_PLACE, northOf, uploadPicture } from "../places/support.ts"

describe("in a town with a guide", () => {
  const server = suiteServer()
  let user
  const start = (game, options) => startRound(server, user, game, options)

  beforeEach(async () => {
    server.clock.set(TEST_TIME)
    user = await server.user()
  })

  describe.each([
    ["place", 20],
    ["word", 15],
    ["line", 15],
  ])("the %s game", (game, score) => {
    it("is the same for everyone, pays once, and is new at the town's midnight", async () => {
      const { round, secret, win } = await start(game)
      expect((await startRound(server, await server.user(), game)).secret).toEqual(secret)
      await inParallel(3, win)
      const result = { score, pointsEarned: score }
      expect((await start(game)).round).toMatchObject({ id: round.id, result })
      expect(await balanceOf(user)).toBe(score)

      server.clock.set("2026-03-18T00:00:00+03:00")
      expect((await start(game)).round).toMatchObject({ day: "2026-03-18", result: null })
      const standing = (await user.get("/games")).body.find((entry) => entry.game === game)
      expect([standing.earlier.at(-1).score, standing.today.score]).toEqual([score, null])
    })

    it("resumes a practice round, pays nothing for it, and then deals another", async () => {
      const { round, win } = await start(game, { practice: true })
      expect((await start(game, { practice: true })).round).toEqual(round)
      expect((await win()).result).toEqual({ score, pointsEarned: 0 })
      expect(await balanceOf(user)).toBe(0)
      expect((await start(game, { practice: true })).round.result).toBeNull()
    })
  })

  it("keeps a round from other players, and refuses another game's move", async () => {
    const { round, move } = await start("word")
    const other = await server.user()
    const guess = { game: "word", guess: "about" }
    expect((await other.get(`/games/rounds/${round.id}`)).status).toBe(404)
    expect((await other.post(`/games/rounds/${round.id}/moves`, guess)).status).toBe(404)
    expect((await move({ game: "line", turns: [] })).error.code).toBe("move_not_allowed")
  })

  it("names a place only after its pin, and shows a picture that the guide lacks", async () => {
    const { round, secret, move } = await start("place")
    const [place] = secret.places
    const clue = { category: place.category, outOfTown: expect.any(Boolean), outcome: null }
    expect(round.board).toEqual({ game: "place", stageCount: 4, stages: [clue] })
    const picture = (stage) => server.guest().get(`/games/rounds/${round.id}/pictures/${stage}`)
    const inGuide = await user.get(`/media/${place.photoId}?size=full`)
    expect((await picture(0)).body.equals(inGuide.body)).toBe(false)
    expect((await picture(1)).status).toBe(404)

    await move({ stage: 0, pin: northOf(place, 200_000) })
    const { outcome } = (await move({ stage: 0, pin: northOf(place, 0) })).board.stages[0]
    expect(outcome).toMatchObject({ place: { id: place.id }, metres: 200_000, stars: 0 })
  })

  it("tells the word after six tries, of which slips and repeats use none", async () => {
    const { secret, move } = await start("word")
    expect((await move({ guess: "aaaaa" })).error.code).toBe("not_a_word")
    for (const guess of ["about", "ABOUT", "which", "their", "would", "other"]) {
      expect(JSON.stringify(await move({ guess }))).not.toContain(`"${secret.answer}"`)
    }
    expect(await move({ guess: "after" })).toMatchObject({
      board: { answer: secret.answer },
      result: { score: 0, pointsEarned: 0 },
    })
  })

  it("lets the word's language change only until the first guess", async () => {
    await start("word", { language: "en" })
    const { secret, move } = await start("word", { language: "tr" })
    await move({ guess: "IŞIĞI" })
    expect((await start("word", { language: "en" })).round.board).toMatchObject({
      language: "tr",
      guesses: [{ word: "ışığı" }],
    })
    await move({ guess: secret.answer.toLocaleUpperCase("tr") })
    await (await start("word", { language: "en" })).win()
    expect(await balanceOf(user)).toBe(15)
  })

  it("never forgets a turn, and shows the line's solution only at the end", async () => {
    const { round, secret, move } = await start("line")
    const { tiles } = round.board
    const spare = tiles.findIndex((tile, cell) => isTurnable(tile) && cell !== secret.solution[0])
    const fixed = tiles.findIndex((tile) => !isTurnable(tile))
    expect((await move({ turns: [fixed] })).error.code).toBe("move_not_allowed")
    await move({ turns: [spare] })
    const rewritten = await move({ turns: secret.solution })
    expect(rewritten).toMatchObject({ board: { turns: [spare], solution: null }, result: null })
    const ended = await move({ turns: [spare], giveUp: true })
    expect(ended).toMatchObject({ board: { solution: secret.solution }, result: { score: 0 } })
  })

  it("counts a round finished after midnight towards the new day's cap", async () => {
    const late = await start("place")
    server.clock.set("2026-03-18T00:30:00+03:00")
    const rounds = [late, await start("place"), await start("word"), await start("line")]
    const paid = []
    for (const { win } of rounds) paid.push((await win()).result.pointsEarned)
    expect(paid).toEqual([20, 20, 10, 0])
  })

  it("closes a round an hour after its day, and clears it after a week", async () => {
    const { round, move } = await start("word")
    server.clock.set("2026-03-18T01:00:00+03:00")
    expect((await move({ guess: "about" })).error.code).toBe("round_closed")
    server.clock.advance(8 * DAY)
    await server.runSchedules("clear-old-rounds")
    expect((await user.get(`/games/rounds/${round.id}`)).status).toBe(404)
  })
})

describe("in a town with only town.json", () => {
  const server = suiteServer({ settings: { TOWN_DIR: townFolder() } })

  it("offers two games, and the third once three places have a picture", async () => {
    const staff = await server.user({ role: "staff" })
    const offered = async () => (await server.guest().get("/games")).body.map(({ game }) => game)
    expect(await offered()).toEqual(["word", "line"])
    const refused = await staff.post("/games/rounds", { game: "place" })
    expect(refused.body.error.code).toBe("game_unavailable")

    await inParallel(3, async () =>
      staff.post("/places", { ...A_PLACE, photoIds: [await uploadPicture(staff)] }),
    )
    expect(await offered()).toEqual(["place", "word", "line"])
    const ended = await (await startRound(server, staff, "place")).win()
    expect(ended).toMatchObject({ board: { stageCount: 1 }, result: { score: 20 } })
  })
})
