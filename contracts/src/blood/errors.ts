import type { ErrorTable } from "../core/errors.ts"

export const bloodErrors = {
  too_many_blood_requests: {
    status: 409,
    tr: "Aynı anda en fazla {limit} kan çağrınız olabilir. Önce birini kapatın.",
    en: "You can have at most {limit} blood requests at a time. Close one first.",
  },
  blood_request_closed: {
    status: 409,
    tr: "Bu çağrı kapandı; artık kana ihtiyaç yok.",
    en: "This request has closed. Blood is no longer needed.",
  },
  blood_request_changed: {
    status: 409,
    tr: "Çağrı az önce değiştirildi. Onaylamadan önce yeniden inceleyin.",
    en: "The request has just been changed. Check it again before you verify it.",
  },
  own_blood_request_verified: {
    status: 403,
    tr: "Kendi çağrınızı başka bir görevlinin onaylaması gerekir.",
    en: "Another staff member must verify your own request.",
  },
  own_blood_request_offered: {
    status: 409,
    tr: "Kendi çağrınıza bağışçı olarak katılamazsınız.",
    en: "You cannot answer your own request.",
  },
  too_many_reveals: {
    status: 429,
    tr: "Bir günde en fazla beş çağrının numarasını görebilirsiniz. Doğrudan hastaneye gidebilir ya da {wait} sonra yeniden deneyebilirsiniz.",
    en: "You can see the numbers of five requests a day. Go straight to the hospital, or try again in {wait}.",
  },
  offer_settled: {
    status: 409,
    tr: "Bu çağrı için sonucu daha önce bildirdiniz.",
    en: "You have already said how this went.",
  },
  no_rest_due: {
    status: 409,
    tr: "Bekleme süresi devam eden bir bağışınız yok.",
    en: "You have no recent donation to rest from.",
  },
} as const satisfies ErrorTable
