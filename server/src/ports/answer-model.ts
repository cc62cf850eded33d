export type ModelMessage = { role: "system" | "user" | "assistant"; content: string }

export type AnswerModel = {
  /**
   * Calls `onText` with each chunk of the answer, and resolves after the last one. Rejects if the
   * model fails, times out or returns no text, or if `signal` aborts.
   */
  streamAnswer: (
    messages: ModelMessage[],
    onText: (chunk: string) => void,
    signal: AbortSignal,
  ) => Promise<void>
}
