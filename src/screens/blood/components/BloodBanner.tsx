import { MINUTE } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useUser } from "hooks/useUser"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"
import { matchesUser } from "../groups"
import { useOpenRequests } from "../useOpenRequests"
import GroupBadge from "./GroupBadge"

const MostUrgentMatch = (): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()
  const open = useOpenRequests(2 * MINUTE).currentData ?? []
  const [first, ...others] = open.filter(
    (request) => matchesUser(request, user) && request.myOffer !== "donated",
  )
  if (!first) return null

  return (
    <Tap
      onPress={() =>
        others.length > 0
          ? navigation.navigate("BloodRequests")
          : navigation.navigate("BloodRequest", { id: first.id })
      }
      className="mx-4 flex-row flex-wrap items-center gap-3 rounded-raised bg-accentWash p-3"
    >
      <GroupBadge group={first.bloodGroup} />
      <View className="min-w-[8rem] flex-1 gap-0.5">
        <AppText variant="row" tone="accent">
          {t("blood_banner")}
        </AppText>
        <AppText variant="secondary">{first.hospital}</AppText>
        {others.length > 0 && (
          <AppText variant="caption" tone="muted">
            {t("blood_banner_more", { count: others.length })}
          </AppText>
        )}
      </View>
      <ChevronRight size={20} color={colors.accent} />
    </Tap>
  )
}

/** Home asks for open requests only if the user has given a group. */
const BloodBanner = (): ReactElement | null => (useUser()?.bloodGroup ? <MostUrgentMatch /> : null)

export default BloodBanner
