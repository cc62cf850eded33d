import type { ErrorTable } from "../core/errors.ts"

export const gamesErrors = {
  game_unavailable: {
    status: 409,
    tr: "Rehberde bu oyuna yetecek kadar fotoğraflı yer yok.",
    en: "The guide does not have enough pictured places for this game.",
  },
  round_closed: {
    status: 410,
    tr: "Bu turun süresi doldu. Bugünün turu sizi bekliyor.",
    en: "This round has closed. Today’s is waiting for you.",
  },
  move_not_allowed: {
    status: 422,
    tr: "Bu hamle bu turda yapılamaz.",
    en: "That move cannot be made in this round.",
  },
  not_a_word: {
    status: 422,
    tr: "Bu bir kelimeye benzemiyor.",
    en: "That does not look like a word.",
  },
} as const satisfies ErrorTable
