import type { Routes } from "navigation/route"
import AssistantScreen from "./AssistantScreen/AssistantScreen"
import ChatHistoryScreen from "./ChatHistoryScreen/ChatHistoryScreen"

export type AssistantParams = {
  Assistant: { threadId?: string } | undefined
  ChatHistory: undefined
}

export const assistantRoutes: Routes<AssistantParams> = {
  Assistant: { component: AssistantScreen, path: "assistant" },
  ChatHistory: { component: ChatHistoryScreen, path: "assistant/history" },
}
