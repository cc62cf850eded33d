import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import RecordRow from "components/RecordRow/RecordRow"
import RowPicture from "components/RowPicture/RowPicture"
import Screen from "components/Screen/Screen"
import { useFormat } from "hooks/useFormat"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import Newspaper from "lucide-react-native/icons/newspaper"
import Plus from "lucide-react-native/icons/plus"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FEED_DRAWINGS } from "screens/feed/drawings"
import { useFeedInfiniteQuery } from "services/api/feed"

const LISTS = {
  StaffNews: { type: "news", icon: Newspaper },
  StaffEvents: { type: "event", icon: CalendarDays },
} as const

const StaffPostsScreen = ({ route, navigation }: ScreenProps<keyof typeof LISTS>): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { type, icon } = LISTS[route.name]
  const query = useFeedInfiniteQuery(type)
  const edit = (id?: string): void => navigation.navigate("PostEditor", { type, id })

  return (
    <Screen
      layout="fixed"
      title={t(`feed_filter_${type}`)}
      updatedAt={query.fulfilledTimeStamp}
      footer={
        <Button large writes icon={Plus} label={t(`feed_new_${type}`)} onPress={() => edit()} />
      }
    >
      <PagedList
        query={query}
        renderItem={(post) => (
          <RecordRow
            title={format.content(post.title, post.titleEn)}
            lines={[
              post.type === "event"
                ? `${format.moment(post.startsAt)} · ${post.venue}`
                : t("feed_published", { when: format.moment(post.publishedAt) }),
              !post.titleEn && t("editor_no_english"),
            ]}
            leading={<RowPicture mediaId={post.imageId} fallback={FEED_DRAWINGS[type]} />}
            onPress={() => edit(post.id)}
          />
        )}
        empty={
          <EmptyState
            icon={icon}
            title={t(`feed_empty_${type}`)}
            text={t("feed_staff_empty_hint")}
          />
        }
      />
    </Screen>
  )
}

export default StaffPostsScreen
