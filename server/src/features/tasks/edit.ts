import type { ManagedTask, TaskContent } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { takeTurn } from "../../db/locks.ts"
import { quizAttempts, tasks } from "../../db/schema/tasks.ts"
import type { Caller } from "../../http/endpoint.ts"
import { recordStaffAction } from "../audit/index.ts"
import { sameShape } from "./rules.ts"
import { storeTask } from "./store.ts"

const MOST_TASKS = 200

export const addTask = (deps: Deps, staff: Caller, content: TaskContent): Promise<ManagedTask> =>
  deps.db.transaction(async (tx) => {
    await takeTurn(tx, "adding-a-task")
    if ((await tx.$count(tasks)) >= MOST_TASKS) {
      throw new AppError("too_many_tasks", { limit: MOST_TASKS })
    }
    const task = await storeTask(tx, content)
    await recordStaffAction(deps, tx, staff, {
      action: "task.added",
      subjectId: task.id,
      summary: {
        tr: `Görev eklendi: ${task.title} (${task.reward} puan)`,
        en: `Task added: ${task.title} (${task.reward} points)`,
      },
    })
    return task
  })

export const reviseTask = (
  deps: Deps,
  staff: Caller,
  id: string,
  content: TaskContent,
): Promise<ManagedTask> =>
  deps.db.transaction(async (tx) => {
    const old = found(await tx.select().from(tasks).where(eq(tasks.id, id)).for("update"))
    if (old.kind !== content.kind) throw new AppError("task_kind_fixed")
    const reshaped = !sameShape(old.questions, content.questions)
    if (reshaped && (await tx.$count(quizAttempts, eq(quizAttempts.taskId, id))) > 0) {
      throw new AppError("quiz_in_use")
    }
    const task = await storeTask(tx, content, id)
    await recordStaffAction(deps, tx, staff, {
      action: "task.edited",
      subjectId: task.id,
      summary: {
        tr: `Görev düzenlendi: ${task.title} (${task.reward} puan)`,
        en: `Task edited: ${task.title} (${task.reward} points)`,
      },
    })
    return task
  })

/** Everyone's progress goes with it. The points that it paid stay. */
export const removeTask = (deps: Deps, staff: Caller, id: string): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const task = found(await tx.delete(tasks).where(eq(tasks.id, id)).returning())
    await recordStaffAction(deps, tx, staff, {
      action: "task.deleted",
      subjectId: task.id,
      summary: { tr: `Görev silindi: ${task.title}`, en: `Task deleted: ${task.title}` },
    })
  })
