import {
  MAX_BLOOD_UNITS,
  type NewBloodRequest,
  type newBloodRequestSchema,
} from "@meydan/contracts"
import FormText from "components/FormText/FormText"
import OptionChips from "components/OptionChips/OptionChips"
import Stepper from "components/Stepper/Stepper"
import type { ReactElement } from "react"
import { type Control, useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { GROUP_OPTIONS } from "screens/blood/groups"
import type { z } from "zod"
import DeadlineField from "./DeadlineField"
import HospitalField from "./HospitalField"

type Props = { control: Control<z.input<typeof newBloodRequestSchema>, unknown, NewBloodRequest> }

/** The fields shared by the create form and the edit form. */
const NeedFields = ({ control }: Props): ReactElement => {
  const { t } = useTranslation()
  const group = useController({ control, name: "bloodGroup" })
  const units = useController({ control, name: "units" })
  const hospital = useController({ control, name: "hospital" })
  const deadline = useController({ control, name: "deadline" })

  return (
    <>
      <OptionChips<string>
        equalWidth
        label={t("blood_group_needed")}
        options={GROUP_OPTIONS}
        value={group.field.value}
        onChange={group.field.onChange}
        error={group.fieldState.error?.message}
      />
      <Stepper
        label={t("blood_units_label")}
        min={1}
        max={MAX_BLOOD_UNITS}
        value={units.field.value}
        onChange={units.field.onChange}
      />
      <HospitalField
        value={hospital.field.value}
        onChange={hospital.field.onChange}
        error={hospital.fieldState.error?.message}
      />
      <DeadlineField
        value={deadline.field.value}
        onChange={deadline.field.onChange}
        error={deadline.fieldState.error?.message}
      />
      <FormText
        control={control}
        name="contactPhone"
        inputMode="tel"
        autoComplete="tel"
        label={t("blood_phone")}
        placeholder={t("blood_phone_example")}
        hint={t("blood_phone_hint")}
      />
    </>
  )
}

export default NeedFields
