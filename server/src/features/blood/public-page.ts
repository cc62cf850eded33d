import { bloodStatusAt, idSchema, type Language, needsBlood } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import { html } from "hono/html"
import type { Deps } from "../../core/deps.ts"
import { type BloodRequestRow, bloodRequests } from "../../db/schema/blood.ts"
import type { HttpContext } from "../../http/endpoint.ts"
import { publicPage } from "../../http/page.ts"
import { deadlineText } from "./messages.ts"

const WORDS = {
  tr: {
    needed: "Kan aranıyor",
    units: "Ünite",
    deadline: "Son tarih",
    verified: "Bu çağrıyı belediye doğruladı. İletişim bilgisi için uygulamayı açın.",
    openApp: "Meydan'da aç",
    over: "Artık ihtiyaç yok",
    thanks: "Bu çağrı kapandı. İlginiz için teşekkür ederiz; lütfen başkalarına iletmeyin.",
    unknown: "Bu çağrı yayında değil",
    unknownHint: "Bağlantı eksik olabilir ya da çağrı inceleniyor olabilir.",
  },
  en: {
    needed: "Blood needed",
    units: "Units",
    deadline: "Needed by",
    verified: "The municipality has verified this request. Open the app for the contact.",
    openApp: "Open in Meydan",
    over: "No longer needed",
    thanks: "This request has closed. Thank you for caring, and please do not forward it.",
    unknown: "This request is not published",
    unknownHint: "The link may be incomplete, or the request may be under review.",
  },
}

type Page = Omit<Parameters<typeof publicPage>[1], "language">

const plainPage = (title: string, description: string): Page => ({
  title,
  description,
  content: html`<p>${description}</p>`,
})

const requestPage = ({ clock, town }: Deps, request: BloodRequestRow, language: Language): Page => {
  const words = WORDS[language]
  const { id, bloodGroup, hospital, units } = request
  const deadline = `${words.deadline}: ${deadlineText(request, town.time)}`
  if (!needsBlood(bloodStatusAt(request, clock.now()))) {
    return {
      title: words.over,
      description: words.thanks,
      content: html`<p>${words.thanks}</p>
        ${request.verifiedAt && html`<p class="muted">${bloodGroup} · ${hospital} · ${deadline}</p>`}`,
    }
  }
  return {
    title: `${words.needed}: ${bloodGroup}`,
    description: `${hospital} · ${deadline}`,
    content: html`<div class="figure">${bloodGroup}</div>
      <p><strong>${hospital}</strong><br />${words.units}: ${units}<br />${deadline}</p>
      <p class="muted">${words.verified}</p>
      <a class="button" href="meydan://blood/${id}">${words.openApp}</a>`,
  }
}

/** Built at each visit, so a link that is forwarded for weeks tells the truth. */
export const showPublicPage = async (
  deps: Deps,
  c: HttpContext,
  id: string,
  language: Language,
): Promise<Response> => {
  const [request] = idSchema.safeParse(id).success
    ? await deps.db.select().from(bloodRequests).where(eq(bloodRequests.id, id))
    : []
  if (request && bloodStatusAt(request, deps.clock.now()) !== "pending") {
    return publicPage(c, { language, ...requestPage(deps, request, language) })
  }
  const { unknown, unknownHint } = WORDS[language]
  return publicPage(c, { language, ...plainPage(unknown, unknownHint) }, 404)
}
