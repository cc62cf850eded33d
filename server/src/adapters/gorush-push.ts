import { SECOND } from "@meydan/contracts"
import { z } from "zod"
import type { Push, PushGateway } from "../ports/push-gateway.ts"

const PLATFORMS = { ios: 1, android: 2 }

/** gorush drops a larger Android notification, and still answers 200. */
const TOKENS_PER_NOTIFICATION = 500

/** gorush passes on the vendors' own words: first Apple's, then Google's. */
const DEAD_TOKEN =
  /Unregistered|BadDeviceToken|ExpiredToken|not.?registered|InvalidRegistration|entity was not found|not a valid FCM registration token/i

const replySchema = z.object({
  logs: z
    .array(z.object({ type: z.string(), token: z.string(), error: z.string().default("") }))
    .nullish(),
})

const notificationsOf = (push: Push, iosTopic: string | undefined): object[] =>
  Array.from({ length: Math.ceil(push.tokens.length / TOKENS_PER_NOTIFICATION) }, (_, part) => ({
    tokens: push.tokens.slice(part * TOKENS_PER_NOTIFICATION, (part + 1) * TOKENS_PER_NOTIFICATION),
    platform: PLATFORMS[push.platform],
    title: push.title,
    message: push.body,
    data: { link: push.link },
    priority: push.urgent ? "high" : "normal",
    sound: "default",
    topic: push.platform === "ios" ? iosTopic : undefined,
  }))

type Options = {
  /** The app's bundle id, which Apple asks for. */
  iosTopic?: string
  /** Milliseconds after which a call counts as failed. */
  patience?: number
}

/** `endpoint` is gorush's `/api/push`. */
export const gorushPush = (
  endpoint: string,
  { iosTopic, patience = 10 * SECOND }: Options = {},
): PushGateway => ({
  send: async (batch) => {
    const response = await fetch(endpoint, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({
        notifications: batch.flatMap((push) => notificationsOf(push, iosTopic)),
      }),
      signal: AbortSignal.timeout(patience),
    })
    if (!response.ok) {
      await response.body?.cancel()
      throw new Error(`The push gateway answered ${response.status}`)
    }
    const { logs } = replySchema.parse(await response.json())
    const failures = logs?.filter(({ type }) => type !== "succeeded-push") ?? []
    return {
      dead: failures.filter(({ error }) => DEAD_TOKEN.test(error)).map(({ token }) => token),
      failed: failures.filter(({ error }) => !DEAD_TOKEN.test(error)).map(({ token }) => token),
    }
  },
})
