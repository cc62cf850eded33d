import { type ChatMessage, epochOf, type Instant } from "@meydan/contracts"

export type Exchange = { id: string; question: string; answer: string; askedAt: Instant }

/** Pairs messages, oldest first. `messages` may be in any order and contain duplicates. */
export const groupExchanges = (messages: ChatMessage[]): Exchange[] => {
  const sortedMessages = [
    ...new Map(messages.map((message) => [message.id, message])).values(),
  ].sort((a, b) => epochOf(a.createdAt) - epochOf(b.createdAt))
  return sortedMessages.flatMap(({ id, role, text, createdAt }, index) => {
    if (role !== "user") return []
    return { id, question: text, answer: sortedMessages[index + 1]?.text ?? "", askedAt: createdAt }
  })
}
