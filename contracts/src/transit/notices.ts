import { z } from "zod"
import { type Day, daySchema, idSchema, optionalText, saying, typedText } from "../core/index.ts"
import { transitIdSchema } from "./network.ts"

const BUS_NOTICE_LIMITS = { title: 80, body: 500, subjects: 100 }

const subjectsSchema = z.array(transitIdSchema).max(BUS_NOTICE_LIMITS.subjects).default([])

/** The body of `POST /bus-notices` and `PUT /bus-notices/{id}`. */
export const busNoticeDraftSchema = z
  .object({
    title: typedText(3, BUS_NOTICE_LIMITS.title),
    titleEn: optionalText(BUS_NOTICE_LIMITS.title),
    body: typedText(0, BUS_NOTICE_LIMITS.body).default(""),
    bodyEn: optionalText(BUS_NOTICE_LIMITS.body),
    lineIds: subjectsSchema,
    stopIds: subjectsSchema,
    firstDay: daySchema,
    lastDay: daySchema,
  })
  .refine(({ firstDay, lastDay }) => lastDay >= firstDay, {
    path: ["lastDay"],
    ...saying({
      tr: "Son gün, ilk günden önce olamaz.",
      en: "The last day cannot be before the first.",
    }),
  })
export type BusNoticeDraft = z.infer<typeof busNoticeDraftSchema>

/** `GET /bus-notices` lists those in force. One that names no line or stop is for every rider. */
export const busNoticeSchema = z.object({
  id: idSchema,
  title: z.string(),
  titleEn: z.string().nullable(),
  body: z.string(),
  bodyEn: z.string().nullable(),
  lineIds: z.array(z.string()),
  stopIds: z.array(z.string()),
  firstDay: daySchema,
  lastDay: daySchema,
})
export type BusNotice = z.infer<typeof busNoticeSchema>

export const getNoticeStatus = (
  { firstDay, lastDay }: BusNotice,
  today: Day,
): "scheduled" | "active" | "expired" => {
  if (today < firstDay) return "scheduled"
  return today > lastDay ? "expired" : "active"
}

/** Whether a rider who is looking at these lines and stops should see the notice. */
export const noticeConcerns = (
  notice: BusNotice,
  { lineIds, stopIds }: Pick<BusNotice, "lineIds" | "stopIds">,
): boolean =>
  notice.lineIds.length + notice.stopIds.length === 0 ||
  notice.lineIds.some((id) => lineIds.includes(id)) ||
  notice.stopIds.some((id) => stopIds.includes(id))
