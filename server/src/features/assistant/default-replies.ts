import type { Language } from "@meydan/contracts"
import { joinParagraphs } from "./text/markdown.ts"
import { compilePhrases, normalizeText, removePhrases } from "./text/phrases.ts"
import { extractTerms } from "./text/terms.ts"

const THANKS = compilePhrases("tesekkur*, tsk*, sag ?ol*, eyvallah, thank*, thx, cheers")
const GREETING = compilePhrases(`
  merhaba*, selam*, slm, mrb, gunaydin, iyi (gunler|aksamlar|geceler), nasilsin*, naber, kimsin*,
  yapabilirsin*, sorabilirim, yardim*, hello, hi, hey, good (morning|afternoon|evening), help,
  (who|how) are you, what can (you do|i ask)`)

const TEXT = {
  tr: {
    thanks: "Rica ederim! Başka bir sorunuz olursa buradayım.",
    greeting: "Merhaba! Ben Meydan’ın asistanıyım.",
    notFound: "Kentin kayıtlarında bununla ilgili bir bilgi bulamadım.",
    noAdvice:
      "Sağlık ve hukuk soruları için uzmanına başvurun: acil durumda [112](tel:112), muayene randevusu için [182](tel:182), hukuki destek için baronun adli yardım bürosu.",
    topics:
      "Bana [gezilecek yerleri](meydan://guide), kentin tarihini ve yemeklerini, [haber ve etkinlikleri](meydan://feed), nöbetçi eczaneyi, namaz vakitlerini ya da bir durağa gelecek otobüsleri sorabilirsiniz.",
  },
  en: {
    thanks: "You are welcome! Ask me anything else about the town.",
    greeting: "Hello! I am Meydan's assistant.",
    notFound: "I could not find anything about that in the town's records.",
    noAdvice:
      "Take health and legal questions to a professional: [112](tel:112) in an emergency, [182](tel:182) for a doctor's appointment, and the bar association for legal aid.",
    topics:
      "You can ask me about [places to see](meydan://guide), the town's history and food, [news and events](meydan://feed), the pharmacy on duty, prayer times or the next bus at a stop.",
  },
}

/** The direct answer to a message for which retrieval found nothing. */
export const getDefaultReply = (message: string, language: Language): string => {
  const text = normalizeText(message)
  const containsOnly = (phrases: RegExp): boolean =>
    phrases.test(text) && extractTerms(removePhrases(text, phrases), language).length === 0

  const { thanks, greeting, notFound, noAdvice, topics } = TEXT[language]
  if (containsOnly(THANKS)) return thanks
  if (containsOnly(GREETING)) return joinParagraphs(greeting, topics)
  // A request for advice that `detectAdviceRequest` misses usually ends here, and needs the pointers.
  return joinParagraphs(notFound, topics, noAdvice)
}
