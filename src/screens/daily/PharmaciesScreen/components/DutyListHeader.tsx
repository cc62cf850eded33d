import Notice from "components/Notice/Notice"
import { useLocate } from "hooks/useLocate"
import { useAppSelector } from "hooks/useStore"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const DutyListHeader = (): ReactElement => {
  const { t } = useTranslation()
  const { locate, dialog } = useLocate()
  const isPositionMissing = useAppSelector(
    ({ position }) => position.permission !== null && position.point === null,
  )
  const locateAction = { label: t("pharmacy_show_distances"), onPress: () => void locate() }

  return (
    <View className="px-4 py-2">
      <Notice
        text={t("pharmacy_list_hint")}
        action={isPositionMissing ? locateAction : undefined}
      />
      {dialog}
    </View>
  )
}

export default DutyListHeader
