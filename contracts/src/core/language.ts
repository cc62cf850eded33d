import { z } from "zod"

export const languageSchema = z.enum(["tr", "en"])
export type Language = z.infer<typeof languageSchema>

/** One text, in each language. */
export type Wording = Record<Language, string>

/** Content that staff write has a required Turkish text and an optional English one. */
export const inLanguage = (
  language: Language,
  tr: string,
  en: string | null | undefined,
): string => (language === "en" && en ? en : tr)
