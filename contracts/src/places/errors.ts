import type { ErrorTable } from "../core/errors.ts"

export const placesErrors = {
  too_far_to_check_in: {
    status: 422,
    tr: "Buraya {distance} uzaktasınız. Ziyaretler {limitMetres} m içinde sayılır.",
    en: "You are {distance} away. Come within {limitMetres} m for your visit to count.",
  },
  already_visited: {
    status: 409,
    tr: "Burayı daha önce ziyaret ettiniz.",
    en: "You have already visited this place.",
  },
} as const satisfies ErrorTable
