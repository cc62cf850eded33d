import { DAY } from "@meydan/contracts"
import { createGameDriver } from "../browser/games.ts"
import { scene } from "../browser/scene.ts"
import { startRound } from "../support/games.ts"

const FIRST_GUESSES = { tr: ["kalem", "sırtı"], en: ["crane", "moist"] }

/** Wins two games on three earlier days before opening `link`. */
const openWithHistory = (link) => async (server) => {
  const user = await server.as("donor")
  for (const dayCount of [2, 1, 1]) {
    for (const game of ["word", "line"]) await (await startRound(server, user, game)).win()
    server.clock.advance(dayCount * DAY)
  }
  return link
}

const addRoundScene = (name, { game, practice, play, ...options }) =>
  scene(name, {
    as: "donor",
    open: openWithHistory(`games/${game}`),
    ...options,
    steps: async (page, t, server) => {
      const driver = createGameDriver(page, t, server, (await server.as("donor")).id)
      await play(driver, await driver.startRound(game, { practice }), page, t)
    },
  })

const waitForResult = async (page, t) => {
  await page.button(t("share")).waitFor()
  await page.waitForLoadState("networkidle")
  await page.getByTestId("celebration").waitFor({ state: "hidden" })
}

scene("games", { as: "resident", open: "games", states: true })
scene("game-intro", { as: "donor", open: openWithHistory("games/word"), height: 1000 })

addRoundScene("game-word", {
  game: "word",
  height: 680,
  play: async (driver, { answer, language }) => {
    for (const word of FIRST_GUESSES[language]) await driver.submitGuess(word, language)
    await driver.typeWord(answer.slice(0, 3), language)
  },
})

addRoundScene("game-word-result", {
  game: "word",
  height: 1000,
  play: async (driver, { answer, language }, page, t) => {
    for (const word of [...FIRST_GUESSES[language], answer])
      await driver.submitGuess(word, language)
    await waitForResult(page, t)
  },
})

addRoundScene("game-place", { game: "place", play: () => {} })
addRoundScene("game-place-pinned", { game: "place", play: (driver) => driver.pinMapCentre() })

addRoundScene("game-place-result", {
  game: "place",
  play: async (driver, { places }, page, t) => {
    await driver.completePlaceRound(places.length)
    await waitForResult(page, t)
  },
})

addRoundScene("game-line", {
  game: "line",
  play: (driver, { solution }) => driver.rotateTiles(solution.slice(0, 10)),
})

addRoundScene("game-line-help", {
  game: "line",
  play: (_driver, _round, page, t) => page.button(t("games_how_to")).click(),
})

addRoundScene("game-line-result", {
  game: "line",
  practice: true,
  play: async (driver, { solution }, page, t) => {
    await driver.rotateTiles(solution)
    await waitForResult(page, t)
  },
})
