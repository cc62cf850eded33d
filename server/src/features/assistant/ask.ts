import type { ChatMessage, Language } from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import { generateAnswer } from "./generate.ts"
import { chargeQuestion, refundCancelledQuestion, refundQuestion } from "./limits.ts"
import { findExchange, listMessages, saveExchange } from "./messages.ts"
import type { Owner } from "./owner.ts"
import { requireThread } from "./threads.ts"

/** Even, so that the history starts with a question. */
const HISTORY_MESSAGE_COUNT = 10

type QuestionRequest = {
  owner: Owner
  threadId: string
  question: string
  idempotencyKey?: string
  /** Used when the question's own language cannot be detected. */
  defaultLanguage: Language
}

/** Passes the answer to `onText` in chunks, and resolves with the stored answer and question. */
export type AnswerWriter = (
  onText: (chunk: string) => void,
  signal: AbortSignal,
) => Promise<ChatMessage[]>

/** Whether the client caused `error`, by disconnecting or by deleting the thread mid-answer. */
export const isCancellation = (error: unknown, signal: AbortSignal): boolean =>
  signal.aborted || (error instanceof AppError && error.code === "not_found")

/** Checks ownership and charges the quota before streaming starts, so that refusals get a status. */
export const acceptQuestion = async (
  deps: Deps,
  { owner, threadId, question, idempotencyKey, defaultLanguage }: QuestionRequest,
): Promise<AnswerWriter> => {
  await requireThread(deps, owner, threadId)
  const storedExchange = idempotencyKey ? await findExchange(deps, threadId, idempotencyKey) : []
  const [storedAnswer, storedQuestion] = storedExchange
  if (storedAnswer && storedQuestion?.text === question) {
    return (onText) => {
      onText(storedAnswer.text)
      return Promise.resolve(storedExchange)
    }
  }

  const { items } = await listMessages(deps, threadId, { limit: HISTORY_MESSAGE_COUNT })
  const history = items.toReversed()
  const quotaKeys = await chargeQuestion(deps, owner)

  return async (onText, signal) => {
    let answer = ""
    const handleText = (chunk: string): void => {
      answer += chunk
      onText(chunk)
    }
    try {
      await generateAnswer(deps, { question, history, defaultLanguage }, handleText, signal)
      return await saveExchange(deps, { threadId, question, answer, idempotencyKey })
    } catch (error) {
      if (isCancellation(error, signal)) await refundCancelledQuestion(deps, owner, quotaKeys)
      else await refundQuestion(deps, quotaKeys)
      throw error
    }
  }
}
