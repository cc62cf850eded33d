import EmptyState from "components/EmptyState/EmptyState"
import FilterChips from "components/FilterChips/FilterChips"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useFormat } from "hooks/useFormat"
import { usePosition } from "hooks/usePosition"
import { useUser } from "hooks/useUser"
import Coins from "lucide-react-native/icons/coins"
import Store from "lucide-react-native/icons/store"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import CampaignCard from "screens/shops/components/CampaignCard"
import { useCampaignsInfiniteQuery } from "services/api/shops"

const CampaignsScreen = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const user = useUser()
  const { point } = usePosition()
  const [affordable, setAffordable] = useState(false)
  const query = useCampaignsInfiniteQuery({ maxCost: affordable ? user?.points : undefined })

  return (
    <Screen
      layout="fixed"
      title={t("shops_campaigns")}
      subtitle={user ? t("shops_you_have", { points: format.number(user.points) }) : undefined}
      updatedAt={query.fulfilledTimeStamp}
    >
      {user && (
        <FilterChips
          label={t("shops_campaigns")}
          options={[
            { value: false, label: t("all") },
            { value: true, label: t("shops_affordable") },
          ]}
          value={affordable}
          onChange={setAffordable}
        />
      )}
      <PagedList
        cards
        query={query}
        renderItem={(campaign) => <CampaignCard campaign={campaign} from={point} />}
        empty={
          affordable ? (
            <EmptyState icon={Coins} title={t("shops_none_affordable")} text={t("rewards_how")} />
          ) : (
            <EmptyState icon={Store} title={t("shops_none")} text={t("shops_none_hint")} />
          )
        }
      />
    </Screen>
  )
}

export default CampaignsScreen
