import { epochOf, MINUTE, type Post, POST_PATHS } from "@meydan/contracts"
import Button from "components/Button/Button"
import QueryScreen from "components/QueryScreen/QueryScreen"
import { useLanguage } from "hooks/useLanguage"
import { useNow } from "hooks/useNow"
import { useOutside } from "hooks/useOutside"
import { useDevice } from "hooks/useServices"
import CalendarPlus from "lucide-react-native/icons/calendar-plus"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import PostPage from "screens/feed/components/PostPage"
import { usePost } from "./usePost"

const PostScreen = ({ route }: ScreenProps<"NewsItem" | "Event">): ReactElement => {
  const { t } = useTranslation()
  const { apiUrl } = useDevice()
  const language = useLanguage()
  const outside = useOutside()
  const now = useNow(MINUTE)
  const type = route.name === "Event" ? "event" : "news"
  const query = usePost({ type, id: route.params.id })

  const addToCalendar = ({ id }: Post): void =>
    outside.open(`${apiUrl}${POST_PATHS.event}/${id}/calendar.ics?language=${language}`)

  return (
    <QueryScreen title={t(`feed_type_${type}`)} query={query}>
      {(post) => (
        <PostPage
          post={post}
          updatedAt={query.fulfilledTimeStamp}
          footer={
            post.type === "event" &&
            now < epochOf(post.endsAt) && (
              <Button
                large
                writes
                icon={CalendarPlus}
                label={t("feed_add_to_calendar")}
                onPress={() => addToCalendar(post)}
              />
            )
          }
        />
      )}
    </QueryScreen>
  )
}

export default PostScreen
