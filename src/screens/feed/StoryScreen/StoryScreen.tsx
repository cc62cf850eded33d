import { useIsFocused } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import { Image } from "expo-image"
import { useDevice } from "hooks/useServices"
import { useAppDispatch, useAppSelector } from "hooks/useStore"
import Pause from "lucide-react-native/icons/pause"
import Play from "lucide-react-native/icons/play"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import StoryFrame from "screens/feed/components/StoryFrame"
import { useLiveStories } from "screens/feed/useLiveStories"
import { storySeen } from "store/stories/slice"
import { mediaUrl } from "utils/mediaUrl"
import StoryBars from "./components/StoryBars"
import TapZones from "./components/TapZones"

const StoryScreen = ({ route, navigation }: ScreenProps<"Story">): ReactElement | null => {
  const { t } = useTranslation()
  const { apiUrl } = useDevice()
  const dispatch = useAppDispatch()
  const inFront = useAppSelector((state) => state.api.config.focused)
  const watched = useIsFocused() && inFront
  // The run stays as it was opened, whatever is published or expires meanwhile.
  const [stories] = useState(useLiveStories().stories)
  const [index, setIndex] = useState(stories.findIndex(({ id }) => id === route.params.id))
  const [loadedId, setLoadedId] = useState<string>()
  const [paused, setPaused] = useState(false)
  const [held, setHeld] = useState(false)
  const story = stories[index]

  useEffect(() => {
    if (story) dispatch(storySeen(story.id))
    else navigation.goBack()
  }, [story, dispatch, navigation])
  if (!story) return null

  const close = (): void => navigation.goBack()
  const next = (): void => (index + 1 < stories.length ? setIndex(index + 1) : close())
  const thumbnail = mediaUrl(apiUrl, story.imageId, "thumbnail")
  const picture = { accessibilityLabel: "", style: StyleSheet.absoluteFill }

  return (
    <StoryFrame
      story={story}
      onClose={close}
      backdrop={<Image {...picture} source={thumbnail} blurRadius={30} />}
      bars={
        <StoryBars
          count={stories.length}
          index={index}
          running={watched && loadedId === story.id && !paused && !held}
          onFull={next}
        />
      }
      control={
        <IconButton
          filled
          icon={paused ? Play : Pause}
          tone="surface"
          label={t(paused ? "story_play" : "story_pause")}
          onPress={() => setPaused(!paused)}
        />
      }
    >
      <Image {...picture} source={thumbnail} contentFit="contain" />
      <Image
        key={story.id}
        {...picture}
        source={mediaUrl(apiUrl, story.imageId, "full")}
        contentFit="contain"
        onLoadEnd={() => setLoadedId(story.id)}
      />
      <TapZones
        onPrevious={() => setIndex(Math.max(0, index - 1))}
        onNext={next}
        onHold={setHeld}
      />
    </StoryFrame>
  )
}

export default StoryScreen
