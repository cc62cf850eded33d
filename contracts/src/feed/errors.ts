import type { ErrorTable } from "../core/errors.ts"

export const feedErrors = {
  too_many_stories: {
    status: 409,
    tr: "Aynı anda en fazla {limit} hikâye yayında olabilir. Önce birini silin.",
    en: "At most {limit} stories can be up at once. Delete one first.",
  },
} as const satisfies ErrorTable
