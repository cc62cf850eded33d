import Button from "components/Button/Button"
import RecordRow from "components/RecordRow/RecordRow"
import Screen from "components/Screen/Screen"
import Segments from "components/Segments/Segments"
import { useFormat } from "hooks/useFormat"
import Plus from "lucide-react-native/icons/plus"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import PharmacySearchList from "screens/daily/components/PharmacySearchList"
import { useSelectedDay } from "screens/daily/useSelectedDay"
import MissingLocationPill from "./components/MissingLocationPill"
import RotaCalendar from "./components/RotaCalendar"

const VIEWS = ["calendar", "directory"] as const

const StaffPharmaciesScreen = ({ navigation }: ScreenProps<"StaffPharmacies">): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [view, setView] = useState<(typeof VIEWS)[number]>("calendar")
  const selection = useSelectedDay()

  const mainAction =
    view === "calendar"
      ? {
          label: t("pharmacy_assign"),
          onPress: () => navigation.navigate("DutyAssignment", { day: selection.selectedDay }),
        }
      : { label: t("pharmacy_new"), onPress: () => navigation.navigate("PharmacyEditor") }

  return (
    <Screen
      layout="fixed"
      title={t("staff_menu_pharmacies")}
      footer={<Button large writes icon={Plus} {...mainAction} />}
    >
      <View className="px-4 pb-1 pt-3">
        <Segments
          label={t("daily_view")}
          options={VIEWS.map((value) => ({ value, label: t(`pharmacy_view_${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === "calendar" ? (
        <RotaCalendar selection={selection} />
      ) : (
        <PharmacySearchList
          renderItem={(pharmacy) => (
            <RecordRow
              title={pharmacy.name}
              lines={[pharmacy.address, format.phone(pharmacy.phone)]}
              onPress={() => navigation.navigate("PharmacyEditor", { pharmacy })}
            >
              {pharmacy.location === null && <MissingLocationPill />}
            </RecordRow>
          )}
        />
      )}
    </Screen>
  )
}

export default StaffPharmaciesScreen
