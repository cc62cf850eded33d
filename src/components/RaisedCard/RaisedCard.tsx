import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { Children, type ReactElement, type ReactNode } from "react"
import { View } from "react-native"
import { shadows } from "theme"

type Props = {
  title: string
  /** A `Picture`, shown as an 85 square. */
  picture?: ReactNode
  /** Takes the picture's place, at its own size. */
  leading?: ReactNode
  /** Small facts under the title. They must hold no control. */
  children?: ReactNode
  /** One or two keyed buttons, shown side by side along the bottom. */
  actions?: ReactNode[]
  onPress?: () => void
}

const RaisedCard = ({
  title,
  picture,
  leading,
  children,
  actions,
  onPress,
}: Props): ReactElement => {
  const summary = (
    <View className="flex-row flex-wrap gap-3.5">
      {picture ? (
        <View className="h-[85px] w-[85px] overflow-hidden rounded-box">{picture}</View>
      ) : null}
      {leading}
      <View className="min-w-[8rem] flex-1 items-start justify-center gap-1">
        <AppText variant="row">{title}</AppText>
        {children}
      </View>
    </View>
  )
  return (
    <View
      style={shadows.card}
      className="gap-3.5 rounded-raised border border-hairline bg-surface p-[15px]"
    >
      {onPress ? <Tap onPress={() => onPress()}>{summary}</Tap> : summary}
      {actions && (
        <View className="flex-row flex-wrap gap-2.5">
          {Children.map(
            actions,
            (action) => action && <View className="min-w-[45%] max-w-full grow">{action}</View>,
          )}
        </View>
      )}
    </View>
  )
}

export default RaisedCard
