import { SECOND } from "@meydan/contracts"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useNow } from "hooks/useNow"
import { usePolling } from "hooks/usePolling"
import Ticket from "lucide-react-native/icons/ticket"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useWalletInfiniteQuery } from "services/api/shops"
import VoucherCard from "./components/VoucherCard"

/** Often enough for a voucher to turn "used" while its holder is still at the counter. */
const RENEW_EVERY = 5 * SECOND

const WalletScreen = ({ navigation }: ScreenProps<"Wallet">): ReactElement => {
  const { t } = useTranslation()
  const query = useWalletInfiniteQuery(undefined, usePolling(RENEW_EVERY))
  const now = useNow(RENEW_EVERY)

  return (
    <Screen layout="fixed" title={t("shops_wallet")} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        cards
        query={query}
        renderItem={(voucher) => <VoucherCard voucher={voucher} now={now} />}
        empty={
          <EmptyState
            icon={Ticket}
            title={t("shops_wallet_empty")}
            text={t("shops_wallet_empty_hint")}
          >
            <Button label={t("shops_browse")} onPress={() => navigation.navigate("Campaigns")} />
          </EmptyState>
        }
      />
    </Screen>
  )
}

export default WalletScreen
