import type { Wording } from "@meydan/contracts"
import { type Deps, publicUrl } from "../../core/deps.ts"
import type { UserRow } from "../../db/schema/accounts.ts"
import type { NotificationRow } from "../../db/schema/notifications.ts"
import type { Mail } from "../../ports/mailer.ts"
import type { Sms } from "../../ports/sms-sender.ts"
import { stopUrlFor } from "./stop-link.ts"

const SEE_THE_APP: Wording = {
  tr: "Ayrıntılar Meydan uygulamasında.",
  en: "Details are in the Meydan app.",
}
const TO_STOP: Wording = { tr: "Bildirimleri durdurun:", en: "Stop these alerts:" }

const contentOf = (
  deps: Deps,
  { kind, body, publicPath }: NotificationRow,
  { id, language }: UserRow,
): { lines: string[]; stopUrl?: string } => {
  const lines = [body[language], publicPath ? publicUrl(deps, publicPath) : SEE_THE_APP[language]]
  if (kind !== "blood") return { lines }
  const stopUrl = stopUrlFor(deps, id)
  return { lines: [...lines, `${TO_STOP[language]} ${stopUrl}`], stopUrl }
}

export const composeMail = (deps: Deps, notification: NotificationRow, user: UserRow): Mail => {
  const { lines, stopUrl } = contentOf(deps, notification, user)
  const subject = notification.title[user.language]
  return { to: user.email ?? "", subject, text: lines.join("\n\n"), stopUrl, isLowPriority: true }
}

export const composeSms = (deps: Deps, notification: NotificationRow, user: UserRow): Sms => {
  const { lines } = contentOf(deps, notification, user)
  const heading = `Meydan: ${notification.title[user.language]}`
  return { to: user.phone ?? "", text: [heading, ...lines].join("\n"), isLowPriority: true }
}
