import { idSchema } from "@meydan/contracts"
import { and, eq, gt } from "drizzle-orm"
import { z } from "zod"
import type { Deps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { users } from "../../db/schema/accounts.ts"
import { tasks, trailStops } from "../../db/schema/tasks.ts"
import { defineJob, type Job } from "../../jobs/job.ts"
import { holdBalances } from "../points/index.ts"
import { rewardDeed } from "./complete.ts"
import { isDue } from "./due.ts"
import { awaitSettlements } from "./settle.ts"

const BATCH = 100

const batchSchema = z.object({ taskId: idSchema, afterUserId: idSchema.optional() })
type Batch = z.infer<typeof batchSchema>

const payBatch = (deps: Deps, { taskId, afterUserId }: Batch): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const [task] = await tx.select().from(tasks).where(eq(tasks.id, taskId)).for("key share")
    if (!task) return
    const due = await tx
      .select({ id: users.id })
      .from(users)
      .innerJoin(tasks, isDue)
      .where(and(eq(tasks.id, taskId), afterUserId ? gt(users.id, afterUserId) : undefined))
      .orderBy(users.id)
      .limit(BATCH)
    const userIds = due.map(({ id }) => id)
    const payable = (await holdBalances(tx, userIds)).map(({ id }) => id)
    await rewardDeed(deps, tx, task, payable)
    if (due.length === BATCH) {
      await payEarlierDeeds.enqueue(tx, { taskId, afterUserId: userIds.at(-1) })
    }
  })

/** Pays everyone who had already done what a new or changed task asks for. */
export const payEarlierDeeds: Job<Batch> = defineJob(
  "pay-earlier-deeds",
  batchSchema,
  async (deps, batch) => {
    if (!batch.afterUserId) await awaitSettlements(deps)
    await payBatch(deps, batch)
  },
)

/** Call it before deleting a place: whoever lacked only that one has then walked the trail. */
export const shortenTrails = async (tx: Transaction, placeId: string): Promise<void> =>
  payEarlierDeeds.enqueueEach(
    tx,
    await tx
      .delete(trailStops)
      .where(eq(trailStops.placeId, placeId))
      .returning({ taskId: trailStops.taskId }),
  )
