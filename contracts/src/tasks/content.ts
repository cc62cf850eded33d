import { z } from "zod"
import { idSchema, optionalText, saying, typedText } from "../core/index.ts"
import { requestKindSchema } from "../requests/index.ts"

const MAX_TASK_POINTS = 500
export const MOST_TRAIL_PLACES = 12
export const MOST_QUIZ_QUESTIONS = 10
export const QUIZ_OPTIONS = { min: 2, max: 4 }

export const taskKindSchema = z.enum(["checkin", "request", "quiz"])
export type TaskKind = z.infer<typeof taskKindSchema>

const questionContentSchema = z
  .object({
    text: typedText(1, 200),
    textEn: optionalText(200),
    options: z
      .array(z.object({ text: typedText(1, 80), textEn: optionalText(80) }))
      .min(QUIZ_OPTIONS.min)
      .max(QUIZ_OPTIONS.max),
    /** Zero-based index of the correct option. */
    answer: z.number().int(),
    explanation: typedText(1, 400),
    explanationEn: optionalText(400),
  })
  .refine(({ answer, options }) => answer >= 0 && answer < options.length, {
    path: ["answer"],
    ...saying({ tr: "Doğru seçeneği işaretleyin.", en: "Mark the right option." }),
  })
export type QuestionContent = z.infer<typeof questionContentSchema>

/** What staff write about a task. Of the last three fields, only its own kind's is kept. */
export const taskContentSchema = z
  .object({
    kind: taskKindSchema,
    title: typedText(3, 80),
    titleEn: optionalText(80),
    description: optionalText(400),
    descriptionEn: optionalText(400),
    reward: z.number().int().min(1).max(MAX_TASK_POINTS),
    active: z.boolean().default(true),
    placeIds: z.array(idSchema.toLowerCase()).max(MOST_TRAIL_PLACES).default([]),
    /** Null when either kind of request counts. */
    requestKind: requestKindSchema.nullable().default(null),
    questions: z.array(questionContentSchema).max(MOST_QUIZ_QUESTIONS).default([]),
  })
  .refine(({ kind, placeIds }) => kind !== "checkin" || placeIds.length > 0, {
    path: ["placeIds"],
    ...saying({ tr: "En az bir yer seçin.", en: "Choose at least one place." }),
  })
  .refine(({ kind, questions }) => kind !== "quiz" || questions.length > 0, {
    path: ["questions"],
    ...saying({ tr: "En az bir soru ekleyin.", en: "Add at least one question." }),
  })
  .overwrite((task) => ({
    ...task,
    placeIds: task.kind === "checkin" ? [...new Set(task.placeIds)] : [],
    requestKind: task.kind === "request" ? task.requestKind : null,
    questions: task.kind === "quiz" ? task.questions : [],
  }))
export type TaskContent = z.infer<typeof taskContentSchema>
export type TaskDraft = z.input<typeof taskContentSchema>
