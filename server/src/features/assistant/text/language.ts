import type { Language } from "@meydan/contracts"
import { compilePhrases, normalizeText } from "./phrases.ts"
import { STOP_WORDS } from "./terms.ts"

/** Frequent subjects and verb endings, for questions that have no stop words. */
const TYPICAL_WORDS: Record<Language, RegExp> = {
  tr: compilePhrases(`
    eczane*, nobetci*, otobus*, durak*, durag*, namaz*, imsakiye, ezan*, vakit*, vakti, etkinlik*, haber*, muze*,
    tarih*, yemek*, hastane*, saat, feribot*, ilac*, agri*, gunaydin, sagol*, yardim, *[iu]yor*,
    *[ae]bilir*, *m[ae]li(y[iu]m)?, *l[ae]ri, *[ae]c[ae]k, *[dt][iu]m`),
  en: compilePhrases(`
    pharmac*, chemist*, duty, bus, buses, stop, prayer*, events?, museums?, castles?, beach*, histor*,
    food, hospital*, ferry, ferries, help, legal, medic*, dos(e|age), *ing, *tions?`),
}

/** Spellings that names and the other language also have, so they count for less. */
const TYPICAL_SPELLINGS: Record<Language, RegExp> = {
  tr: /([dts][iu]|l[ae]r|[dt][ae]n|m[ae]k)$/,
  en: /[wqx]|th|sh|ch|ck|ph|ee|oo|ou|ea|[^aiu]s$|ed$/,
}
const SPELLING_WEIGHT = 0.25

/** A lower-case word with a Turkish letter. Capitalized words may be names in an English question. */
const TURKISH_COMMON_WORD = /(?<![\p{L}'’])\p{Ll}*[çğıöşü]/u

const scoreWord = (word: string, language: Language): number => {
  if (STOP_WORDS[language].test(word) || TYPICAL_WORDS[language].test(word)) return 1
  return TYPICAL_SPELLINGS[language].test(word) ? SPELLING_WEIGHT : 0
}

/** `undefined` when the evidence is equal, as with "Kordon". */
export const detectLanguage = (text: string): Language | undefined => {
  const words = normalizeText(text).split(" ")
  const scoreText = (language: Language): number =>
    words.reduce((total, word) => total + scoreWord(word, language), 0)

  const turkishScore = scoreText("tr") + (TURKISH_COMMON_WORD.test(text) ? SPELLING_WEIGHT : 0)
  const englishScore = scoreText("en")
  if (turkishScore === englishScore) return undefined
  return turkishScore > englishScore ? "tr" : "en"
}
