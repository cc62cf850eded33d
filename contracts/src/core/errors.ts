import type { Wording } from "./language.ts"

/** Each code's HTTP status and message. `{name}` in a message is filled from the error's details. */
export type ErrorTable = Record<
  string,
  Wording & { status: 400 | 401 | 403 | 404 | 409 | 410 | 413 | 415 | 422 | 429 | 500 | 503 }
>

export const coreErrors = {
  invalid_input: { status: 400, tr: "{problem}", en: "{problem}" },
  unreadable_input: {
    status: 400,
    tr: "Gönderilen veri okunamadı.",
    en: "The data that was sent could not be read.",
  },
  unauthenticated: {
    status: 401,
    tr: "Devam etmek için giriş yapın.",
    en: "Sign in to continue.",
  },
  forbidden: {
    status: 403,
    tr: "Bu işlem için yetkiniz yok.",
    en: "You are not allowed to do this.",
  },
  not_found: {
    status: 404,
    tr: "Aradığınız kayıt bulunamadı.",
    en: "We could not find what you are looking for.",
  },
  too_large: {
    status: 413,
    tr: "Gönderilen veri çok büyük. Sınır: {limit}.",
    en: "That is too large to send. The limit is {limit}.",
  },
  rate_limited: {
    status: 429,
    tr: "Çok fazla deneme yapıldı. {wait} sonra yeniden deneyin.",
    en: "Too many attempts. Try again in {wait}.",
  },
  internal: {
    status: 500,
    tr: "Bir sorun oluştu. Lütfen yeniden deneyin.",
    en: "Something went wrong. Please try again.",
  },
  unavailable: {
    status: 503,
    tr: "Hizmete şu anda ulaşılamıyor. Birazdan yeniden deneyin.",
    en: "The service is unavailable right now. Try again shortly.",
  },
} as const satisfies ErrorTable
