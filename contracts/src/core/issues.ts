import type { z } from "zod"
import type { Language, Wording } from "./language.ts"

const REQUIRED: Wording = { tr: "Bu alan boş bırakılamaz.", en: "This field is required." }
const INVALID: Wording = { tr: "Bu değer geçerli değil.", en: "This value is not valid." }
const CHOOSE: Wording = { tr: "Seçeneklerden birini seçin.", en: "Choose one of the options." }

const atLeast = (origin: string, limit: number): Wording => {
  if (origin === "array")
    return { tr: `En az ${limit} tane ekleyin.`, en: `Add at least ${limit}.` }
  if (origin !== "string") return { tr: `En az ${limit} olmalı.`, en: `Must be at least ${limit}.` }
  if (limit === 1) return REQUIRED
  return { tr: `En az ${limit} karakter yazın.`, en: `Use at least ${limit} characters.` }
}

const atMost = (origin: string, limit: number): Wording =>
  origin === "string"
    ? { tr: `En fazla ${limit} karakter yazın.`, en: `Use at most ${limit} characters.` }
    : { tr: `En fazla ${limit} olabilir.`, en: `Must be at most ${limit}.` }

const wordingOf = (issue: z.core.$ZodRawIssue): Wording => {
  switch (issue.code) {
    case "too_small":
      return atLeast(issue.origin, Number(issue.minimum))
    case "too_big":
      return atMost(issue.origin, Number(issue.maximum))
    case "invalid_value":
      return CHOOSE
    case "custom":
      return (issue.params?.wording as Wording | undefined) ?? INVALID
    default:
      return issue.input === undefined || issue.input === "" ? REQUIRED : INVALID
  }
}

/** Options for `parse` that word each problem for people, on forms and in the API alike. */
export const messagesIn = (language: Language): { error: z.core.$ZodErrorMap } => ({
  error: (issue) => wordingOf(issue)[language],
})
