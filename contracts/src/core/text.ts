import { countGraphemes } from "unicode-segmenter/grapheme"

/** Counts characters as people do: a flag or a family emoji is one. */
export const characterCount = (value: string): number => countGraphemes(value.trim())

/** The form that searches compare: `IŞIK`, `ışık` and `isik` all become `isik`. */
export const fold = (value: string): string =>
  value
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/ı/g, "i")
    .replace(/\s+/g, " ")
    .trim()

/** Whether every word of the query occurs in the text, whatever its case and accents. */
export const matchesSearch = (value: string, query: string): boolean => {
  const folded = fold(value)
  return fold(query)
    .split(" ")
    .every((word) => folded.includes(word))
}
