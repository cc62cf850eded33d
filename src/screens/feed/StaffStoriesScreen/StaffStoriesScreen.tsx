import { STORY_HOURS } from "@meydan/contracts"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import QueryView from "components/QueryView/QueryView"
import RecordRow from "components/RecordRow/RecordRow"
import RowPicture from "components/RowPicture/RowPicture"
import Screen from "components/Screen/Screen"
import { useFormat } from "hooks/useFormat"
import Images from "lucide-react-native/icons/images"
import Plus from "lucide-react-native/icons/plus"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FEED_DRAWINGS } from "screens/feed/drawings"
import { useLiveStories } from "screens/feed/useLiveStories"

const StaffStoriesScreen = ({ navigation }: ScreenProps<"StaffStories">): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { query, stories } = useLiveStories()

  return (
    <Screen
      layout="fixed"
      title={t("story_list")}
      updatedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          large
          writes
          icon={Plus}
          label={t("story_new")}
          onPress={() => navigation.navigate("StoryEditor")}
        />
      }
    >
      <QueryView query={query}>
        {() => (
          <ItemList
            items={stories}
            renderItem={({ id, imageId, caption, captionEn, expiresAt }) => (
              <RecordRow
                title={format.content(caption, captionEn)}
                lines={[
                  t("story_expires", { when: format.moment(expiresAt) }),
                  !captionEn && t("editor_no_english"),
                ]}
                leading={<RowPicture mediaId={imageId} fallback={FEED_DRAWINGS.story} />}
                onPress={() => navigation.navigate("StoryEditor", { id })}
              />
            )}
            empty={
              <EmptyState
                icon={Images}
                title={t("story_empty")}
                text={t("story_life", { hours: STORY_HOURS })}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  )
}

export default StaffStoriesScreen
