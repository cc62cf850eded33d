import { normalizeText } from "../text/phrases.ts"
import {
  ADVICE_REQUEST,
  CRISIS,
  DIRECTIONS_REQUEST,
  HEALTH,
  LAW,
  MEDICAL_EMERGENCY,
  MEDICINE,
  PURCHASE_REQUEST,
} from "./vocabulary.ts"

export type AdviceKind = "medical" | "legal" | "crisis"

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
