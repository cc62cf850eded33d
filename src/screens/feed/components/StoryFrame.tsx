import type { StoryContent } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import { useFormat } from "hooks/useFormat"
import { useTown } from "hooks/useTown"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StatusBar, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

type Props = {
  story: StoryContent & { publishedAt?: string }
  backdrop?: ReactNode
  bars?: ReactNode
  /** Shown beside the close button. */
  control?: ReactNode
  onClose: () => void
  /** The picture, and whatever lies over it. */
  children: ReactNode
}

/** A story on the whole screen, in the viewer and in the editor's preview. */
const StoryFrame = ({ story, backdrop, bars, control, onClose, children }: Props): ReactElement => {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  const town = useTown()
  const format = useFormat()

  return (
    <View
      className="flex-1 overflow-hidden bg-ink"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <StatusBar barStyle="light-content" />
      <View aria-hidden className="absolute -inset-16 opacity-40">
        {backdrop}
      </View>
      {bars}
      <View className="flex-row items-center py-1.5 pl-4 pr-1.5">
        <View className="flex-1">
          <AppText role="heading" variant="row" tone="surface">
            {town.name}
          </AppText>
          <AppText variant="caption" tone="surface">
            {story.publishedAt ? format.ago(story.publishedAt) : t("preview")}
          </AppText>
        </View>
        {control}
        <IconButton icon={X} tone="surface" label={t("close")} onPress={onClose} />
      </View>
      <View className="flex-1">{children}</View>
      <ScrollView
        tabIndex={0}
        className="max-h-[40%] min-h-32 grow-0"
        contentContainerClassName="px-6 pb-8 pt-4"
      >
        <AppText aria-live="polite" variant="tab" tone="surface" className="text-center">
          {format.content(story.caption, story.captionEn)}
        </AppText>
      </ScrollView>
    </View>
  )
}

export default StoryFrame
