import type { ErrorTable } from "../core/errors.ts"

export const shopsErrors = {
  campaign_closed: {
    status: 409,
    tr: "Bu kampanya şu anda geçerli değil.",
    en: "This campaign is not running now.",
  },
  campaign_sold_out: {
    status: 409,
    tr: "Bu kampanyanın kuponları tükendi.",
    en: "This campaign has no vouchers left.",
  },
  campaign_limit_reached: {
    status: 409,
    tr: "Bu kampanyadaki kupon hakkınızı doldurdunuz.",
    en: "You have had as many vouchers as this campaign allows.",
  },
  campaign_price_changed: {
    status: 409,
    tr: "Kuponun bedeli değişti: artık {pointsCost} puan.",
    en: "The price has changed. It is now {pointsCost} points.",
  },
  campaign_taken_down: {
    status: 409,
    tr: "Bu kampanya belediye tarafından yayından kaldırıldı.",
    en: "The municipality has taken this campaign down.",
  },
  purchase_key_reused: {
    status: 409,
    tr: "Bu işlem anahtarı başka bir kampanyada kullanılmış.",
    en: "This key was already used for another campaign.",
  },
  voucher_not_found: {
    status: 404,
    tr: "İşletmenizde bu koda ait bir kupon yok.",
    en: "Your business has no voucher with this code.",
  },
  voucher_used: {
    status: 409,
    tr: "Bu kupon daha önce kullanılmış.",
    en: "This voucher has already been used.",
  },
  voucher_expired: {
    status: 410,
    tr: "Bu kuponun süresi dolmuş.",
    en: "This voucher has expired.",
  },
} as const satisfies ErrorTable
