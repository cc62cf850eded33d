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

/** With `log.hide_token`, its default, gorush masks this many characters at each end of a token. */
const MASK_LENGTH = 10

/** Maps each token, in its plain and its masked form, to the plain token. */
const indexTokens = (batch: Push[]): Map<string, string> => {
  const mask = "*".repeat(MASK_LENGTH)
  const index = new Map<string, string>()
  for (const token of batch.flatMap(({ tokens }) => tokens)) {
    index.set(token, token)
    index.set(mask + token.slice(MASK_LENGTH, -MASK_LENGTH) + mask, token)
  }
  return index
}

type Options = {
  /** The app's bundle id, which APNs requires as the topic. */
  iosTopic?: string
  timeoutMs?: number
}

/** `endpoint` is the URL of gorush's `/api/push`. */
export const createGorushGateway = (
  endpoint: string,
  { iosTopic, timeoutMs = 10 * SECOND }: Options = {},
): PushGateway => ({
  send: async (batch) => {
    const response = await fetch(endpoint, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({
        notifications: batch.flatMap((push) => notificationsOf(push, iosTopic)),
      }),
      signal: AbortSignal.timeout(timeoutMs),
    })
    if (!response.ok) {
      await response.body?.cancel()
      throw new Error(`Push gateway returned HTTP ${response.status}`)
    }
    const { logs } = replySchema.parse(await response.json())
    const failures = logs?.filter(({ type }) => type !== "succeeded-push") ?? []
    const dead: string[] = []
    const failed: string[] = []
    if (failures.length === 0) return { dead, failed }

    const tokenIndex = indexTokens(batch)
    for (const failure of failures) {
      const token = tokenIndex.get(failure.token) ?? failure.token
      if (DEAD_TOKEN.test(failure.error)) dead.push(token)
      else failed.push(token)
    }
    return { dead, failed }
  },
})
