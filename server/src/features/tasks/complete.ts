import { inLanguage, type Wording } from "@meydan/contracts"
import type { BaseDeps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { taskCompletions, type TaskRow } from "../../db/schema/tasks.ts"
import { notify } from "../notifications/index.ts"
import { awardPoints } from "../points/index.ts"

const titleOf = ({ title, titleEn }: TaskRow): Wording => ({
  tr: title,
  en: inLanguage("en", title, titleEn),
})

/** Pays those of the users who had not completed the task before, and returns them. */
export const completeTask = async (
  deps: BaseDeps,
  tx: Transaction,
  task: TaskRow,
  userIds: string[],
  amount: number,
): Promise<string[]> => {
  if (userIds.length === 0) return []
  const completion = { taskId: task.id, pointsEarned: amount, completedAt: deps.clock.now() }
  const added = await tx
    .insert(taskCompletions)
    .values(userIds.map((userId) => ({ ...completion, userId })))
    .onConflictDoNothing()
    .returning()
  const award = { amount, reason: "task", cause: task.id, label: titleOf(task) } as const
  for (const { userId } of added) await awardPoints(deps, tx, { ...award, userId })
  return added.map(({ userId }) => userId)
}

/** Pays in full for a task that was done on another screen or another day, and says so. */
export const rewardDeed = async (
  deps: BaseDeps,
  tx: Transaction,
  task: TaskRow,
  userIds: string[],
): Promise<void> =>
  notify(deps, tx, {
    to: await completeTask(deps, tx, task, userIds, task.reward),
    kind: "reward",
    title: {
      tr: `Görev tamamlandı: +${task.reward} puan`,
      en: `Task complete: +${task.reward} points`,
    },
    body: titleOf(task),
    link: "tasks",
  })
