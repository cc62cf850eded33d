import type { ManagedTask, TaskContent } from "@meydan/contracts"
import { eq, inArray } from "drizzle-orm"
import { AppError, found } from "../../core/errors.ts"
import type { Transaction } from "../../db/connect.ts"
import { places } from "../../db/schema/places.ts"
import { tasks, trailStops } from "../../db/schema/tasks.ts"
import { payEarlierDeeds } from "./catch-up.ts"

const layTrail = async (tx: Transaction, taskId: string, placeIds: string[]): Promise<void> => {
  const known = await tx
    .select({ id: places.id })
    .from(places)
    .where(inArray(places.id, placeIds))
    .for("key share")
  if (known.length < placeIds.length) throw new AppError("task_place_unknown")
  await tx.delete(trailStops).where(eq(trailStops.taskId, taskId))
  await tx
    .insert(trailStops)
    .values(placeIds.map((placeId, position) => ({ taskId, placeId, position })))
}

/** Adds a task, or with an `id` replaces one. Those who have already done it are paid shortly. */
export const storeTask = async (
  tx: Transaction,
  { placeIds, ...columns }: TaskContent,
  id?: string,
): Promise<ManagedTask> => {
  const task = found(
    id
      ? await tx.update(tasks).set(columns).where(eq(tasks.id, id)).returning()
      : await tx.insert(tasks).values(columns).returning(),
  )
  if (task.kind === "checkin") await layTrail(tx, task.id, placeIds)
  if (task.active && task.kind !== "quiz") await payEarlierDeeds.enqueue(tx, { taskId: task.id })
  return { ...task, placeIds }
}
