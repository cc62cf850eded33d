import { LINE_SIZE } from "@meydan/contracts"
import { secretOf } from "../support/games.ts"

/** Page object for the game screens. It reads each round's solution from the server's database. */
export const createGameDriver = (page, t, server, userId) => {
  /** Starts a round from the game's screen, and returns its server-side state. */
  const startRound = async (game, { practice = false } = {}) => {
    await page.button(t(practice ? "games_practise" : "games_play")).click()
    await page.button(t("games_how_to")).waitFor()
    return secretOf(server, userId, game, { practice })
  }

  const typeWord = async (word, language) => {
    for (const letter of word.toLocaleUpperCase(language)) {
      await page.getByTestId("keyboard").getByText(letter, { exact: true }).click()
    }
  }

  const submitGuess = async (word, language) => {
    await typeWord(word, language)
    await Promise.all([
      page.waitForResponse((response) => response.url().endsWith("/moves")),
      page.button(t("games_word_submit")).click(),
    ])
    await page.locator('[data-testid=keyboard] [aria-busy="true"]').waitFor({ state: "hidden" })
  }

  const rotateTiles = async (cells) => {
    for (const cell of cells) {
      const position = { row: Math.floor(cell / LINE_SIZE) + 1, column: (cell % LINE_SIZE) + 1 }
      await page.getByLabel(t("games_tile_position", position)).click()
    }
  }

  const pinMapCentre = async () => {
    await page.locator(".maplibregl-canvas:visible").click()
    await page.button(t("games_place_confirm")).click()
    await page.getByLabel(t("games_place_spot")).waitFor()
  }

  const completePlaceRound = async (stageCount) => {
    for (let stage = 1; stage <= stageCount; stage++) {
      await pinMapCentre()
      await page.button(t(stage === stageCount ? "games_see_result" : "games_place_next")).click()
    }
  }

  return { startRound, typeWord, submitGuess, rotateTiles, pinMapCentre, completePlaceRound }
}
