import { useNavigation } from "@react-navigation/native"
import SearchPill from "components/SearchPill/SearchPill"
import Wordmark from "components/Wordmark/Wordmark"
import { useTown } from "hooks/useTown"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import InboxBell from "screens/inbox/components/InboxBell"
import PointsPill from "screens/rewards/components/PointsPill"

const Masthead = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const town = useTown()
  return (
    <View className="gap-1 pb-2 pt-1.5">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between pl-4 pr-2">
        <Wordmark height={28} />
        <View className="flex-row items-center gap-1">
          <PointsPill />
          <InboxBell />
        </View>
      </View>
      <View className="px-4">
        <SearchPill
          hint={t("home_ask", { town: town.name })}
          onPress={() => navigation.navigate("Assistant")}
        />
      </View>
    </View>
  )
}

export default Masthead
