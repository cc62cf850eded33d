import type { QuestionContent, RequestKind, Task, TrailPlace } from "@meydan/contracts"
import type { TaskRow } from "../../db/schema/tasks.ts"

/** A request is sent, and then taken into progress. */
const REQUEST_STEPS = 2

export type Deeds = { places: TrailPlace[]; answered: number; openRequests: RequestKind[] }

export const progressOf = (task: TaskRow, deeds: Deeds): Task["progress"] => {
  switch (task.kind) {
    case "checkin":
      return {
        done: deeds.places.filter(({ visited }) => visited).length,
        total: deeds.places.length,
      }
    case "quiz":
      return { done: deeds.answered, total: task.questions.length }
    case "request": {
      const sent = deeds.openRequests.some((kind) => kind === (task.requestKind ?? kind))
      return { done: sent ? 1 : 0, total: REQUEST_STEPS }
    }
  }
}

/** Each right answer earns an equal share of the reward. */
export const quizPoints = (
  { reward, questions }: Pick<TaskRow, "reward" | "questions">,
  choices: number[],
): number => {
  const right = questions.filter(({ answer }, index) => answer === choices[index])
  return Math.floor((reward * right.length) / questions.length)
}

/** Whether choices made in one quiz still point at options of the other. */
export const sameShape = (before: QuestionContent[], after: QuestionContent[]): boolean =>
  before.length === after.length &&
  before.every(({ options }, index) => options.length === after[index]?.options.length)
