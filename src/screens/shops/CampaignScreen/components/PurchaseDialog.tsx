import { type CampaignOffer, VOUCHER_HOURS } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import Dialog from "components/Dialog/Dialog"
import Fact from "components/Fact/Fact"
import FailureNotice from "components/FailureNotice/FailureNotice"
import ShownCode from "components/ShownCode/ShownCode"
import { useFormat } from "hooks/useFormat"
import Coins from "lucide-react-native/icons/coins"
import Hourglass from "lucide-react-native/icons/hourglass"
import Ticket from "lucide-react-native/icons/ticket"
import TicketCheck from "lucide-react-native/icons/ticket-check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useBuyVoucherMutation } from "services/api/shops"
import { failureOf } from "services/failure"

type Props = {
  offer: CampaignOffer
  purchaseKey: string
  onBought: () => void
  onClose: () => void
}

/** Asks, and then shows the voucher. It is one dialog, since iOS cannot open one as another closes. */
const PurchaseDialog = ({ offer, purchaseKey, onBought, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const [buyVoucher, { data: voucher, error, isLoading }] = useBuyVoucherMutation()
  // The price changes under the user's thumb only together with the refusal that says so.
  const [pointsCost, setPointsCost] = useState(offer.pointsCost)
  const points = format.number(pointsCost)

  const buy = async (): Promise<void> => {
    const result = await buyVoucher({ campaignId: offer.id, pointsCost, key: purchaseKey })
    if (result.data) return onBought()
    const { code, details } = failureOf(result.error)
    if (code === "campaign_price_changed") setPointsCost(Number(details?.pointsCost))
  }

  const openWallet = (): void => {
    onClose()
    navigation.navigate("Wallet")
  }

  if (voucher) {
    const text = t("shops_bought_hint", { when: format.moment(voucher.expiresAt) })
    return (
      <Dialog open onClose={onClose} icon={TicketCheck} title={t("shops_bought")} text={text}>
        <ShownCode label={t("shops_code")} code={voucher.code} />
        <Button label={t("shops_open_wallet")} onPress={openWallet} />
        <Button kind="link" label={t("close")} onPress={onClose} className="-my-2" />
      </Dialog>
    )
  }

  return (
    <Dialog open onClose={onClose} icon={Ticket} title={format.content(offer.title, offer.titleEn)}>
      <View className="gap-2">
        <Fact icon={Coins} tone="ink" text={t("shops_confirm_cost", { points })} />
        <Fact icon={Hourglass} tone="ink" text={t("shops_terms_hours", { hours: VOUCHER_HOURS })} />
        <Fact icon={TriangleAlert} tone="ink" text={t("shops_confirm_lost")} />
      </View>
      <FailureNotice error={error} />
      <Button
        writes
        label={t("shops_confirm", { points })}
        busy={isLoading}
        onPress={() => void buy()}
      />
      <Button
        kind="link"
        label={t("cancel")}
        disabled={isLoading}
        onPress={onClose}
        className="-my-2"
      />
    </Dialog>
  )
}

export default PurchaseDialog
