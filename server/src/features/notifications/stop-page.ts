import type { Language, Wording } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import { html } from "hono/html"
import type { Deps } from "../../core/deps.ts"
import { users } from "../../db/schema/accounts.ts"
import type { HttpContext } from "../../http/endpoint.ts"
import { publicPage } from "../../http/page.ts"
import { ownerOfStopToken } from "./stop-link.ts"

type Visit = { deps: Deps; c: HttpContext; language: Language; params: { token: string } }
type Step = { title: Wording; text: Wording; button?: Wording; status?: 404 }

const ASKING: Step = {
  title: { tr: "Kan bildirimleri durdurulsun mu?", en: "Stop blood alerts?" },
  text: {
    tr: "Kan ihtiyaçları için artık bildirim, e-posta ya da SMS almazsınız.",
    en: "You will no longer get a push, e-mail or SMS when someone needs blood.",
  },
  button: { tr: "Bildirimleri durdur", en: "Stop the alerts" },
}

const STOPPED: Step = {
  title: { tr: "Kan bildirimleri durduruldu", en: "Blood alerts are off" },
  text: {
    tr: "Dilediğiniz zaman Meydan uygulamasındaki profilinizden yeniden açabilirsiniz.",
    en: "You can turn them on again at any time, from your profile in the Meydan app.",
  },
}

const UNKNOWN: Step = {
  title: { tr: "Bu bağlantı geçerli değil", en: "This link is not valid" },
  text: {
    tr: "Bildirimleri Meydan uygulamasındaki profilinizden de kapatabilirsiniz.",
    en: "You can also turn alerts off from your profile in the Meydan app.",
  },
  status: 404,
}

const show = ({ c, language }: Visit, step: Step): Response | Promise<Response> =>
  publicPage(
    c,
    {
      language,
      title: step.title[language],
      description: step.text[language],
      content: html`<p>${step.text[language]}</p>
        ${
          step.button &&
          html`<form method="post"><button class="button">${step.button[language]}</button></form>`
        }`,
    },
    step.status,
  )

/** Only asks: mail scanners and link previews open every link that they see. */
export const askToStopAlerts = (visit: Visit): Response | Promise<Response> =>
  show(visit, ownerOfStopToken(visit.deps, visit.params.token) ? ASKING : UNKNOWN)

export const stopAlerts = async (visit: Visit): Promise<Response> => {
  const userId = ownerOfStopToken(visit.deps, visit.params.token)
  if (!userId) return show(visit, UNKNOWN)
  await visit.deps.db.update(users).set({ bloodAlerts: false }).where(eq(users.id, userId))
  return show(visit, STOPPED)
}
