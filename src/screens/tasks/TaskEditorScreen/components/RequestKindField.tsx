import { requestKindSchema } from "@meydan/contracts"
import OptionChips from "components/OptionChips/OptionChips"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { TaskFieldProps } from "../draft"

const RequestKindField = ({ control }: TaskFieldProps): ReactElement => {
  const { t } = useTranslation()
  const { field } = useController({ control, name: "requestKind" })
  return (
    <OptionChips
      label={t("tasks_field_request_kind")}
      hint={t("tasks_kind_request_hint")}
      options={[null, ...requestKindSchema.options].map((value) => ({
        value,
        label: t(`tasks_request_kind_${value ?? "any"}`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  )
}

export default RequestKindField
