import type { PlaceCategory } from "@meydan/contracts"
import clsx from "clsx"
import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { View } from "react-native"
import { PLACE_LOOKS } from "screens/guide/categories"
import { colors } from "theme"

type Props = { category: PlaceCategory; visited: boolean; selected: boolean }

/** A place on the map: its category's icon, or a tick once it is visited. */
const PlaceMark = ({ category, visited, selected }: Props): ReactElement => {
  const Glyph = visited ? Check : PLACE_LOOKS[category].icon
  const resting = visited ? "bg-success" : "bg-accent"
  return (
    <View className="h-11 w-11 items-center justify-center">
      <View
        className={clsx(
          "items-center justify-center rounded-full border-2 border-surface",
          selected ? "h-11 w-11 bg-ink" : ["h-8 w-8", resting],
        )}
      >
        <Glyph size={selected ? 22 : 16} color={colors.surface} />
      </View>
    </View>
  )
}

export default PlaceMark
