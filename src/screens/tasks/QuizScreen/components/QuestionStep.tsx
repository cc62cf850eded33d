import type { QuizQuestion } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import Notice from "components/Notice/Notice"
import PopIn from "components/PopIn/PopIn"
import ProgressBar from "components/ProgressBar/ProgressBar"
import Screen from "components/Screen/Screen"
import { useFormat } from "hooks/useFormat"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import { type ReactElement, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { useAnswerQuizMutation } from "services/api/tasks"
import AnswerOption, { type OptionState } from "./AnswerOption"

type Props = {
  taskId: string
  question: QuizQuestion
  questionIndex: number
  questionCount: number
  onNext: () => void
}

const QuestionStep = ({
  taskId,
  question,
  questionIndex,
  questionCount,
  onNext,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [answerQuiz, { isLoading, error }] = useAnswerQuizMutation()
  const [selectedIndex, setSelectedIndex] = useState<number>()
  const scrollRef = useRef<ScrollView>(null)
  const reducedMotion = useReducedMotion()
  const { marking } = question
  const title = t("tasks_quiz_position", { number: questionIndex + 1, total: questionCount })
  const isCorrect = marking?.chosen === marking?.answer

  const getOptionState = (option: number): OptionState => {
    if (!marking) return option === selectedIndex ? "selected" : "idle"
    if (option === marking.answer) return "correct"
    return option === marking.chosen ? "incorrect" : "idle"
  }

  const submitAnswer = (): void => {
    if (selectedIndex === undefined) return
    void answerQuiz({ id: taskId, question: questionIndex, option: selectedIndex })
  }

  // On a small screen the explanation is appended below the viewport.
  const scrollToExplanation = (): void => {
    if (marking) scrollRef.current?.scrollToEnd({ animated: !reducedMotion })
  }

  const footer = marking ? (
    <Button large label={t("continue")} onPress={onNext} />
  ) : (
    <>
      <FailureNotice error={error} />
      <Button
        large
        writes
        label={t("tasks_quiz_answer")}
        disabled={selectedIndex === undefined}
        busy={isLoading}
        onPress={submitAnswer}
      />
    </>
  )

  return (
    <Screen layout="fixed" leading="close" title={title} footer={footer}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onContentSizeChange={scrollToExplanation}
        contentContainerClassName="gap-6 p-4 pb-6"
      >
        <ProgressBar
          label={title}
          value={marking ? questionIndex + 1 : questionIndex}
          max={questionCount}
        />
        <AppText role="heading" variant="large">
          {format.content(question.text, question.textEn)}
        </AppText>
        <View role="radiogroup" aria-label={title} className="gap-2.5">
          {question.options.map(({ text, textEn }, option) => (
            <AnswerOption
              key={option}
              index={option}
              label={format.content(text, textEn)}
              state={getOptionState(option)}
              checked={option === (marking?.chosen ?? selectedIndex)}
              disabled={isLoading || marking !== null}
              onPress={() => setSelectedIndex(option)}
            />
          ))}
        </View>
        {marking && (
          <PopIn>
            <Notice
              tone={isCorrect ? "success" : "warning"}
              icon={Lightbulb}
              title={t(isCorrect ? "tasks_quiz_right" : "tasks_quiz_wrong")}
              text={format.content(marking.explanation, marking.explanationEn)}
            />
          </PopIn>
        )}
      </ScrollView>
    </Screen>
  )
}

export default QuestionStep
