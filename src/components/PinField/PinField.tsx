import type { Point } from "@meydan/contracts"
import Button from "components/Button/Button"
import Field, { type FieldProps } from "components/Field/Field"
import MapStrip from "components/MapStrip/MapStrip"
import MapPin from "lucide-react-native/icons/map-pin"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Modal } from "react-native"
import PinChooser from "./PinChooser"

type Props = FieldProps & { value: Point | null | undefined; onChange: (point: Point) => void }

/** A form's location: a still map of the pin, and a full-screen map to move it on. */
const PinField = ({ value, onChange, ...field }: Props): ReactElement => {
  const { t } = useTranslation()
  const [choosing, setChoosing] = useState(false)
  const close = (): void => setChoosing(false)

  return (
    <Field {...field}>
      {value && <MapStrip point={value} label={t("pin")} />}
      <Button
        kind="secondary"
        icon={MapPin}
        label={t(value ? "pin_change" : "pin_choose")}
        onPress={() => setChoosing(true)}
        className="mt-1"
      />
      <Modal
        visible={choosing}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={t("pin_title")}
        onRequestClose={close}
      >
        <PinChooser
          start={value ?? null}
          onClose={close}
          onChoose={(point) => {
            onChange(point)
            close()
          }}
        />
      </Modal>
    </Field>
  )
}

export default PinField
