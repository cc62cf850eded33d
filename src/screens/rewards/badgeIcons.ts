import type { Badge } from "@meydan/contracts"
import Compass from "lucide-react-native/icons/compass"
import Flame from "lucide-react-native/icons/flame"
import Footprints from "lucide-react-native/icons/footprints"
import Handshake from "lucide-react-native/icons/handshake"
import ListChecks from "lucide-react-native/icons/list-checks"
import Puzzle from "lucide-react-native/icons/puzzle"
import Store from "lucide-react-native/icons/store"
import UsersRound from "lucide-react-native/icons/users-round"
import type { Icon } from "types/icon"

export const BADGE_ICONS: Record<Badge["name"], Icon> = {
  firstStep: Footprints,
  explorer: Compass,
  host: Handshake,
  connector: UsersRound,
  player: Puzzle,
  doer: ListChecks,
  regular: Flame,
  patron: Store,
}
