import { type AnswerEvent, describeError, type Language } from "@meydan/contracts"
import { streamSSE } from "hono/streaming"
import type { Deps } from "../../core/deps.ts"
import type { HttpContext } from "../../http/endpoint.ts"
import { type AnswerWriter, isCancellation } from "./ask.ts"

/** Sends the output of `writeAnswer` as server-sent events. A client disconnect aborts it. */
export const streamAnswerEvents = (
  { log }: Deps,
  c: HttpContext,
  language: Language,
  writeAnswer: AnswerWriter,
): Response => {
  const { signal } = c.req.raw
  const response = streamSSE(c, async (stream) => {
    // The comment is the first byte, which ends the app's timeout while a model is still starting.
    let writeQueue: Promise<unknown> = stream.write(": accepted\n")
    // Writes are queued and not awaited, so that a slow client cannot occupy a model slot.
    const sendEvent = (event: AnswerEvent): void => {
      writeQueue = writeQueue.then(() => stream.writeSSE({ data: JSON.stringify(event) }))
    }

    try {
      const messages = await writeAnswer((text) => sendEvent({ text }), signal)
      sendEvent({ text: "", messages })
    } catch (error) {
      if (!isCancellation(error, signal)) {
        log.error({ err: error, requestId: c.env.requestId }, "assistant answer failed")
      }
      const code = "answer_failed"
      sendEvent({ text: "", error: { code, message: describeError(code, language) } })
    }
    await writeQueue
  })
  // React Native decodes incremental responses by the declared charset.
  response.headers.set("Content-Type", "text/event-stream; charset=utf-8")
  response.headers.set("Cache-Control", "no-store, no-transform")
  // Disables response buffering in nginx.
  response.headers.set("X-Accel-Buffering", "no")
  return response
}
