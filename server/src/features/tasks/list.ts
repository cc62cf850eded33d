import type { ManagedTask, RequestKind, Task, TrailPlace } from "@meydan/contracts"
import { and, desc, eq, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import type { Database } from "../../db/connect.ts"
import { places, visits } from "../../db/schema/places.ts"
import { civicRequests, isOpen } from "../../db/schema/requests.ts"
import {
  type CompletionRow,
  quizAttempts,
  taskCompletions,
  type TaskRow,
  tasks,
  trailStops,
} from "../../db/schema/tasks.ts"
import type { Caller } from "../../http/endpoint.ts"
import { progressOf } from "./rules.ts"

/** The maps are keyed by task. */
type History = {
  completions: Map<string, CompletionRow>
  answered: Map<string, number>
  openRequests: RequestKind[]
}

const NO_HISTORY: History = { completions: new Map(), answered: new Map(), openRequests: [] }

const historyOf = async (db: Database, userId: string): Promise<History> => {
  const [completions, attempts, requests] = await Promise.all([
    db.select().from(taskCompletions).where(eq(taskCompletions.userId, userId)),
    db.select().from(quizAttempts).where(eq(quizAttempts.userId, userId)),
    db
      .selectDistinct({ kind: civicRequests.kind })
      .from(civicRequests)
      .where(and(eq(civicRequests.userId, userId), isOpen(civicRequests))),
  ])
  return {
    completions: new Map(completions.map((row) => [row.taskId, row])),
    answered: new Map(attempts.map(({ taskId, choices }) => [taskId, choices.length])),
    openRequests: requests.map(({ kind }) => kind),
  }
}

const trailsByTask = async (db: Database, userId?: string): Promise<Map<string, TrailPlace[]>> => {
  const { id, name, nameEn, category, photoIds } = places
  const visited = sql<boolean>`${visits.userId} is not null`
  const byUser = userId ? eq(visits.userId, userId) : sql`false`
  const stops = await db
    .select({ taskId: trailStops.taskId, id, name, nameEn, category, photoIds, visited })
    .from(trailStops)
    .innerJoin(places, eq(places.id, trailStops.placeId))
    .leftJoin(visits, and(eq(visits.placeId, places.id), byUser))
    .orderBy(trailStops.position)
  const trails = new Map<string, TrailPlace[]>()
  for (const { taskId, ...place } of stops) {
    trails.set(taskId, [...(trails.get(taskId) ?? []), place])
  }
  return trails
}

const presentTask = (task: TaskRow, trail: TrailPlace[], history: History): Task => {
  const completion = history.completions.get(task.id)
  const { done, total } = progressOf(task, {
    places: trail,
    answered: history.answered.get(task.id) ?? 0,
    openRequests: history.openRequests,
  })
  return {
    ...task,
    places: trail,
    progress: { done: completion ? total : done, total },
    completion: completion
      ? { pointsEarned: completion.pointsEarned, completedAt: completion.completedAt.toISOString() }
      : null,
  }
}

/** A trail whose places have all left the guide is left out. */
export const listTasks = async ({ db }: Deps, caller: Caller | undefined): Promise<Task[]> => {
  const [rows, trails, history] = await Promise.all([
    db.select().from(tasks).where(eq(tasks.active, true)).orderBy(desc(tasks.position)),
    trailsByTask(db, caller?.id),
    caller ? historyOf(db, caller.id) : NO_HISTORY,
  ])
  return rows
    .map((task) => presentTask(task, trails.get(task.id) ?? [], history))
    .filter(({ progress }) => progress.total > 0)
}

export const listManagedTasks = async ({ db }: Deps): Promise<ManagedTask[]> => {
  const [rows, trails] = await Promise.all([
    db.select().from(tasks).orderBy(desc(tasks.position)),
    trailsByTask(db),
  ])
  return rows.map((task) => ({ ...task, placeIds: trails.get(task.id)?.map(({ id }) => id) ?? [] }))
}
