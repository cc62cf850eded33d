import type { Wording } from "@meydan/contracts"

const SUBJECTS = {
  news: { tr: "Haber", en: "News item" },
  event: { tr: "Etkinlik", en: "Event" },
  story: { tr: "Hikâye", en: "Story" },
} satisfies Record<string, Wording>

const VERBS = {
  published: { tr: "yayımlandı", en: "published" },
  edited: { tr: "düzenlendi", en: "edited" },
  deleted: { tr: "silindi", en: "deleted" },
} satisfies Record<string, Wording>

/** The staff log's entry for a change to what the town publishes. */
export const editorialAction = (
  verb: keyof typeof VERBS,
  { type, id, title }: { type: keyof typeof SUBJECTS; id: string; title: string },
): { action: `${string}.${string}`; subjectId: string; summary: Wording } => ({
  action: `${type}.${verb}`,
  subjectId: id,
  summary: {
    tr: `${SUBJECTS[type].tr} ${VERBS[verb].tr}: ${title}`,
    en: `${SUBJECTS[type].en} ${VERBS[verb].en}: ${title}`,
  },
})
