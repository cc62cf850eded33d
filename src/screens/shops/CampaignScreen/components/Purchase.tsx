import { type CampaignOffer, describeError, purchaseObstacle } from "@meydan/contracts"
import Button from "components/Button/Button"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import Notice from "components/Notice/Notice"
import { useLanguage } from "hooks/useLanguage"
import { useOpenLink } from "hooks/useOpenLink"
import Coins from "lucide-react-native/icons/coins"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import uuid from "react-native-uuid"
import PurchaseDialog from "./PurchaseDialog"

type Props = { offer: CampaignOffer; balance: number }

/** The button that buys a voucher, or the reason why there is none to buy. */
const Purchase = ({ offer, balance }: Props): ReactElement => {
  const { t } = useTranslation()
  const language = useLanguage()
  const openLink = useOpenLink()
  const [dialog, setDialog] = useState<"purchase" | "shortfall" | null>(null)
  // The key lasts until a voucher is seen, so trying again after a lost reply never pays twice.
  const [purchaseKey, setPurchaseKey] = useState(() => uuid.v4())

  const close = (): void => setDialog(null)
  const obstacle = purchaseObstacle(offer, balance)
  const short = obstacle === "insufficient_points"
  const reason =
    obstacle && describeError(obstacle, language, { missing: offer.pointsCost - balance })
  const toWallet = { label: t("shops_wallet"), onPress: () => openLink("wallet") }

  return (
    <>
      {reason && !short ? (
        <Notice text={reason} action={offer.held > 0 ? toWallet : undefined} />
      ) : (
        <Button
          large
          writes
          label={t("shops_redeem")}
          onPress={() => setDialog(short ? "shortfall" : "purchase")}
        />
      )}
      <ConfirmDialog
        open={dialog === "shortfall" && short}
        onClose={close}
        icon={Coins}
        title={t("shops_short_title")}
        text={reason}
        confirmLabel={t("shops_earn")}
        onConfirm={() => {
          close()
          openLink("rewards")
        }}
      />
      {dialog === "purchase" && (
        <PurchaseDialog
          offer={offer}
          purchaseKey={purchaseKey}
          onBought={() => setPurchaseKey(uuid.v4())}
          onClose={close}
        />
      )}
    </>
  )
}

export default Purchase
