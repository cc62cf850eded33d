import { type AnswerEvent, answerEventSchema, type ChatMessage } from "@meydan/contracts"
import type { AxiosProgressEvent } from "axios"
import { createParser } from "eventsource-parser"
import i18n from "locales/i18n"
import { type Client, REQUEST_TIMEOUT_MS } from "./client"
import { type Failure, failureOf } from "./failure"

type AnswerRequest = {
  threadId: string
  question: string
  idempotencyKey: string
  signal: AbortSignal
  /** Receives the whole answer so far. */
  onProgress: (answer: string) => void
}

export type AnswerResult = { messages: ChatMessage[] } | { failure: Failure }

/** Parses the complete events of `responseText`, and ignores a partial one at its end. */
const parseEvents = (responseText: string): AnswerEvent[] => {
  const events: AnswerEvent[] = []
  const parser = createParser({
    onEvent: ({ data }) => events.push(answerEventSchema.parse(JSON.parse(data))),
  })
  parser.feed(responseText)
  return events
}

/**
 * Sends a question and reads the answer's server-sent events. React Native's `fetch` has no
 * streamed body, but its XMLHttpRequest appends to `responseText` before each progress event.
 */
export const streamAnswer = async (
  client: Client,
  { threadId, question, idempotencyKey, signal, onProgress }: AnswerRequest,
): Promise<AnswerResult> => {
  const controller = new AbortController()
  const abortRequest = (): void => controller.abort()
  const firstByteTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS)
  signal.addEventListener("abort", abortRequest)
  if (signal.aborted) abortRequest()

  const handleProgress = ({ event }: AxiosProgressEvent): void => {
    const request = (event as { target: XMLHttpRequest }).target
    // The body of a 401 must not stop the timer, because the client then repeats the request.
    if (request.status !== 200 || controller.signal.aborted) return
    clearTimeout(firstByteTimer)
    onProgress(
      parseEvents(request.responseText)
        .map(({ text }) => text)
        .join(""),
    )
  }

  try {
    // `responseType` stays unset, so that axios still parses the JSON body of an error response.
    const { data } = await client.send<string>({
      method: "post",
      url: `/assistant/threads/${threadId}/messages`,
      data: { text: question },
      headers: { Accept: "text/event-stream", "Idempotency-Key": idempotencyKey },
      adapter: "xhr",
      // axios's timeout covers the whole response, and would cut off a long answer.
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress: handleProgress,
    })
    const { messages, error } = parseEvents(data).pop() ?? {}
    if (messages) return { messages }
    return { failure: error ?? { code: "unreachable", message: i18n.t("failure_unreachable") } }
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal.aborted
    if (isTimeout) return { failure: { code: "timeout", message: i18n.t("failure_timeout") } }
    return { failure: failureOf(error) }
  } finally {
    clearTimeout(firstByteTimer)
    signal.removeEventListener("abort", abortRequest)
  }
}
