import type { Quiz } from "@meydan/contracts"
import { StackActions, useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import DetailSection from "components/DetailSection/DetailSection"
import Fact from "components/Fact/Fact"
import ScoreSummary from "components/ScoreSummary/ScoreSummary"
import Screen from "components/Screen/Screen"
import { useFormat } from "hooks/useFormat"
import { useAppDispatch } from "hooks/useStore"
import Check from "lucide-react-native/icons/check"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { tasksApi } from "services/api/tasks"

const QuizResultPage = ({ quiz }: { quiz: Quiz }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()

  // Refetches the balance here, so that the earning animation does not cover the last explanation.
  useEffect(() => void dispatch(tasksApi.util.invalidateTags(["Me"])), [dispatch])

  const reviews = quiz.questions.flatMap(({ text, textEn, options, marking }) => {
    if (!marking) return []
    const labels = options.map((option) => format.content(option.text, option.textEn))
    return {
      question: format.content(text, textEn),
      answer: labels[marking.answer],
      incorrectAnswer: marking.chosen === marking.answer ? undefined : labels[marking.chosen],
      explanation: format.content(marking.explanation, marking.explanationEn),
    }
  })

  return (
    <Screen
      layout="page"
      leading="close"
      title={format.content(quiz.title, quiz.titleEn)}
      footer={
        <Button
          large
          label={t("tasks_more")}
          onPress={() => navigation.dispatch(StackActions.popTo("Tasks"))}
        />
      }
    >
      <ScoreSummary
        score={reviews.filter(({ incorrectAnswer }) => !incorrectAnswer).length}
        maxScore={reviews.length}
        pointsEarned={quiz.pointsEarned ?? 0}
      />
      {reviews.map(({ question, answer, incorrectAnswer, explanation }, index) => (
        <DetailSection key={index} title={question}>
          {incorrectAnswer ? (
            <Fact
              icon={X}
              tone="accent"
              text={t("tasks_quiz_your_answer", { answer: incorrectAnswer })}
            />
          ) : null}
          <Fact icon={Check} tone="success" text={t("tasks_quiz_right_answer", { answer })} />
          <AppText variant="secondary" tone="muted">
            {explanation}
          </AppText>
        </DetailSection>
      ))}
    </Screen>
  )
}

export default QuizResultPage
