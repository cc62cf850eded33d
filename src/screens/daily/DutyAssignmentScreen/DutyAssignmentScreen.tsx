import { dutyAssignmentSchema, getMonth, groupDutiesByDay } from "@meydan/contracts"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import EditorScreen from "components/EditorScreen/EditorScreen"
import FailureNotice from "components/FailureNotice/FailureNotice"
import { useAppForm } from "hooks/useAppForm"
import { useFormat } from "hooks/useFormat"
import { useTown } from "hooks/useTown"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import PharmacySearchList from "screens/daily/components/PharmacySearchList"
import { useAssignDutiesMutation, useGetMonthDutiesQuery } from "services/api/pharmacies"

const DutyAssignmentScreen = ({ route }: ScreenProps<"DutyAssignment">): ReactElement => {
  const { day } = route.params
  const { t } = useTranslation()
  const format = useFormat()
  const { time } = useTown()
  const [assignDuties] = useAssignDutiesMutation()
  const form = useAppForm(dutyAssignmentSchema, { day, pharmacyIds: [] })
  const { field, fieldState } = useController({ control: form.control, name: "pharmacyIds" })

  const monthDuties = useGetMonthDutiesQuery(getMonth(day)).currentData ?? []
  const dayDuties = groupDutiesByDay(monthDuties, time).get(day) ?? []
  const assignedIds = new Set(dayDuties.map((duty) => duty.pharmacyId))

  const setSelected = (id: string, isSelected: boolean): void =>
    field.onChange(isSelected ? [...field.value, id] : field.value.filter((other) => other !== id))

  return (
    <EditorScreen
      layout="fixed"
      title={format.day(day, t("daily_date_pattern"))}
      form={form}
      saveLabel={t("pharmacy_assign_confirm")}
      onSave={(assignment) => assignDuties(assignment).unwrap()}
    >
      {fieldState.error && (
        <View className="px-4 pt-3">
          <FailureNotice error={fieldState.error.message} />
        </View>
      )}
      <PharmacySearchList
        showCreateButton
        renderItem={({ id, name, address, phone }) => (
          <View className="mx-4 border-b border-hairline">
            <ChoiceRow
              role="checkbox"
              label={name}
              hint={
                assignedIds.has(id)
                  ? t("pharmacy_already_assigned")
                  : (address ?? format.phone(phone))
              }
              checked={assignedIds.has(id) || field.value.includes(id)}
              disabled={assignedIds.has(id)}
              onChange={(isSelected) => setSelected(id, isSelected)}
            />
          </View>
        )}
      />
    </EditorScreen>
  )
}

export default DutyAssignmentScreen
