import type { RouteStep, Turn } from "@meydan/contracts"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left"
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"
import BusFront from "lucide-react-native/icons/bus-front"
import CornerUpLeft from "lucide-react-native/icons/corner-up-left"
import CornerUpRight from "lucide-react-native/icons/corner-up-right"
import Footprints from "lucide-react-native/icons/footprints"
import MapPin from "lucide-react-native/icons/map-pin"
import Ship from "lucide-react-native/icons/ship"
import Signpost from "lucide-react-native/icons/signpost"
import Undo2 from "lucide-react-native/icons/undo-2"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors } from "theme"
import type { Icon } from "types/icon"

const ICONS: Record<RouteStep["kind"] | Turn, Icon> = {
  walk: Footprints,
  ferry: Ship,
  board: BusFront,
  alight: Signpost,
  arrive: MapPin,
  straight: ArrowUp,
  slight_left: ArrowUpLeft,
  left: CornerUpLeft,
  slight_right: ArrowUpRight,
  right: CornerUpRight,
  u_turn: Undo2,
}

type Props = { step: RouteStep; selected: boolean }

const getColours = ({ step, selected }: Props): { background: string; foreground: string } => {
  if ("line" in step) return { background: step.line.colour, foreground: step.line.textColour }
  return selected
    ? { background: colors.accent, foreground: colors.surface }
    : { background: colors.fill, foreground: colors.ink }
}

const StepIcon = ({ step, selected }: Props): ReactElement => {
  const Glyph = ICONS[step.kind === "walk" ? (step.turn ?? "walk") : step.kind]
  const { background, foreground } = getColours({ step, selected })
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full border border-ink/10"
      style={{ backgroundColor: background }}
    >
      <Glyph size={18} color={foreground} />
    </View>
  )
}

export default StepIcon
