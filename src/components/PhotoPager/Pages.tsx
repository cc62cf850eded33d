import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import ServerImage from "components/Picture/ServerImage"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { colors } from "theme"

type Props = { mediaIds: readonly string[]; first: number; guarded: boolean; onClose: () => void }

const Pages = ({ mediaIds, first, guarded, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const { width } = useWindowDimensions()
  const { top, bottom } = useSafeAreaInsets()
  const scroller = useRef<ScrollView>(null)
  const [index, setIndex] = useState(first)
  const turnTo = (page: number, animated = true): void =>
    scroller.current?.scrollTo({ x: page * width, animated })

  return (
    <View className="flex-1 bg-ink" style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className="items-end p-1.5">
        <IconButton icon={X} tone="surface" label={t("close")} onPress={onClose} />
      </View>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() => turnTo(index, false)}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {mediaIds.map((id) => (
          <View key={id} style={{ width }} className="h-full justify-center">
            <ServerImage
              id={id}
              size="full"
              fit="contain"
              guarded={guarded}
              loading={<ActivityIndicator aria-label={t("loading")} color={colors.surface} />}
              failed={
                <AppText tone="surface" className="px-8 text-center">
                  {t("media_load_failed")}
                </AppText>
              }
            />
          </View>
        ))}
      </ScrollView>
      <View className="min-h-14 flex-row items-center justify-center gap-4">
        {mediaIds.length > 1 && (
          <>
            <IconButton
              icon={ChevronLeft}
              tone="surface"
              label={t("media_previous")}
              disabled={index <= 0}
              onPress={() => turnTo(index - 1)}
            />
            <AppText aria-live="polite" tone="surface" weight={600}>
              {`${index + 1} / ${mediaIds.length}`}
            </AppText>
            <IconButton
              icon={ChevronRight}
              tone="surface"
              label={t("media_next")}
              disabled={index >= mediaIds.length - 1}
              onPress={() => turnTo(index + 1)}
            />
          </>
        )}
      </View>
    </View>
  )
}

export default Pages
