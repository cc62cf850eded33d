import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { colors } from "theme"

export type SkeletonShape = "rows" | "cards" | "detail"

const Lines = (): ReactElement => (
  <View className="grow gap-2.5">
    <View className="h-4 w-3/5 rounded-bar bg-bone" />
    <View className="h-3 w-11/12 rounded-bar bg-bone" />
    <View className="h-3 w-2/5 rounded-bar bg-bone" />
  </View>
)

const ITEMS: Record<SkeletonShape, ReactElement> = {
  rows: (
    <View className="border-b border-hairline pb-4">
      <Lines />
    </View>
  ),
  cards: (
    <View className="flex-row items-center gap-3.5 rounded-raised border border-hairline p-3.5">
      <View className="h-[85px] w-[85px] rounded-box bg-bone" />
      <Lines />
    </View>
  ),
  detail: (
    <View className="pb-4">
      <Lines />
    </View>
  ),
}

const FADING = [1, 0.75, 0.5, 0.25]

/** The shape of what is loading, under a spinner. */
const Skeleton = ({ shape = "rows" }: { shape?: SkeletonShape }): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className="gap-4 overflow-hidden p-4">
      <ActivityIndicator aria-label={t("loading")} color={colors.accent} />
      {FADING.map((opacity) => (
        <View key={opacity} aria-hidden style={{ opacity }}>
          {ITEMS[shape]}
        </View>
      ))}
    </View>
  )
}

export default Skeleton
