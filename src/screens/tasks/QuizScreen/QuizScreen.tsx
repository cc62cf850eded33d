import type { Quiz } from "@meydan/contracts"
import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useGetQuizQuery } from "services/api/tasks"
import QuestionStep from "./components/QuestionStep"
import QuizResultPage from "./components/QuizResultPage"

/** Starts from the first unanswered question, and shows the result after the last. */
const QuizSteps = ({ id, quiz }: { id: string; quiz: Quiz }): ReactElement => {
  const [questionIndex, setQuestionIndex] = useState(
    quiz.questions.filter(({ marking }) => marking).length,
  )
  const question = quiz.questions[questionIndex]
  if (!question) return <QuizResultPage quiz={quiz} />
  return (
    <QuestionStep
      key={questionIndex}
      taskId={id}
      question={question}
      questionIndex={questionIndex}
      questionCount={quiz.questions.length}
      onNext={() => setQuestionIndex(questionIndex + 1)}
    />
  )
}

const QuizScreen = ({ route: { params } }: ScreenProps<"Quiz">): ReactElement => {
  const { t } = useTranslation()
  const query = useGetQuizQuery(params.id)
  return (
    <QueryScreen title={t("tasks_kind_quiz")} query={query}>
      {(quiz) => <QuizSteps id={params.id} quiz={quiz} />}
    </QueryScreen>
  )
}

export default QuizScreen
