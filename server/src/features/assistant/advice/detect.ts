import { compilePhrases, normalizeText } from "../text/phrases.ts"
import { LAW } from "./legal-phrases.ts"
import { CRISIS, HEALTH, MEDICAL_EMERGENCY, MEDICINE } from "./medical-phrases.ts"

export type AdviceKind = "medical" | "legal" | "crisis"

/** Asks for a judgement, whatever else the question asks. */
const ADVICE_REQUEST = compilePhrases(`
  ne (yap|ic|kullan|sur|al|ver)(mali|meli|ayim|eyim|sam|sem|abilirim|ebilirim)*,
  hangi (ilac|hap|antibiyoti|agri kesici)*, iyi gel*, nasil gecer, kac (tane|mg|doz|kere), doz*,
  zarar*, tehlikeli*, normal mi*, ciddi mi*, tavsiye*, oner*, *m[ae]li ?m[iu]y[iu]m,
  what (should|can|do) (i|we) (do|take|give|use), what to (do|take), should i (see|sue|stop|sign|worry),
  (which|what) (medic*|drugs?|pill*|painkiller*|antibiotic*), how (much|many), dos(e|age), safe,
  dangerous, serious, advi[cs]e, recommend*`)

/** Asks for a pharmacy, a hospital or a bus, which the town's records answer. */
const DIRECTIONS_REQUEST = compilePhrases(`
  (nobetci|acik|yakin*|hangi) (eczane|hastane)*, hangi (otobus|hat)*,
  (eczane|hastane|acil servis|adliye)* ~ (nere*|nerd*|acik*|nasil gi*|adres*|telefon*),
  (otobus|hat)* ~ (gider|gidiyor|gecer|geciyor|kacta|ne zaman),
  (where|wheres|nearest|closest|which|find|get to|open|duty) ~ (pharmac|chemist|drug ?store|hospital|courthouse)*,
  (pharmac|chemist)* ~ (open|on duty), (which|what|next) bus(es)?, bus(es)? (to|goes)`)

/** Asks where a product is sold. */
const PURCHASE_REQUEST = compilePhrases(
  "(nereden|nerden|nerede|nerde) ~ (al|bul|sat)*, where ~ (buy|get|find|fill)",
)

/**
 * Which refusal a question gets, if any. A question that mentions health or law is refused unless
 * it only asks where something is: "Başım ağrıyor, nöbetçi eczane nerede?" is answered.
 */
export const detectAdviceRequest = (question: string): AdviceKind | undefined => {
  const text = normalizeText(question)
  if (CRISIS.test(text)) return "crisis"
  if (MEDICAL_EMERGENCY.test(text)) return "medical"

  const mentionsMedicine = MEDICINE.test(text)
  const asksForLocation =
    DIRECTIONS_REQUEST.test(text) || (mentionsMedicine && PURCHASE_REQUEST.test(text))
  if (asksForLocation && !ADVICE_REQUEST.test(text)) return undefined

  if (LAW.test(text)) return "legal"
  if (mentionsMedicine || HEALTH.test(text)) return "medical"
  return undefined
}
