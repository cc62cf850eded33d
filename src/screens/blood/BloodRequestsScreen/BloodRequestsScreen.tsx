import Button from "components/Button/Button"
import FilterChips from "components/FilterChips/FilterChips"
import GuestPrompt from "components/GuestPrompt/GuestPrompt"
import IconButton from "components/IconButton/IconButton"
import Screen from "components/Screen/Screen"
import { useUser } from "hooks/useUser"
import HeartHandshake from "lucide-react-native/icons/heart-handshake"
import Plus from "lucide-react-native/icons/plus"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import OpenRequests from "./components/OpenRequests"
import OwnRequests from "./components/OwnRequests"

const FILTERS = ["all", "matching", "mine"] as const

const BloodRequestsScreen = ({ navigation }: ScreenProps<"BloodRequests">): ReactElement => {
  const { t } = useTranslation()
  const user = useUser()
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all")

  return (
    <Screen
      layout="fixed"
      title={t("blood_title")}
      trailing={
        <IconButton
          icon={HeartHandshake}
          label={t("blood_donor_title")}
          onPress={() => navigation.navigate("DonorSettings")}
        />
      }
      footer={
        <Button
          large
          kind="secondary"
          icon={Plus}
          label={t("blood_new")}
          onPress={() => navigation.navigate("NewBloodRequest")}
        />
      }
    >
      <FilterChips
        label={t("blood_filter")}
        options={FILTERS.map((value) => ({ value, label: t(`blood_filter_${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      {filter !== "mine" && <OpenRequests onlyMatching={filter === "matching"} />}
      {filter === "mine" && (user ? <OwnRequests /> : <GuestPrompt />)}
    </Screen>
  )
}

export default BloodRequestsScreen
