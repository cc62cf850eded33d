import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Field, { type FieldProps } from "components/Field/Field"
import Tap from "components/Tap/Tap"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { colors } from "theme"

type Props = FieldProps & { text: string | undefined; onPress: () => void }

/** Looks like a text field, and opens a sheet or a screen to choose in. */
const PickerField = ({ text, onPress, ...field }: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <Field {...field}>
      <Tap
        aria-label={`${field.label}: ${text ?? t("choose")}`}
        onPress={onPress}
        className={clsx(
          "flex-row items-center gap-2 border-b",
          field.error ? "border-accent" : "border-outline",
        )}
      >
        <AppText tone={text ? "ink" : "muted"} className="flex-1">
          {text ?? t("choose")}
        </AppText>
        <ChevronDown size={18} color={colors.muted} />
      </Tap>
    </Field>
  )
}

export default PickerField
