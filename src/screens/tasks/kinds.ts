import type { TaskKind } from "@meydan/contracts"
import QuizDrawing from "assets/images/quiz.svg"
import TrailDrawing from "assets/images/place-historic.svg"
import RequestDrawing from "assets/images/request.svg"
import Footprints from "lucide-react-native/icons/footprints"
import Lightbulb from "lucide-react-native/icons/lightbulb"
import Megaphone from "lucide-react-native/icons/megaphone"
import type { FC } from "react"
import type { SvgProps } from "react-native-svg"
import type { Icon } from "types/icon"

export const TASK_KIND_ASSETS: Record<TaskKind, { icon: Icon; drawing: FC<SvgProps> }> = {
  checkin: { icon: Footprints, drawing: TrailDrawing },
  request: { icon: Megaphone, drawing: RequestDrawing },
  quiz: { icon: Lightbulb, drawing: QuizDrawing },
}
