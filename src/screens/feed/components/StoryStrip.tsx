import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Picture from "components/Picture/Picture"
import Rail from "components/Rail/Rail"
import RailCard from "components/RailCard/RailCard"
import { useFormat } from "hooks/useFormat"
import { useAppSelector } from "hooks/useStore"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { FEED_DRAWINGS } from "screens/feed/drawings"
import { useLiveStories } from "screens/feed/useLiveStories"

const StoryStrip = (): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const { stories } = useLiveStories()
  const seen = useAppSelector((state) => state.stories.seen)
  if (stories.length === 0) return null

  const unseenMark = (
    <View className="rounded-full bg-accent px-2 py-0.5">
      <AppText variant="caption" weight={700} tone="surface">
        {t("story_unseen")}
      </AppText>
    </View>
  )
  return (
    <Rail>
      {stories.map(({ id, imageId, caption, captionEn }) => (
        <RailCard
          key={id}
          shape="story"
          title={format.content(caption, captionEn)}
          picture={<Picture mediaId={imageId} fallback={FEED_DRAWINGS.story} />}
          badge={!seen.includes(id) && unseenMark}
          onPress={() => navigation.navigate("Story", { id })}
        />
      ))}
    </Rail>
  )
}

export default StoryStrip
