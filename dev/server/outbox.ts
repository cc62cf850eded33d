import type { Mailer } from "../../server/src/ports/mailer.ts"
import type { PushGateway } from "../../server/src/ports/push-gateway.ts"
import type { SmsSender } from "../../server/src/ports/sms-sender.ts"
import type { SentMessage } from "../panel-protocol.ts"

const MESSAGES_KEPT = 200

export type Outbox = { sent: SentMessage[]; mailer: Mailer; sms: SmsSender; push: PushGateway }

/** Stands in for mail, SMS and push. Nothing leaves the machine; `sent` has the newest first. */
export const createOutbox = (): Outbox => {
  const sent: SentMessage[] = []
  let id = Date.now()

  const keep = (message: Omit<SentMessage, "id">): Promise<void> => {
    sent.unshift({ id: ++id, ...message })
    sent.splice(MESSAGES_KEPT)
    return Promise.resolve()
  }

  return {
    sent,
    mailer: {
      send: ({ to, subject, text }) => keep({ channel: "mail", to, title: subject, text }),
    },
    sms: { send: ({ to, text }) => keep({ channel: "sms", to, text }) },
    push: {
      send: async (batch) => {
        for (const { tokens, title, body, link } of batch) {
          for (const to of tokens) await keep({ channel: "push", to, title, text: body, link })
        }
        return { dead: [], failed: [] }
      },
    },
  }
}
