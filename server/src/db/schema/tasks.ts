import type { QuestionContent, RequestKind, TaskKind } from "@meydan/contracts"
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"
import { ownerId } from "./accounts.ts"
import { places } from "./places.ts"

/** Staff keep a limited number of these. */
export const tasks = pgTable("tasks", {
  id: primaryId(),
  kind: text().$type<TaskKind>().notNull(),
  title: text().notNull(),
  titleEn: text(),
  description: text(),
  descriptionEn: text(),
  reward: integer().notNull(),
  active: boolean().notNull(),
  requestKind: text().$type<RequestKind>(),
  questions: jsonb().$type<QuestionContent[]>().notNull(),
  /** Lists show the highest first. */
  position: integer().generatedAlwaysAsIdentity(),
})
export type TaskRow = typeof tasks.$inferSelect

const taskId = () =>
  uuid()
    .notNull()
    .references(() => tasks.id, { onDelete: "cascade" })

/** The places of a check-in task. One that leaves the guide leaves its trails too. */
export const trailStops = pgTable(
  "trail_stops",
  {
    taskId: taskId(),
    placeId: uuid()
      .notNull()
      .references(() => places.id, { onDelete: "cascade" }),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.placeId] }),
    index("trail_stops_by_place").on(table.placeId),
  ],
)

/** Kept as long as the account and the quiz, because there is only one try. */
export const quizAttempts = pgTable(
  "quiz_attempts",
  { userId: ownerId(), taskId: taskId(), choices: integer().array().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.taskId] }),
    index("quiz_attempts_by_task").on(table.taskId),
  ],
)

/** Kept as long as the account and the task, because a task counts only once. */
export const taskCompletions = pgTable(
  "task_completions",
  {
    userId: ownerId(),
    taskId: taskId(),
    pointsEarned: integer().notNull(),
    completedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.taskId] }),
    index("task_completions_by_task").on(table.taskId),
  ],
)
export type CompletionRow = typeof taskCompletions.$inferSelect
