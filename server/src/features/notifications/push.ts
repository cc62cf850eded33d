import type { Deps } from "../../core/deps.ts"
import type { NotificationRow } from "../../db/schema/notifications.ts"
import type { Push } from "../../ports/push-gateway.ts"
import type { Recipient } from "./audience.ts"
import { isUrgent } from "./rules.ts"

/** Tokens that are in neither list took the push. */
export type PushResult = { dead: string[]; failed: string[]; gatewayDown?: boolean }

const buildPushes = (notification: NotificationRow, recipients: Recipient[]): Push[] => {
  const pushes = new Map<string, Push>()
  for (const { language, devices } of recipients) {
    for (const { token, platform } of devices) {
      const key = `${language} ${platform}`
      const push = pushes.get(key) ?? {
        tokens: [],
        platform,
        title: notification.title[language],
        body: notification.body[language],
        link: notification.link,
        urgent: isUrgent(notification.kind),
      }
      push.tokens.push(token)
      pushes.set(key, push)
    }
  }
  return [...pushes.values()]
}

export const notPushed = (recipients: Recipient[]): PushResult => ({
  dead: [],
  failed: recipients.flatMap(({ devices }) => devices.map(({ token }) => token)),
  gatewayDown: true,
})

/** One call to the gateway, for every device of every recipient. */
export const pushTo = async (
  { push, log }: Deps,
  notification: NotificationRow,
  recipients: Recipient[],
): Promise<PushResult> => {
  if (!push) return notPushed(recipients)
  const pushes = buildPushes(notification, recipients)
  if (pushes.length === 0) return { dead: [], failed: [] }
  try {
    return await push.send(pushes)
  } catch (err) {
    log.warn({ err }, "push gateway did not take a batch")
    return notPushed(recipients)
  }
}
