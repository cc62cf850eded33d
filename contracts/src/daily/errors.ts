import type { ErrorTable } from "../core/errors.ts"

export const dailyErrors = {
  duplicate_pharmacy: {
    status: 409,
    tr: "Bu ad ve telefonla kayıtlı bir eczane zaten var.",
    en: "A pharmacy with this name and phone number is already listed.",
  },
} as const satisfies ErrorTable
