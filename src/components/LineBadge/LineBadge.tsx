import type { Line } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { View } from "react-native"

export type LineLook = Pick<Line, "name" | "colour" | "textColour">

const SIZES = {
  small: { box: "min-w-9 rounded-bar px-1.5 py-[3px]", text: "caption" },
  regular: { box: "min-w-11 rounded-bar px-2 py-1.5", text: "row" },
  large: { box: "min-w-[52px] rounded-box px-2.5 py-2", text: "tab" },
} as const

type Props = { line: LineLook; size?: keyof typeof SIZES }

/** A line's name in its own colours, as on the front of the bus. */
const LineBadge = ({ line, size = "regular" }: Props): ReactElement => (
  <View
    // The border keeps a white line's badge visible.
    className={clsx("max-w-28 items-center border border-ink/10", SIZES[size].box)}
    style={{ backgroundColor: line.colour }}
  >
    <AppText
      variant={SIZES[size].text}
      weight={700}
      numberOfLines={1}
      style={{ color: line.textColour }}
    >
      {line.name}
    </AppText>
  </View>
)

export default LineBadge
