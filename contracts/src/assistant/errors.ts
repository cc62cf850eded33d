import type { ErrorTable } from "../core/errors.ts"

export const assistantErrors = {
  install_id_required: {
    status: 400,
    tr: "Misafir olarak soru sormak için X-Install-Id başlığı gerekir.",
    en: "Asking as a guest needs the X-Install-Id header.",
  },
  guest_question_limit: {
    status: 429,
    tr: "Misafir olarak bugünkü soru hakkınız doldu. Giriş yapın ya da {wait} sonra yeniden sorun.",
    en: "You have used today's guest questions. Sign in, or ask again in {wait}.",
  },
  network_question_limit: {
    status: 429,
    tr: "Bu ağdan bugün çok fazla misafir sorusu geldi. Giriş yapın ya da {wait} sonra yeniden sorun.",
    en: "Guests on this network have asked too many questions today. Sign in, or ask again in {wait}.",
  },
  question_limit: {
    status: 429,
    tr: "Bugünkü soru hakkınız doldu. {wait} sonra yeniden sorabilirsiniz.",
    en: "You have used today's questions. You can ask again in {wait}.",
  },
  answer_failed: {
    status: 503,
    tr: "Yanıt tamamlanamadı. Lütfen yeniden deneyin.",
    en: "The answer could not be completed. Please try again.",
  },
} as const satisfies ErrorTable
