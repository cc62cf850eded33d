import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors, type Tone } from "theme"
import type { Icon } from "types/icon"

type Props = { icon: Icon; text: string; tone?: Tone }

/** A small icon and a few words: a distance, a date, opening hours. */
const Fact = ({ icon: Glyph, text, tone = "muted" }: Props): ReactElement => (
  <View className="max-w-full flex-row gap-1.5">
    <View className="pt-[3px]">
      <Glyph size={14} color={colors[tone]} />
    </View>
    <AppText variant="secondary" tone={tone} className="shrink">
      {text}
    </AppText>
  </View>
)

export default Fact
