import { once } from "node:events"
import { MINUTE } from "@meydan/contracts"
import OpenAI from "openai"
import pLimit from "p-limit"
import type { AnswerModel } from "../ports/answer-model.ts"

const MAX_ANSWER_TOKENS = 800
/** Stops a model server that ignores `max_tokens`. */
const MAX_ANSWER_LENGTH = 8000
const MAX_DURATION_MS = 3 * MINUTE

type Options = {
  url: string
  model?: string
  apiKey?: string
  /** Maximum simultaneous requests from this process. Further requests queue. */
  concurrency: number
  /** Maximum wait for the first chunk, queueing included, and for each later chunk. */
  idleTimeoutMs: number
}

/** Accepts a bare origin, the API's base URL, or the full URL of the completions endpoint. */
const toBaseUrl = (url: string): string => {
  const { origin, pathname } = new URL(url)
  return origin + (pathname.replace(/(\/chat\/completions)?\/*$/, "") || "/v1")
}

/** A self-hosted model server that implements the OpenAI chat completions protocol. */
export const createOpenAiChatModel = (options: Options): AnswerModel => {
  const { url, model = "default", apiKey, concurrency, idleTimeoutMs } = options
  const limitConcurrency = pLimit(concurrency)
  const client = new OpenAI({
    baseURL: toBaseUrl(url),
    // The client requires `apiKey`; a null header omits it for servers that have none.
    apiKey: apiKey ?? "unused",
    defaultHeaders: apiKey ? undefined : { Authorization: null },
    maxRetries: 0,
    // The client's own log quotes response bodies.
    logLevel: "off",
  })

  const requestCompletion: AnswerModel["streamAnswer"] = async (messages, onText, signal) => {
    const stream = await client.chat.completions.create(
      { model, messages, stream: true, temperature: 0.2, max_tokens: MAX_ANSWER_TOKENS },
      { signal },
    )
    let answer = ""
    for await (const { choices } of stream) {
      // PostgreSQL cannot store NUL.
      const chunk = choices[0]?.delta?.content?.replaceAll("\0", "")
      if (!chunk) continue
      answer += chunk
      if (answer.length > MAX_ANSWER_LENGTH) {
        throw new Error(`Model response exceeds ${MAX_ANSWER_LENGTH} characters`)
      }
      signal.throwIfAborted()
      onText(chunk)
    }
    // The client ends an aborted stream without throwing.
    signal.throwIfAborted()
    if (!answer.trim()) throw new Error("Model response contains no text")
  }

  return {
    streamAnswer: async (messages, onText, callerSignal) => {
      callerSignal.throwIfAborted()
      const controller = new AbortController()
      const signal = AbortSignal.any([callerSignal, controller.signal])
      const abortAfter = (timeoutMs: number): NodeJS.Timeout =>
        setTimeout(
          () => controller.abort(new Error(`Model request timed out after ${timeoutMs} ms`)),
          timeoutMs,
        )
      const idleTimer = abortAfter(idleTimeoutMs)
      const durationTimer = abortAfter(MAX_DURATION_MS)
      const handleText = (chunk: string): void => {
        idleTimer.refresh()
        onText(chunk)
      }

      try {
        // The race rejects on abort even while the request is still queued.
        await Promise.race([
          limitConcurrency(requestCompletion, messages, handleText, signal),
          once(signal, "abort").then(() => signal.throwIfAborted()),
        ])
      } finally {
        clearTimeout(idleTimer)
        clearTimeout(durationTimer)
        controller.abort()
      }
    },
  }
}
