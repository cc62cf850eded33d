/** Turkish noun suffixes without accents, in their grammatical order. */
const PLURAL = "(l[ae]r)?"
const POSSESSIVE = "([iu]m|[iu]?m[iu]z|[iu]?n[iu]z|s?[iu])?"
const CASE = "([yn]?[aeiu]|n?[dt][ae](n|ki(ler)?)?|n?[iu]n|y?l[ae])?"
const COPULA = "([dt][iu]r)?"
const TURKISH_SUFFIXES = new RegExp(`^${PLURAL}${POSSESSIVE}${CASE}${COPULA}$`)

const ENGLISH_SUFFIX = /^(s|es|ing|ed)$/
const MAX_SUFFIX_LENGTH = 16

/** A final consonant is voiced before a vowel: durak → durağı, kitap → kitabı. */
const UNVOICED: Record<string, string> = { g: "k", b: "p", d: "t" }

/**
 * A normalized word and every stem of at least `minLength` letters that it could be an inflection
 * of. Two words match if they share one. A stemmer that picks a single stem cannot do this without
 * a dictionary: Snowball turns "kalesi" into "kales", which does not match "kale".
 */
const listStems = (word: string, minLength: number): string[] => {
  const stems = [word]
  const shortestLength = Math.max(minLength, word.length - MAX_SUFFIX_LENGTH)
  for (let length = word.length - 1; length >= shortestLength; length -= 1) {
    const stem = word.slice(0, length)
    const suffix = word.slice(length)
    if (suffix === "ies") stems.push(`${stem}y`)
    if (ENGLISH_SUFFIX.test(suffix)) stems.push(stem)
    if (!TURKISH_SUFFIXES.test(suffix)) continue
    stems.push(stem)
    const unvoiced = UNVOICED[stem.slice(-1)]
    if (unvoiced && /^[aeiu]/.test(suffix)) stems.push(stem.slice(0, -1) + unvoiced)
  }
  return stems
}

/** Short stems of indexed words would collide: "kale" and "kalın" share "kal". */
export const listIndexStems = (word: string): string[] => listStems(word, 4)

/** A short stem of a query word can only match a whole indexed word: "sular" finds "su". */
export const listQueryStems = (word: string): string[] => listStems(word, 2)
