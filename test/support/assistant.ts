import { json } from "node:stream/consumers"
import { createParser } from "eventsource-parser"
import { serveLocally } from "../../dev/local-http.ts"

export const createThread = async (client) => (await client.post("/assistant/threads")).body

/** Sends a question, in a new thread unless `threadId` is given, and reads the whole event stream. */
export const askQuestion = async (client, text, { threadId, headers } = {}) => {
  const id = threadId ?? (await createThread(client)).id
  const response = await client.post(`/assistant/threads/${id}/messages`, { text }, headers)
  const events = []
  if (response.status === 200) {
    createParser({ onEvent: ({ data }) => events.push(JSON.parse(data)) }).feed(response.body)
  }
  return { ...response, threadId: id, events, answer: events.map((event) => event.text).join("") }
}

export const getRemainingQuestions = async (client) =>
  (await client.get("/assistant/quota")).body.remaining

/**
 * A stand-in for a model server that implements OpenAI's streaming chat completions.
 * `handleRequest(completion)` may be replaced; a completion that it does not end stays open.
 */
export const startModelServer = async () => {
  const model = { completions: [], handleRequest: () => {} }
  const server = await serveLocally(async (request, response) => {
    const writeChunk = (delta, finishReason = null) => {
      if (!response.headersSent) response.writeHead(200, { "Content-Type": "text/event-stream" })
      const choices = [{ index: 0, delta, finish_reason: finishReason }]
      response.write(`data: ${JSON.stringify({ object: "chat.completion.chunk", choices })}\n\n`)
    }
    const completion = {
      path: request.url,
      headers: request.headers,
      body: await json(request),
      response,
      isClosed: false,
      write: (content) => writeChunk({ content }),
      end: (...chunks) => {
        for (const content of chunks) writeChunk({ content })
        writeChunk({}, "stop")
        response.end("data: [DONE]\n\n")
      },
    }
    response.on("close", () => (completion.isClosed = true))
    model.completions.push(completion)
    model.handleRequest(completion)
  })
  return Object.assign(model, server)
}
