import { INVITE_POINTS, type Language } from "@meydan/contracts"
import { html } from "hono/html"
import type { Deps } from "../../core/deps.ts"
import type { HttpContext } from "../../http/endpoint.ts"
import { publicPage } from "../../http/page.ts"
import { findInviter } from "./read.ts"

const WORDS = {
  tr: {
    title: "Meydan'a davetlisiniz",
    about: (town: string) => `${town} cebinizde: otobüsler, haberler ve esnaf kampanyaları.`,
    offer: `İlk girişinizde bu kodu yazın; siz de sizi davet eden de ${INVITE_POINTS} puan kazanın.`,
    open: "Uygulamada aç",
    noApp: "Uygulama yüklü değilse önce mağazadan Meydan'ı indirin, sonra bu sayfaya dönün.",
    unknown: "Bu davet geçerli değil",
    askAgain: "Arkadaşınızdan bağlantıyı yeniden göndermesini isteyin.",
  },
  en: {
    title: "You are invited to Meydan",
    about: (town: string) => `${town} in your pocket: buses, news and offers from local shops.`,
    offer: `Enter this code when you first sign in, and you and your friend each earn ${INVITE_POINTS} points.`,
    open: "Open in the app",
    noApp: "If you do not have the app, get Meydan from your app store, then come back here.",
    unknown: "This invite is not valid",
    askAgain: "Ask your friend to send the link again.",
  },
}

/** Anyone can open it, so it does not say whose code it is. */
export const invitePage = async (
  { db, town }: Deps,
  c: HttpContext,
  language: Language,
  typedCode: string,
): Promise<Response> => {
  const words = WORDS[language]
  const description = words.about(town.name)
  const inviter = await findInviter(db, typedCode)
  if (!inviter) {
    const content = html`<p>${words.askAgain}</p>`
    return publicPage(c, { language, title: words.unknown, description, content }, 404)
  }
  const content = html`<p>${description}</p>
    <p>${words.offer}</p>
    <p class="figure">${inviter.code}</p>
    <a class="button" href="meydan://sign-in/${inviter.code}">${words.open}</a>
    <p class="muted">${words.noApp}</p>`
  return publicPage(c, { language, title: words.title, description, content })
}
