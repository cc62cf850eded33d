import clsx from "clsx"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors } from "theme"
import type { Icon } from "types/icon"

type Props = { icon: Icon; small?: boolean }

const IconTile = ({ icon: Glyph, small = false }: Props): ReactElement => (
  <View
    className={clsx(
      "items-center justify-center rounded-card bg-accentWash",
      small ? "h-10 w-10" : "h-14 w-14",
    )}
  >
    <Glyph size={small ? 20 : 26} color={colors.accent} strokeWidth={1.8} />
  </View>
)

export default IconTile
