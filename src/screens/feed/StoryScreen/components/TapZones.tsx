import Tap from "components/Tap/Tap"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const HOLD_AFTER = 250

type Props = { onPrevious: () => void; onNext: () => void; onHold: (held: boolean) => void }

/** Over a story: a tap on the left goes back, a tap on the right goes on, and holding pauses. */
const TapZones = ({ onPrevious, onNext, onHold }: Props): ReactElement => {
  const { t } = useTranslation()
  const holding = {
    delayLongPress: HOLD_AFTER,
    onLongPress: () => onHold(true),
    onPressOut: () => onHold(false),
  }
  return (
    <View className="absolute inset-0 flex-row">
      <Tap {...holding} aria-label={t("story_previous")} onPress={onPrevious} className="w-1/3" />
      <Tap {...holding} aria-label={t("story_next")} onPress={onNext} className="flex-1" />
    </View>
  )
}

export default TapZones
