import type { ErrorTable } from "../core/errors.ts"

export const tasksErrors = {
  too_many_tasks: {
    status: 409,
    tr: "En fazla {limit} görev olabilir. Önce eski görevlerden birini silin.",
    en: "There can be at most {limit} tasks. Delete an old one first.",
  },
  task_place_unknown: {
    status: 422,
    tr: "Seçtiğiniz yerlerden biri artık rehberde yok. Yerleri yeniden seçin.",
    en: "One of the places is no longer in the guide. Choose the places again.",
  },
  task_kind_fixed: {
    status: 409,
    tr: "Görevin türü değiştirilemez. Bunun yerine yeni bir görev ekleyin.",
    en: "A task cannot change its kind. Add a new task instead.",
  },
  quiz_in_use: {
    status: 409,
    tr: "Bu testi yanıtlayanlar var. Metinleri düzeltebilirsiniz, ancak soru ve seçenek sayısı değişemez.",
    en: "People have answered this quiz. You can correct it, but not add or remove questions or options.",
  },
  quiz_answer_unexpected: {
    status: 409,
    tr: "Bu yanıt sıradaki soruya ait değil. Testi yeniden açın.",
    en: "That is not an answer to the next question. Open the quiz again.",
  },
} as const satisfies ErrorTable
