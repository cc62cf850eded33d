import type { ChatMessage } from "@meydan/contracts"
import { useServices } from "hooks/useServices"
import { useAppDispatch } from "hooks/useStore"
import { useRef, useState } from "react"
import uuid from "react-native-uuid"
import { type AnswerResult, streamAnswer } from "services/answerStream"
import { questionSettledAction, useCreateChatThreadMutation } from "services/api/assistant"
import { type Failure, failureOf } from "services/failure"
import { serverNow } from "services/serverClock"
import type { Exchange } from "./exchanges"

type QuestionSender = {
  /** Set once the first question of a new chat has created its thread. */
  threadId: string | undefined
  /** The stored messages of the questions that this hook has sent. */
  sentMessages: ChatMessage[]
  /** The question in flight, with its answer so far. */
  pendingExchange: Exchange | undefined
  /** Why the last question failed. A cancelled question has no failure. */
  failure: Failure | undefined
  /** Resolves with whether the question was answered. */
  sendQuestion: (question: string) => Promise<boolean>
  cancelQuestion: () => void
}

type Attempt = { question: string; idempotencyKey: string; controller: AbortController }

/** Unmounting does not cancel a question: its answer is stored, and appears in the history. */
export const useQuestionSender = (initialThreadId: string | undefined): QuestionSender => {
  const { client } = useServices()
  const dispatch = useAppDispatch()
  const [createThread] = useCreateChatThreadMutation()
  const [threadId, setThreadId] = useState(initialThreadId)
  const [sentMessages, setSentMessages] = useState<ChatMessage[]>([])
  const [pendingExchange, setPendingExchange] = useState<Exchange>()
  const [failure, setFailure] = useState<Failure>()
  const unansweredAttempt = useRef<Attempt>(undefined)

  const requestAnswer = async (attempt: Attempt): Promise<AnswerResult> => {
    const { question, idempotencyKey, controller } = attempt
    let targetThreadId = threadId
    if (!targetThreadId) {
      const creation = createThread()
      controller.signal.addEventListener("abort", () => creation.abort())
      const { data: thread, error } = await creation
      if (!thread) return { failure: failureOf(error) }
      targetThreadId = thread.id
      setThreadId(thread.id)
    }
    return streamAnswer(client, {
      threadId: targetThreadId,
      question,
      idempotencyKey,
      signal: controller.signal,
      onProgress: (answer) => setPendingExchange((pending) => pending && { ...pending, answer }),
    })
  }

  const sendQuestion = async (question: string): Promise<boolean> => {
    // A retry reuses the key, so that an answer whose response was lost is not counted twice.
    const previous = unansweredAttempt.current
    const idempotencyKey = previous?.question === question ? previous.idempotencyKey : uuid.v4()
    const attempt = { question, idempotencyKey, controller: new AbortController() }
    unansweredAttempt.current = attempt
    setFailure(undefined)
    setPendingExchange({ id: idempotencyKey, question, answer: "", askedAt: serverNow() })

    const result = await requestAnswer(attempt)
    setPendingExchange(undefined)
    dispatch(questionSettledAction)
    if ("failure" in result) {
      if (!attempt.controller.signal.aborted) setFailure(result.failure)
      // The thread was deleted elsewhere, so a retry starts a new one.
      if (result.failure.code === "not_found") setThreadId(undefined)
      return false
    }
    unansweredAttempt.current = undefined
    setSentMessages((messages) => [...messages, ...result.messages])
    return true
  }

  const cancelQuestion = (): void => unansweredAttempt.current?.controller.abort()

  return { threadId, sentMessages, pendingExchange, failure, sendQuestion, cancelQuestion }
}
