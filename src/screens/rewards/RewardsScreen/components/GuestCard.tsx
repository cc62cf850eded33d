import { CHECK_IN_POINTS, DAILY_GAME_POINTS, INVITE_POINTS } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Fact from "components/Fact/Fact"
import Gamepad from "lucide-react-native/icons/gamepad-2"
import MapPinCheck from "lucide-react-native/icons/map-pin-check"
import UserRoundPlus from "lucide-react-native/icons/user-round-plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { shadows } from "theme"
import RedPanel from "./RedPanel"

const WAYS = [
  { icon: MapPinCheck, text: "rewards_way_visit", points: CHECK_IN_POINTS },
  { icon: Gamepad, text: "rewards_way_play", points: DAILY_GAME_POINTS },
  { icon: UserRoundPlus, text: "rewards_way_invite", points: INVITE_POINTS },
] as const

const GuestCard = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={shadows.card} className="mx-4 rounded-raised bg-surface">
      <RedPanel>
        <AppText role="heading" variant="large" tone="surface">
          {t("rewards_guest_title")}
        </AppText>
      </RedPanel>
      <View className="gap-2 p-5 pt-4">
        {WAYS.map(({ icon, text, points }) => (
          <Fact key={text} icon={icon} tone="ink" text={t(text, { points })} />
        ))}
        <Button
          label={t("sign_in")}
          onPress={() => navigation.navigate("SignIn")}
          className="mt-2"
        />
      </View>
    </View>
  )
}

export default GuestCard
