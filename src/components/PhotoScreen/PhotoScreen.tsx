import { useNavigation } from "@react-navigation/native"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import FooterBar from "components/FooterBar/FooterBar"
import IconButton from "components/IconButton/IconButton"
import OfflineStrip from "components/OfflineStrip/OfflineStrip"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import { type ReactElement, type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

const PHOTO_HEIGHT = 275
const HEADER_HEIGHT = 56

type Props = {
  title: string
  picture: ReactNode
  /** Floating icon buttons at the top right. */
  trailing?: ReactNode
  footer?: ReactNode
  updatedAt?: number
  /** Replaces going back, as in a preview. */
  onLeave?: () => void
  children: ReactNode
}

/** A detail page under a photo. A white header takes over once the photo has scrolled away. */
const PhotoScreen = ({
  title,
  picture,
  trailing,
  footer,
  updatedAt,
  onLeave,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const [pastPhoto, setPastPhoto] = useState(false)

  return (
    <View className="flex-1 bg-surface">
      <View
        style={{ paddingTop: insets.top + 6, pointerEvents: "box-none" }}
        className={clsx(
          "absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-3 pb-1.5",
          pastPhoto && "border-b border-hairline bg-surface",
        )}
      >
        <IconButton
          floating
          icon={ChevronLeft}
          tone="accent"
          label={t("back")}
          onPress={onLeave ?? (() => navigation.goBack())}
        />
        <AppText aria-hidden variant="header" numberOfLines={1} className="flex-1 text-center">
          {pastPhoto ? title : ""}
        </AppText>
        <View className="min-w-11 flex-row gap-2">{trailing}</View>
      </View>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastPhoto(nativeEvent.contentOffset.y > PHOTO_HEIGHT - HEADER_HEIGHT - insets.top)
        }
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View style={{ height: PHOTO_HEIGHT }}>{picture}</View>
        <OfflineStrip updatedAt={updatedAt} />
        <View className="gap-4 p-4 pb-6">
          <AppText role="heading" variant="large">
            {title}
          </AppText>
          {children}
        </View>
      </ScrollView>
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </View>
  )
}

export default PhotoScreen
