import type { ErrorTable } from "../core/errors.ts"

export const staffErrors = {
  already_staff: {
    status: 409,
    tr: "Bu adres bir personel hesabına ait. İşletme için başka bir adres kullanın.",
    en: "This address belongs to a staff account. Use another one for the shop.",
  },
} as const satisfies ErrorTable
