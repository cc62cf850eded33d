import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import MenuRow from "components/MenuRow/MenuRow"
import Screen from "components/Screen/Screen"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import { useTown } from "hooks/useTown"
import { useUser } from "hooks/useUser"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useMeQuery } from "services/api/account"
import { version } from "../../../../app.json"
import AccountRows from "./components/AccountRows"
import Greeting from "./components/Greeting"
import LanguageRow from "./components/LanguageRow"
import SignOutRow from "./components/SignOutRow"

const ProfileScreen = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const town = useTown()
  const user = useUser()
  useRefetchOnReturn(useMeQuery(undefined, { skip: !user, refetchOnMountOrArgChange: true }))

  return (
    <Screen title={t("tab_profile")} leading="none">
      <Greeting user={user} />
      {user && <AccountRows user={user} />}
      <LanguageRow />
      <MenuRow
        icon={ShieldCheck}
        label={t("privacy_title")}
        onPress={() => navigation.navigate("Privacy")}
      />
      {user && (
        <>
          <SignOutRow />
          <MenuRow
            destructive
            icon={Trash}
            label={t("removal_title")}
            onPress={() => navigation.navigate("AccountRemoval")}
          />
        </>
      )}
      <AppText variant="caption" tone="muted" className="mt-auto px-4 pt-6 text-center">
        {t("profile_version", { town: town.name, version })}
      </AppText>
    </Screen>
  )
}

export default ProfileScreen
