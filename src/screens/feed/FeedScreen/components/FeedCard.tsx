import type { FeedItem } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Fact from "components/Fact/Fact"
import Picture from "components/Picture/Picture"
import RaisedCard from "components/RaisedCard/RaisedCard"
import { useFormat } from "hooks/useFormat"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import Coins from "lucide-react-native/icons/coins"
import MapPin from "lucide-react-native/icons/map-pin"
import Store from "lucide-react-native/icons/store"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import Byline from "screens/feed/components/Byline"
import { FEED_DRAWINGS } from "screens/feed/drawings"

const DETAILS = { news: "NewsItem", event: "Event", campaign: "Campaign" } as const

type Props = { item: FeedItem }

const Gist = ({ item }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  switch (item.type) {
    case "news":
      return (
        <AppText variant="secondary" tone="muted" numberOfLines={2}>
          {format.content(item.body, item.bodyEn)}
        </AppText>
      )
    case "event":
      return (
        <>
          <Fact icon={CalendarDays} tone="ink" text={format.moment(item.startsAt)} />
          <Fact icon={MapPin} text={item.venue} />
        </>
      )
    case "campaign":
      return (
        <>
          <Fact
            icon={Coins}
            tone="ink"
            text={t("feed_cost", {
              count: item.pointsCost,
              points: format.number(item.pointsCost),
            })}
          />
          {item.shopName ? <Fact icon={Store} text={item.shopName} /> : null}
        </>
      )
  }
}

const FeedCard = ({ item }: Props): ReactElement => {
  const navigation = useNavigation()
  const format = useFormat()
  return (
    <RaisedCard
      title={format.content(item.title, item.titleEn)}
      picture={<Picture mediaId={item.imageId} fallback={FEED_DRAWINGS[item.type]} />}
      onPress={() => navigation.navigate(DETAILS[item.type], { id: item.id })}
    >
      <Gist item={item} />
      <Byline type={item.type} publishedAt={item.publishedAt} />
    </RaisedCard>
  )
}

export default memo(FeedCard)
