import { type Campaign, type CampaignDraft, VOUCHER_HOURS } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import DetailSection from "components/DetailSection/DetailSection"
import Fact from "components/Fact/Fact"
import LargePicture from "components/LargePicture/LargePicture"
import PhotoScreen from "components/PhotoScreen/PhotoScreen"
import { useFormat } from "hooks/useFormat"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import Hourglass from "lucide-react-native/icons/hourglass"
import UserRound from "lucide-react-native/icons/user-round"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { pictureOf } from "screens/shops/looks"
import PricePill from "./PricePill"
import ShopFacts from "./ShopFacts"
import StockPill from "./StockPill"

type Props = {
  campaign: CampaignDraft & Pick<Campaign, "shop" | "remaining">
  footer?: ReactNode
  updatedAt?: number
  /** Given when a merchant previews unsaved work. */
  onClosePreview?: () => void
}

const CampaignPage = ({ campaign, footer, updatedAt, onClosePreview }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const { shop, remaining } = campaign

  return (
    <PhotoScreen
      title={format.content(campaign.title, campaign.titleEn)}
      picture={<LargePicture {...pictureOf(campaign)} guarded={Boolean(onClosePreview)} />}
      footer={footer}
      updatedAt={updatedAt}
      onLeave={onClosePreview}
    >
      <View className="-mt-1 flex-row flex-wrap gap-2">
        <PricePill points={campaign.pointsCost} />
        <StockPill remaining={remaining} />
      </View>
      <AppText>{format.content(campaign.description, campaign.descriptionEn)}</AppText>
      <DetailSection title={t("shops_terms")}>
        <Fact icon={Hourglass} text={t("shops_terms_hours", { hours: VOUCHER_HOURS })} />
        <Fact icon={UserRound} text={t("shops_terms_limit", { count: campaign.limitPerPerson })} />
        <Fact
          icon={CalendarClock}
          text={t("shops_until", { when: format.moment(campaign.validUntil) })}
        />
      </DetailSection>
      <DetailSection title={shop.name ?? t("shops_unnamed")}>
        <ShopFacts shop={shop} />
        {!onClosePreview && (
          <Button
            kind="secondary"
            label={t("shops_open_page")}
            onPress={() => navigation.navigate("Shop", { id: shop.id })}
          />
        )}
      </DetailSection>
    </PhotoScreen>
  )
}

export default CampaignPage
