import AppText from "components/AppText/AppText"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

export type FieldProps = { label: string; optional?: boolean; hint?: string; error?: string }

/** The label above any input, and its hint or error below. Put fields 20 apart (`gap-5`). */
const Field = ({
  label,
  optional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className="gap-1.5">
      <AppText variant="caption" weight={700}>
        {optional ? t("optional_label", { label }) : label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" weight={500} tone="accent">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  )
}

export default Field
