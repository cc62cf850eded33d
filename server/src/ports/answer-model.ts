export type ModelMessage = { role: "system" | "user" | "assistant"; content: string }

export type AnswerModel = {
  /** Yields the answer piece by piece. */
  answer: (messages: ModelMessage[], signal: AbortSignal) => AsyncIterable<string>
}
