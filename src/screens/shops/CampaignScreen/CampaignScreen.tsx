import Button from "components/Button/Button"
import QueryScreen from "components/QueryScreen/QueryScreen"
import { useUser } from "hooks/useUser"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import CampaignPage from "screens/shops/components/CampaignPage"
import { useMeQuery } from "services/api/account"
import { useCampaignOfferQuery, useWalletInfiniteQuery } from "services/api/shops"
import Purchase from "./components/Purchase"

const CampaignScreen = ({ navigation, route }: ScreenProps<"Campaign">): ReactElement => {
  const { t } = useTranslation()
  const user = useUser()
  const query = useCampaignOfferQuery(route.params.id, { refetchOnMountOrArgChange: true })
  useMeQuery(undefined, { skip: !user, refetchOnMountOrArgChange: true })
  // A voucher bought here must be on the phone at once, in case the shop has no signal.
  useWalletInfiniteQuery(undefined, { skip: !user })

  return (
    <QueryScreen title={t("shops_campaign")} query={query}>
      {(offer) => (
        <CampaignPage
          campaign={offer}
          updatedAt={query.fulfilledTimeStamp}
          footer={
            user || offer.state !== "running" ? (
              <Purchase key={offer.id} offer={offer} balance={user?.points ?? 0} />
            ) : (
              <Button
                large
                label={t("shops_sign_in")}
                onPress={() => navigation.navigate("SignIn")}
              />
            )
          }
        />
      )}
    </QueryScreen>
  )
}

export default CampaignScreen
