import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import Field from "components/Field/Field"
import TextField from "components/TextField/TextField"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useHospitalsQuery } from "services/api/blood"

type Props = { value: string; onChange: (name: string) => void; error?: string }

/** One of the town's hospitals, or a typed name. Without the list, it is only the text field. */
const HospitalField = ({ value, onChange, error }: Props): ReactElement => {
  const { t } = useTranslation()
  const { data: hospitals = [] } = useHospitalsQuery()
  const [choseOther, setChoseOther] = useState(false)
  const listed = hospitals.some(({ name }) => name === value)
  const typing = choseOther || hospitals.length === 0 || (value !== "" && !listed)

  const choose = (name: string): void => {
    setChoseOther(name === "")
    onChange(name)
  }

  return (
    <>
      {hospitals.length > 0 && (
        <Field label={t("blood_hospital")} error={typing ? undefined : error}>
          <View role="radiogroup" aria-label={t("blood_hospital")}>
            {hospitals.map(({ name }) => (
              <ChoiceRow
                key={name}
                role="radio"
                label={name}
                checked={!typing && name === value}
                onChange={() => choose(name)}
              />
            ))}
            <ChoiceRow
              role="radio"
              label={t("blood_hospital_unlisted")}
              checked={typing}
              onChange={() => typing || choose("")}
            />
          </View>
        </Field>
      )}
      {typing && (
        <TextField
          label={t("blood_hospital_name")}
          autoCapitalize="words"
          value={value}
          onChangeText={onChange}
          error={error}
        />
      )}
    </>
  )
}

export default HospitalField
