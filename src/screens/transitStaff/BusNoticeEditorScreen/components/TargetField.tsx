import PickerField from "components/PickerField/PickerField"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { Modal, View } from "react-native"
import type { NoticeFormControl, NoticeTarget, TargetOptions } from "../types"
import TargetPicker from "./TargetPicker"

type Props<Target> = TargetOptions<Target> & {
  control: NoticeFormControl
  name: "lineIds" | "stopIds"
  hint?: string
}

const TargetField = <Target extends NoticeTarget>({
  control,
  name,
  hint,
  ...options
}: Props<Target>): ReactElement => {
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const closePicker = (): void => setIsOpen(false)
  const selectedIds = field.value ?? []
  const selectedNames = selectedIds.map(
    (id) => options.query.currentData?.find((target) => target.id === id)?.name ?? id,
  )

  return (
    <View>
      <PickerField
        optional
        label={options.label}
        hint={hint}
        error={fieldState.error?.message}
        text={[...new Set(selectedNames)].join(", ") || undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Modal
          animationType="slide"
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={options.label}
          onRequestClose={closePicker}
        >
          <TargetPicker
            {...options}
            selectedIds={selectedIds}
            onChange={field.onChange}
            onClose={closePicker}
          />
        </Modal>
      )}
    </View>
  )
}

export default TargetField
