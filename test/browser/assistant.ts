import { expect } from "./fixtures.ts"

export const isQuestionRequest = (request) =>
  request.method() === "POST" && request.url().endsWith("/messages")

export const sendQuestion = async (page, question) => {
  await page.getByRole("textbox", { name: /^(Sorunuz|Your question)$/ }).fill(question)
  await page.getByRole("button", { name: /^(Gönder|Send)$/ }).click()
}

/** Sends a question and waits for the end of its answer. */
export const askOnPhone = async (page, question) => {
  const finishedRequest = page.waitForEvent("requestfinished", isQuestionRequest)
  await sendQuestion(page, question)
  await finishedRequest
  await expect(page.getByRole("button", { name: /^(Gönder|Send)$/ })).toBeVisible()
}
