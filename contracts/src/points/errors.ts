import type { ErrorTable } from "../core/errors.ts"

export const pointsErrors = {
  insufficient_points: {
    status: 409,
    tr: "Puanınız yetmiyor. {missing} puan daha gerekiyor.",
    en: "You do not have enough points. You need {missing} more.",
  },
  unknown_invite_code: {
    status: 400,
    tr: "Böyle bir davet kodu yok. Kodu kontrol edin ya da alanı boş bırakın.",
    en: "There is no such invite code. Check it, or leave the field empty.",
  },
} as const satisfies ErrorTable
