import { fold } from "@meydan/contracts"

/**
 * Lower-case words without accents, separated by single spaces. A suffix after an apostrophe is
 * dropped: `İSKELE'den Troya’ya?` becomes `iskele troya`.
 */
export const normalizeText = (text: string): string =>
  // "şu" (that) would fold to "su" (water).
  fold(text.replace(/(?<!\p{L})şu(?!\p{L})/giu, "bu"))
    .replace(/n['’]t\b/g, "nt")
    .replace(/(?<=\w)['’‘`´][a-z]+/g, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .replace(/\bsu ?an(da|ki)?\b/g, "simdi")
    // "saat kaçta" (at what time) must not match "Saat Kulesi" (Clock Tower).
    .replace(/\bsaat (?=kac)/g, "")
    .trim()

/**
 * Compiles comma-separated phrases to a pattern that matches whole words of normalized text.
 * A phrase is a regular expression in which `*` is any word ending and ` ~ ` is up to four words.
 */
export const compilePhrases = (phrases: string): RegExp => {
  const alternatives = phrases
    .split(",")
    .map((phrase) => phrase.trim().replaceAll("*", "\\w*").replaceAll(" ~ ", "(?: \\w+){0,4} "))
  return new RegExp(`\\b(?:${alternatives.join("|")})\\b`)
}

export const removePhrases = (text: string, phrases: RegExp): string =>
  text.replace(new RegExp(phrases, "g"), "").replace(/ +/g, " ").trim()
