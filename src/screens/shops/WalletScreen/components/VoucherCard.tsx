import {
  epochOf,
  SECOND,
  type Voucher,
  VOUCHER_LAST_CALL,
  type VoucherStatus,
  voucherStatusAt,
} from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import ShopDrawing from "assets/images/shop.svg"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import RowPicture from "components/RowPicture/RowPicture"
import ShownCode from "components/ShownCode/ShownCode"
import StatusPill from "components/StatusPill/StatusPill"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import Check from "lucide-react-native/icons/check"
import Hourglass from "lucide-react-native/icons/hourglass"
import type { ComponentProps, ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { shadows } from "theme"

const VoucherCard = ({ voucher, now }: { voucher: Voucher; now: number }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const { shop, expiresAt, redeemedAt } = voucher
  const status = voucherStatusAt(voucher, now)
  // Uses the server's status, so a wrong device clock cannot hide a valid code while offline.
  const isUsable = voucher.status === "issued"
  const remainingMs = epochOf(expiresAt) - now

  const pills: Record<VoucherStatus, ComponentProps<typeof StatusPill>> = {
    issued: {
      icon: Hourglass,
      tone: remainingMs > VOUCHER_LAST_CALL ? "success" : "warning",
      label: t("shops_time_left", { time: format.duration(remainingMs / SECOND) }),
    },
    redeemed: { icon: Check, tone: "success", label: t("shops_voucher_redeemed") },
    expired: { label: t("shops_voucher_expired") },
    refunded: { label: t("shops_voucher_refunded") },
  }

  return (
    <View
      style={isUsable ? shadows.card : undefined}
      className={clsx(
        "gap-3 rounded-raised border border-hairline p-[15px]",
        isUsable ? "bg-surface" : "bg-canvas",
      )}
    >
      <Tap
        disabled={status === "refunded"}
        onPress={() => navigation.navigate("Shop", { id: shop.id })}
        className="flex-row flex-wrap items-center gap-3.5"
      >
        <RowPicture mediaId={shop.pictureId} fallback={ShopDrawing} />
        <View className="min-w-[7rem] flex-1 gap-1">
          <AppText variant="row">{format.content(voucher.title, voucher.titleEn)}</AppText>
          <AppText variant="caption" tone="muted">
            {[shop.name ?? t("shops_unnamed"), isUsable && shop.address].filter(Boolean).join("\n")}
          </AppText>
        </View>
      </Tap>
      {isUsable && (
        <>
          <ShownCode label={t("shops_code")} code={voucher.code} />
          <AppText variant="secondary">
            {format.content(voucher.description, voucher.descriptionEn)}
          </AppText>
        </>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusPill {...pills[status]} />
        {status !== "refunded" && (
          <AppText variant="caption" tone="muted">
            {format.moment(redeemedAt ?? expiresAt)}
          </AppText>
        )}
      </View>
    </View>
  )
}

export default VoucherCard
