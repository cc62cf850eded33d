import { json } from "node:stream/consumers"
import type { RunningServer } from "../../server/src/server.ts"
import { serveLocally } from "../local-http.ts"

type GatewayCall = {
  notifications: { tokens: string[]; platform: number; data: { link: string } }[]
}

/** An HTTP status, no answer at all, or 200 with the vendor's error for some tokens. */
type Answer = number | "hang" | Record<string, string>

export type Gateway = RunningServer & {
  /** `at` is by `performance.now()`, and `taken` are the tokens that were answered as pushed. */
  calls: (GatewayCall & { at: number; taken: string[] })[]
  answer: (tokens: string[]) => Answer
}

/** Plays gorush in its synchronous mode, with its limits on a call and on an Android notification. */
export const startGateway = async (): Promise<Gateway> => {
  const server = await serveLocally((request, response) => {
    const serve = (body: unknown): void => {
      const { notifications } = body as GatewayCall
      const tokens = notifications.flatMap((one) =>
        one.platform === 2 && one.tokens.length > 500 ? [] : one.tokens,
      )
      const valid = notifications.length > 0 && notifications.length <= 100
      const answer = valid ? gateway.answer(tokens) : 400
      const taken = typeof answer === "object" ? tokens.filter((token) => !answer[token]) : []
      gateway.calls.push({ notifications, taken, at: performance.now() })

      if (answer === "hang") return
      if (typeof answer === "number") return void response.writeHead(answer).end()
      const logs = tokens
        .filter((token) => answer[token])
        .map((token) => ({ type: "failed-push", token, error: answer[token] }))
      response.end(JSON.stringify({ success: "ok", counts: tokens.length, logs }))
    }
    json(request).then(serve, () => response.destroy())
  })
  const gateway: Gateway = { ...server, calls: [], answer: () => ({}) }
  return gateway
}
