import type { User } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import MenuRow from "components/MenuRow/MenuRow"
import Bell from "lucide-react-native/icons/bell"
import Building from "lucide-react-native/icons/building"
import Droplet from "lucide-react-native/icons/droplet"
import Megaphone from "lucide-react-native/icons/megaphone"
import Store from "lucide-react-native/icons/store"
import UserRound from "lucide-react-native/icons/user-round"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const AccountRows = ({ user }: { user: User }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <>
      {user.role === "staff" && (
        <MenuRow
          icon={Building}
          label={t("staff_title")}
          onPress={() => navigation.navigate("StaffConsole")}
        />
      )}
      {user.role === "merchant" && (
        <MenuRow
          icon={Store}
          label={t("profile_merchant")}
          onPress={() => navigation.navigate("MerchantConsole")}
        />
      )}
      <MenuRow
        icon={UserRound}
        label={t("name_label")}
        value={user.displayName}
        onPress={() => navigation.navigate("Name")}
      />
      <MenuRow
        icon={Megaphone}
        label={t("requests_title")}
        onPress={() => navigation.navigate("CivicRequests")}
      />
      <MenuRow
        icon={Droplet}
        label={t("profile_blood")}
        value={user.bloodGroup ?? undefined}
        onPress={() => navigation.navigate("DonorSettings")}
      />
      <MenuRow
        icon={Bell}
        label={t("profile_alerts")}
        onPress={() => navigation.navigate("AlertSettings")}
      />
    </>
  )
}

export default AccountRows
