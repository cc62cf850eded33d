import { z } from "zod"
import { MOST_QUIZ_QUESTIONS, QUIZ_OPTIONS } from "./content.ts"

const bilingualSchema = z.object({ text: z.string(), textEn: z.string().nullable() })

export const askedSchema = bilingualSchema.extend({ options: z.array(bilingualSchema) })

export const solutionSchema = z.object({
  answer: z.number(),
  explanation: z.string(),
  explanationEn: z.string().nullable(),
})

const quizQuestionSchema = askedSchema.extend({
  /** Null until the caller has answered. */
  marking: solutionSchema.extend({ chosen: z.number() }).nullable(),
})
export type QuizQuestion = z.infer<typeof quizQuestionSchema>

export const quizSchema = z.object({
  title: z.string(),
  titleEn: z.string().nullable(),
  questions: z.array(quizQuestionSchema),
  /** Null until every question is answered. */
  pointsEarned: z.number().nullable(),
})
export type Quiz = z.infer<typeof quizSchema>

/** Both are counted from 0. */
export const quizAnswerSchema = z.object({
  question: z.number().int().min(0).lt(MOST_QUIZ_QUESTIONS),
  option: z.number().int().min(0).lt(QUIZ_OPTIONS.max),
})
export type QuizAnswer = z.infer<typeof quizAnswerSchema>
