import type { Quiz, QuizAnswer } from "@meydan/contracts"
import { and, eq, type SQL } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import type { Queries } from "../../db/connect.ts"
import { quizAttempts, taskCompletions, type TaskRow, tasks } from "../../db/schema/tasks.ts"
import type { Caller } from "../../http/endpoint.ts"
import { holdBalances } from "../points/index.ts"
import { completeTask } from "./complete.ts"
import { quizPoints } from "./rules.ts"

type Attempt = { choices: number[]; pointsEarned: number | null }

const openQuiz = (id: string): SQL | undefined =>
  and(eq(tasks.id, id), eq(tasks.kind, "quiz"), eq(tasks.active, true))

const findAttempt = async (db: Queries, userId: string, taskId: string): Promise<Attempt> => {
  const [attempt] = await db
    .select({ choices: quizAttempts.choices, pointsEarned: taskCompletions.pointsEarned })
    .from(quizAttempts)
    .leftJoin(
      taskCompletions,
      and(eq(taskCompletions.userId, userId), eq(taskCompletions.taskId, taskId)),
    )
    .where(and(eq(quizAttempts.userId, userId), eq(quizAttempts.taskId, taskId)))
  return attempt ?? { choices: [], pointsEarned: null }
}

const presentQuiz = (task: TaskRow, { choices, pointsEarned }: Attempt): Quiz => ({
  title: task.title,
  titleEn: task.titleEn,
  pointsEarned,
  questions: task.questions.map(({ text, textEn, options, ...solution }, index) => {
    const chosen = choices[index]
    return { text, textEn, options, marking: chosen === undefined ? null : { ...solution, chosen } }
  }),
})

export const readQuiz = async ({ db }: Deps, caller: Caller, id: string): Promise<Quiz> =>
  presentQuiz(
    found(await db.select().from(tasks).where(openQuiz(id))),
    await findAttempt(db, caller.id, id),
  )

/** The first answer to a question stands, so sending one again changes nothing. */
export const answerQuiz = (
  deps: Deps,
  caller: Caller,
  id: string,
  { question, option }: QuizAnswer,
): Promise<Quiz> =>
  deps.db.transaction(async (tx) => {
    const { id: userId } = found(await holdBalances(tx, [caller.id]))
    const task = found(await tx.select().from(tasks).where(openQuiz(id)).for("key share"))
    const before = await findAttempt(tx, userId, id)
    if (question < before.choices.length) return presentQuiz(task, before)
    if (question > before.choices.length || !task.questions[question]?.options[option]) {
      throw new AppError("quiz_answer_unexpected")
    }

    const choices = [...before.choices, option]
    await tx
      .insert(quizAttempts)
      .values({ userId, taskId: id, choices })
      .onConflictDoUpdate({ target: [quizAttempts.userId, quizAttempts.taskId], set: { choices } })
    const pointsEarned = choices.length === task.questions.length ? quizPoints(task, choices) : null
    if (pointsEarned !== null) await completeTask(deps, tx, task, [userId], pointsEarned)
    return presentQuiz(task, { choices, pointsEarned })
  })
