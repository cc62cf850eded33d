import type { Routes } from "navigation/route"

export type TasksParams = {
  Tasks: undefined
}

export const tasksRoutes: Routes<TasksParams> = {}
