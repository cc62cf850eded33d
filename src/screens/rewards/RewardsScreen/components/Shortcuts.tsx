import { INVITE_POINTS, MINUTE, voucherStatusAt } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import MenuRow from "components/MenuRow/MenuRow"
import { useNow } from "hooks/useNow"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import Award from "lucide-react-native/icons/award"
import Ticket from "lucide-react-native/icons/ticket"
import UserRoundPlus from "lucide-react-native/icons/user-round-plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useWalletInfiniteQuery } from "services/api/shops"

const Shortcuts = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const now = useNow(MINUTE)
  const wallet = useWalletInfiniteQuery()
  useRefetchOnReturn(wallet)
  const vouchers = wallet.data?.pages.flatMap(({ items }) => items) ?? []
  const ready = vouchers.filter((voucher) => voucherStatusAt(voucher, now) === "issued").length

  return (
    <View className="-mt-2">
      <MenuRow
        icon={Ticket}
        label={t("shops_wallet")}
        value={ready > 0 ? t("rewards_vouchers_ready", { ready }) : undefined}
        onPress={() => navigation.navigate("Wallet")}
      />
      <MenuRow
        icon={UserRoundPlus}
        label={t("rewards_invite")}
        value={t("rewards_earned", { points: INVITE_POINTS })}
        onPress={() => navigation.navigate("Invite")}
      />
      <MenuRow
        icon={Award}
        label={t("rewards_badges_title")}
        onPress={() => navigation.navigate("Badges")}
      />
    </View>
  )
}

export default Shortcuts
