import type { TaskKind } from "@meydan/contracts"
import type { Routes } from "navigation/route"
import QuizScreen from "./QuizScreen/QuizScreen"
import StaffTasksScreen from "./StaffTasksScreen/StaffTasksScreen"
import TaskEditorScreen from "./TaskEditorScreen/TaskEditorScreen"
import TaskScreen from "./TaskScreen/TaskScreen"
import TasksScreen from "./TasksScreen/TasksScreen"

export type TasksParams = {
  Tasks: undefined
  Task: { id: string }
  Quiz: { id: string }
  StaffTasks: undefined
  TaskEditor: { kind: TaskKind; id?: string }
}

const forStaff = { for: "staff", title: "tasks_title" } as const

export const tasksRoutes: Routes<TasksParams> = {
  Tasks: { component: TasksScreen, path: "tasks" },
  Task: { component: TaskScreen, path: "tasks/:id" },
  Quiz: { component: QuizScreen, access: { for: "signedIn", title: "tasks_kind_quiz" } },
  StaffTasks: { component: StaffTasksScreen, path: "staff/tasks", access: forStaff },
  TaskEditor: { component: TaskEditorScreen, access: forStaff },
}
