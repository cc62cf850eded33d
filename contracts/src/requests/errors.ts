import type { ErrorTable } from "../core/errors.ts"

export const requestsErrors = {
  request_locked: {
    status: 409,
    tr: "Talebiniz artık “{statusTr}” durumunda; değiştirilemez ve silinemez.",
    en: "Your request is now “{statusEn}”, so it can no longer be edited or deleted.",
  },
  request_move_refused: {
    status: 409,
    tr: "Talep şu anda “{statusTr}” durumunda; seçtiğiniz duruma geçirilemez.",
    en: "The request is now “{statusEn}”, and cannot move to the status that you chose.",
  },
  request_edited_meanwhile: {
    status: 409,
    tr: "Talep sahibi az önce talebi değiştirdi. Son halini okuyup yeniden gönderin.",
    en: "The owner has just edited this request. Read it again before you send.",
  },
  request_answered_meanwhile: {
    status: 409,
    tr: "Bu talep az önce yanıtlandı ve şu anda “{statusTr}” durumunda. Göndermeden önce o yanıtı okuyun.",
    en: "This request has just been answered, and is now “{statusEn}”. Read that answer before you send.",
  },
  verdict_not_taken: {
    status: 409,
    tr: "Yalnızca çözülmüş ve henüz onaylamadığınız talepleri değerlendirebilirsiniz.",
    en: "You can say this only of a resolved request that you have not yet confirmed.",
  },
} as const satisfies ErrorTable
