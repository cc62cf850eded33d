import { type Language, messagesIn } from "@meydan/contracts"
import { accepts } from "hono/accepts"
import type { z } from "zod"
import { AppError } from "../core/errors.ts"
import type { HttpContext } from "./endpoint.ts"

export const getRequestLanguage = (c: HttpContext): Language => {
  // The app sends exactly "tr" or "en", which needs no negotiation.
  const header = c.env.incoming.headers["accept-language"] ?? "tr"
  if (header === "tr" || header === "en") return header
  const preferred = accepts(c, {
    header: "Accept-Language",
    supports: ["tr", "en"],
    default: "tr",
    match: (offers, { supports }) =>
      offers
        .map(({ type }) => type.slice(0, 2).toLowerCase())
        .find((tag) => supports.includes(tag)) ?? "tr",
  })
  return preferred === "en" ? "en" : "tr"
}

/** NUL and half of a surrogate pair: JSON can spell them, but PostgreSQL cannot store them. */
const UNSTORABLE = /[\0\p{Surrogate}]/u

export const readJson = async (c: HttpContext): Promise<unknown> => {
  const text = await c.req.text()
  try {
    return JSON.parse(text || "{}", (_key, value: unknown) => {
      if (typeof value === "string" && UNSTORABLE.test(value)) throw new SyntaxError()
      return value
    })
  } catch {
    throw new AppError("unreadable_input")
  }
}

/** A refusal that a form shows beside the named fields. */
export const invalidFields = (fields: Record<string, string>): AppError => {
  const problem = Object.entries(fields)
    .map(([field, message]) => (field ? `${field}: ${message}` : message))
    .join(" ")
  return new AppError("invalid_input", { problem, fields })
}

const MOST_PROBLEMS_NAMED = 20

export const checked = <Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  language: Language,
): Value => {
  const result = schema.safeParse(input, messagesIn(language))
  if (result.success) return result.data
  const problems = result.error.issues.slice(0, MOST_PROBLEMS_NAMED)
  throw invalidFields(
    Object.fromEntries(problems.map(({ path, message }) => [path.join("."), message])),
  )
}
