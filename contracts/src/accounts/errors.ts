import type { ErrorTable } from "../core/errors.ts"

export const accountsErrors = {
  invalid_address: {
    status: 400,
    tr: "Geçerli bir cep telefonu numarası ya da e-posta adresi yazın.",
    en: "Enter a valid mobile number or e-mail address.",
  },
  sms_not_offered: {
    status: 400,
    tr: "Bu numaraya SMS gönderemiyoruz. E-posta adresinizle giriş yapın.",
    en: "We cannot send an SMS to this number. Sign in with your e-mail address.",
  },
  sms_budget_spent: {
    status: 429,
    tr: "Bugün daha fazla SMS gönderemiyoruz. E-posta adresinizle giriş yapabilirsiniz.",
    en: "We cannot send more SMS today. You can sign in with your e-mail address.",
  },
  code_not_sent: {
    status: 503,
    tr: "Kod gönderilemedi. Birazdan yeniden deneyin.",
    en: "The code could not be sent. Try again shortly.",
  },
  wrong_code: {
    status: 400,
    tr: "Kod hatalı ya da süresi dolmuş. Kontrol edin veya yeni kod isteyin.",
    en: "The code is wrong or has expired. Check it, or ask for a new one.",
  },
} as const satisfies ErrorTable
