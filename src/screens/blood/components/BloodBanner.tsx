import { MINUTE } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useUser } from "hooks/useUser"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useDonorRecordQuery } from "services/api/blood"
import { colors } from "theme"
import { matchesUser } from "../groups"
import { canOffer, hasActiveOffer } from "../offer"
import { useOpenRequests } from "../useOpenRequests"
import GroupBadge from "./GroupBadge"

const MostUrgentMatch = (): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()
  const openRequests = useOpenRequests(2 * MINUTE).currentData ?? []
  const answeredRequest = openRequests.find(hasActiveOffer)
  const [first, ...others] = answeredRequest
    ? [answeredRequest]
    : openRequests.filter((request) => matchesUser(request, user) && canOffer(request))
  const { currentData: donorRecord, isLoading } = useDonorRecordQuery(undefined, { skip: !first })
  const isPaused = Boolean(donorRecord?.alertsPausedUntil) && !answeredRequest
  if (!first || isLoading || isPaused) return null

  return (
    <Tap
      onPress={() =>
        others.length > 0
          ? navigation.navigate("BloodRequests")
          : navigation.navigate("BloodRequest", { id: first.id })
      }
      className="mx-4 flex-row items-center gap-2 rounded-raised bg-accentWash p-3"
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-3">
        <GroupBadge group={first.bloodGroup} />
        <View className="min-w-[8rem] flex-1 gap-0.5">
          <AppText variant="row" tone="accent">
            {t(first.myOffer === "coming" ? "blood_expected" : "blood_banner")}
          </AppText>
          <AppText variant="secondary">{first.hospital}</AppText>
          {others.length > 0 && (
            <AppText variant="caption" tone="muted">
              {t("blood_banner_more", { count: others.length })}
            </AppText>
          )}
        </View>
      </View>
      <ChevronRight size={20} color={colors.accent} />
    </Tap>
  )
}

/** Fetches open requests only for a user who has a blood group. */
const BloodBanner = (): ReactElement | null => (useUser()?.bloodGroup ? <MostUrgentMatch /> : null)

export default BloodBanner
