import type { ManagedBloodRequest } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import IconTile from "components/IconTile/IconTile"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import BellRing from "lucide-react-native/icons/bell-ring"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const TONES = {
  coming: "warning",
  donated: "success",
  withdrew: "muted",
  turned_away: "muted",
} as const

/** For the owner and staff: how many were told, and who has answered. */
const DonorsCard = ({ request }: { request: ManagedBloodRequest }): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const { alerts, status } = request
  // Once it has closed, nobody is coming any more.
  const offers = request.offers.filter((offer) => status === "open" || offer.status === "donated")
  if (!alerts && offers.length === 0) return null

  return (
    <GroupedCard label={t("blood_donors")}>
      {alerts && (
        <View className="flex-row items-center gap-3.5">
          <IconTile small icon={BellRing} />
          <AppText weight={600} className="shrink">
            {t("blood_told", { count: alerts.sent, donors: format.number(alerts.sent) })}
          </AppText>
        </View>
      )}
      {offers.map((offer) => (
        <View
          key={offer.id}
          className="flex-row flex-wrap items-center justify-between gap-2 border-t border-hairline pt-3"
        >
          <View className="shrink">
            <AppText weight={500}>{offer.donorName || t("blood_a_donor")}</AppText>
            <AppText variant="caption" tone="muted">
              {format.ago(offer.at)}
            </AppText>
          </View>
          <View>
            <StatusPill tone={TONES[offer.status]} label={t(`blood_offer_${offer.status}`)} />
          </View>
        </View>
      ))}
      {offers.length === 0 && status === "open" && (
        <AppText variant="secondary" tone="muted">
          {t("blood_no_offers")}
        </AppText>
      )}
    </GroupedCard>
  )
}

export default DonorsCard
