import type { Feature } from "../../core/feature.ts"
import { endpoints } from "./endpoints.ts"
import { getArticles } from "./retrieval/articles.ts"
import { deleteExpiredThreads } from "./threads.ts"

export const assistant: Feature = {
  endpoints,
  schedules: [{ name: "delete-expired-chats", every: "hour", run: deleteExpiredThreads }],
  // An invalid articles.json must fail at start-up, not on the first question.
  start: (deps) => Promise.resolve(void getArticles(deps)),
}
