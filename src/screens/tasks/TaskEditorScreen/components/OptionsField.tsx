import { QUIZ_OPTIONS } from "@meydan/contracts"
import BilingualText from "components/BilingualText/BilingualText"
import Button from "components/Button/Button"
import OptionChips from "components/OptionChips/OptionChips"
import Minus from "lucide-react-native/icons/minus"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useController, useFieldArray } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getOptionLetter } from "screens/tasks/getOptionLetter"
import { EMPTY_OPTION, NO_ANSWER, type TaskFieldProps } from "../draft"

/** Edits the options of the question and selects the correct one. */
const OptionsField = ({
  control,
  questionIndex,
}: TaskFieldProps & { questionIndex: number }): ReactElement => {
  const { t } = useTranslation()
  const { fields, append, remove } = useFieldArray({
    control,
    name: `questions.${questionIndex}.options`,
  })
  const answer = useController({ control, name: `questions.${questionIndex}.answer` })

  const removeLastOption = (): void => {
    const lastIndex = fields.length - 1
    if (answer.field.value === lastIndex) answer.field.onChange(NO_ANSWER)
    remove(lastIndex)
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="gap-3 rounded-box bg-fill p-3">
          <BilingualText
            control={control}
            name={`questions.${questionIndex}.options.${index}.text`}
            label={t("tasks_field_option", { letter: getOptionLetter(index) })}
          />
        </View>
      ))}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {fields.length < QUIZ_OPTIONS.max && (
          <Button
            kind="link"
            icon={Plus}
            label={t("tasks_option_add")}
            onPress={() => append(EMPTY_OPTION)}
            className="max-w-full"
          />
        )}
        {fields.length > QUIZ_OPTIONS.min && (
          <Button
            kind="link"
            icon={Minus}
            label={t("tasks_option_remove")}
            onPress={removeLastOption}
            className="max-w-full"
          />
        )}
      </View>
      <OptionChips
        label={t("tasks_field_answer")}
        options={fields.map((_, value) => ({ value, label: getOptionLetter(value) }))}
        value={answer.field.value}
        onChange={answer.field.onChange}
        error={answer.fieldState.error?.message}
      />
    </>
  )
}

export default OptionsField
