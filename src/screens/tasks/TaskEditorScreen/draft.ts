import type { QuestionContent, TaskContent, TaskDraft, TaskKind } from "@meydan/contracts"
import type { Control } from "react-hook-form"

export type TaskFieldProps = { control: Control<TaskDraft, unknown, TaskContent> }

export const EMPTY_OPTION = { text: "", textEn: "" }

/** The initial `answer`. It fails validation, so the author must select the correct option. */
export const NO_ANSWER = -1

export const EMPTY_QUESTION: QuestionContent = {
  text: "",
  textEn: "",
  options: [EMPTY_OPTION, EMPTY_OPTION],
  answer: NO_ANSWER,
  explanation: "",
  explanationEn: "",
}

export const createEmptyTask = (kind: TaskKind): TaskContent => ({
  kind,
  title: "",
  titleEn: "",
  description: "",
  descriptionEn: "",
  reward: 20,
  active: true,
  placeIds: [],
  requestKind: null,
  questions: kind === "quiz" ? [EMPTY_QUESTION] : [],
})
