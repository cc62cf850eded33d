import { MOST_QUIZ_QUESTIONS } from "@meydan/contracts"
import BilingualText from "components/BilingualText/BilingualText"
import Button from "components/Button/Button"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useFieldArray } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { EMPTY_QUESTION, type TaskFieldProps } from "../draft"
import OptionsField from "./OptionsField"

const QuestionsField = ({ control }: TaskFieldProps): ReactElement => {
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({ control, name: "questions" })
  return (
    <>
      {fields.map(({ id }, index) => (
        <GroupedCard
          key={id}
          label={t("tasks_question_number", { number: index + 1 })}
          action={
            fields.length > 1
              ? { label: t("tasks_question_remove"), onPress: () => remove(index) }
              : undefined
          }
        >
          <BilingualText
            multiline
            control={control}
            name={`questions.${index}.text`}
            label={t("tasks_field_question")}
          />
          <OptionsField control={control} questionIndex={index} />
          <BilingualText
            multiline
            control={control}
            name={`questions.${index}.explanation`}
            label={t("tasks_field_explanation")}
            hint={t("tasks_explanation_hint")}
          />
        </GroupedCard>
      ))}
      {fields.length < MOST_QUIZ_QUESTIONS && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t("tasks_question_add")}
          onPress={() => append(EMPTY_QUESTION)}
        />
      )}
    </>
  )
}

export default QuestionsField
