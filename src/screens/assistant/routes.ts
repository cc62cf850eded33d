import type { Routes } from "navigation/route"

export type AssistantParams = {
  Assistant: { threadId?: string } | undefined
}

export const assistantRoutes: Routes<AssistantParams> = {}
