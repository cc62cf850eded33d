import type { PlaceContent } from "@meydan/contracts"
import clsx from "clsx"
import LargePicture from "components/LargePicture/LargePicture"
import { type ReactElement, useState } from "react"
import { ScrollView, View } from "react-native"
import { PLACE_LOOKS } from "screens/guide/categories"

type Props = { place: PlaceContent; guarded: boolean }

/** A place's photos, swiped through at the top of its page. */
const PlaceGallery = ({ place: { photoIds, category }, guarded }: Props): ReactElement => {
  const [width, setWidth] = useState(0)
  const [current, setCurrent] = useState(0)
  const picture = { guarded, fallback: PLACE_LOOKS[category].drawing }
  if (photoIds.length <= 1) return <LargePicture mediaId={photoIds[0]} {...picture} />

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photoIds.map((id) => (
          <View key={id} style={{ width }} className="h-full">
            <LargePicture mediaId={id} {...picture} />
          </View>
        ))}
      </ScrollView>
      <View className="absolute bottom-3 flex-row gap-1.5 self-center rounded-full bg-ink/50 p-1.5">
        {photoIds.map((id, index) => (
          <View
            key={id}
            className={clsx(
              "h-1.5 rounded-full",
              index === current ? "w-4 bg-surface" : "w-1.5 bg-surface/60",
            )}
          />
        ))}
      </View>
    </View>
  )
}

export default PlaceGallery
