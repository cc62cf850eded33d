import {
  bloodStatusAt,
  donorGroupsFor,
  idSchema,
  type Language,
  needsBlood,
} from "@meydan/contracts"
import { eq } from "drizzle-orm"
import { html } from "hono/html"
import type { Deps } from "../../core/deps.ts"
import { type BloodRequestRow, bloodRequests } from "../../db/schema/blood.ts"
import type { HttpContext } from "../../http/endpoint.ts"
import { publicPage } from "../../http/page.ts"
import { deadlineText } from "./messages.ts"

const TRANSLATIONS = {
  tr: {
    needed: "Kan aranıyor",
    units: "Ünite",
    deadline: "Son tarih",
    donorGroups: "Verebilen gruplar",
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
    donorGroups: "Who can give",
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

const buildRequestPage = (
  { clock, town }: Deps,
  request: BloodRequestRow,
  language: Language,
): Page => {
  const text = TRANSLATIONS[language]
  const { id, bloodGroup, hospital, units } = request
  const deadline = `${text.deadline}: ${deadlineText(request, town.time)}`
  if (!needsBlood(bloodStatusAt(request, clock.now()))) {
    return {
      title: text.over,
      description: text.thanks,
      content: html`<p>${text.thanks}</p>
        ${request.verifiedAt && html`<p class="muted">${bloodGroup} · ${hospital} · ${deadline}</p>`}`,
    }
  }
  return {
    title: `${text.needed}: ${bloodGroup}`,
    description: `${hospital} · ${deadline}`,
    content: html`<div class="figure">${bloodGroup}</div>
      <p><strong>${hospital}</strong><br />${text.units}: ${units}<br />${deadline}</p>
      <p>${text.donorGroups}: ${donorGroupsFor(bloodGroup).join(", ")}</p>
      <p class="muted">${text.verified}</p>
      <a class="button" href="meydan://blood/${id}">${text.openApp}</a>`,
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
    return publicPage(c, { language, ...buildRequestPage(deps, request, language) })
  }
  const { unknown, unknownHint } = TRANSLATIONS[language]
  return publicPage(c, { language, ...plainPage(unknown, unknownHint) }, 404)
}
