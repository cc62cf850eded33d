import AppText from "components/AppText/AppText"
import Field, { type FieldProps } from "components/Field/Field"
import IconButton from "components/IconButton/IconButton"
import Minus from "lucide-react-native/icons/minus"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = FieldProps & {
  value: number
  onChange: (value: number) => void
  min?: number
  max?: number
  step?: number
  /** The value in words, if the bare number will not do. */
  text?: string
}

const Stepper = ({
  value,
  onChange,
  min = -Infinity,
  max = Infinity,
  step = 1,
  text = String(value),
  ...field
}: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <Field {...field}>
      <View className="flex-row items-center self-start rounded-box border border-outline">
        <IconButton
          icon={Minus}
          tone="accent"
          label={t("decrease", { label: field.label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <AppText variant="header" aria-live="polite" className="min-w-8 text-center">
          {text}
        </AppText>
        <IconButton
          icon={Plus}
          tone="accent"
          label={t("increase", { label: field.label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  )
}

export default Stepper
