import {
  idParamsSchema,
  managedTaskSchema,
  quizAnswerSchema,
  quizSchema,
  taskContentSchema,
  taskSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../http/endpoint.ts"
import { addTask, removeTask, reviseTask } from "./edit.ts"
import { listManagedTasks, listTasks } from "./list.ts"
import { answerQuiz, readQuiz } from "./quiz.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/tasks",
      summary: "The active tasks, with the caller's progress",
      access: "anyone",
      reply: z.array(taskSchema),
    },
    ({ deps, caller }) => listTasks(deps, caller),
  ),
  endpoint(
    {
      method: "get",
      path: "/tasks/{id}/quiz",
      summary: "A quiz's questions, marked as far as the caller has answered",
      access: "signedIn",
      params: idParamsSchema,
      reply: quizSchema,
    },
    ({ deps, caller, params }) => readQuiz(deps, caller, params.id),
  ),
  endpoint(
    {
      method: "post",
      path: "/tasks/{id}/answers",
      summary: "Answer a quiz's next question",
      access: "signedIn",
      params: idParamsSchema,
      body: quizAnswerSchema,
      reply: quizSchema,
    },
    ({ deps, caller, params, body }) => answerQuiz(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "get",
      path: "/staff/tasks",
      summary: "Every task, with its answers",
      access: "staff",
      reply: z.array(managedTaskSchema),
    },
    ({ deps }) => listManagedTasks(deps),
  ),
  endpoint(
    {
      method: "post",
      path: "/tasks",
      summary: "Add a task",
      access: "staff",
      body: taskContentSchema,
      reply: managedTaskSchema,
      status: 201,
    },
    ({ deps, caller, body }) => addTask(deps, caller, body),
  ),
  endpoint(
    {
      method: "put",
      path: "/tasks/{id}",
      summary: "Edit or pause a task",
      access: "staff",
      params: idParamsSchema,
      body: taskContentSchema,
      reply: managedTaskSchema,
    },
    ({ deps, caller, params, body }) => reviseTask(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "delete",
      path: "/tasks/{id}",
      summary: "Delete a task",
      access: "staff",
      params: idParamsSchema,
    },
    ({ deps, caller, params }) => removeTask(deps, caller, params.id),
  ),
]
