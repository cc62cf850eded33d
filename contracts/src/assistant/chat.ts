import { z } from "zod"
import { idSchema, instantSchema, typedText } from "../core/index.ts"

/** Questions per town day. */
export const DAILY_QUESTION_LIMITS = { guest: 3, user: 50 }

/** Counted from a thread's last message. */
export const GUEST_CHAT_RETENTION_DAYS = 30

export const MAX_QUESTION_LENGTH = 1000

export const questionSchema = z.object({ text: typedText(1, MAX_QUESTION_LENGTH) })

export const chatThreadSchema = z.object({
  id: idSchema,
  /** `null` in a guest's thread. */
  userId: idSchema.nullable(),
  /** The start of the first question. Empty until that question is answered. */
  title: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
})
export type ChatThread = z.infer<typeof chatThreadSchema>

export const chatMessageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  role: z.enum(["user", "assistant"]),
  /** Plain text for the role `user`, Markdown for `assistant`. */
  text: z.string(),
  createdAt: instantSchema,
})
export type ChatMessage = z.infer<typeof chatMessageSchema>

export const questionQuotaSchema = z.object({
  limit: z.number(),
  remaining: z.number(),
  resetsAt: instantSchema,
})
export type QuestionQuota = z.infer<typeof questionQuotaSchema>

/** The `data` of a server-sent event. The last event has empty `text`, and `messages` or `error`. */
export const answerEventSchema = z.object({
  text: z.string(),
  /** The stored answer and question, newest first. */
  messages: z.array(chatMessageSchema).optional(),
  error: z.object({ code: z.literal("answer_failed"), message: z.string() }).optional(),
})
export type AnswerEvent = z.infer<typeof answerEventSchema>
