import type { Language, LetterMark } from "@meydan/contracts"
import type { TFunction } from "i18next"
import { toLocaleUpperCase } from "utils/format"

/** A guess as screen reader text: each letter, followed by its mark if it has one. */
export const describeGuess = (
  t: TFunction,
  language: Language,
  { word, marks }: { word: string; marks: LetterMark[] },
): string =>
  [...toLocaleUpperCase(language, word)]
    .map((letter, index) => {
      const mark = marks[index]
      return mark ? `${letter}: ${t(`games_mark_${mark}`)}` : letter
    })
    .join(", ")
