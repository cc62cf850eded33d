import type { RequestStatus } from "@meydan/contracts"
import type { PillTone } from "components/StatusPill/StatusPill"
import Check from "lucide-react-native/icons/check"
import Eye from "lucide-react-native/icons/eye"
import Send from "lucide-react-native/icons/send"
import Wrench from "lucide-react-native/icons/wrench"
import X from "lucide-react-native/icons/x"
import type { Icon } from "types/icon"

export const STATUS_LOOKS: Record<RequestStatus, { tone: PillTone; icon: Icon }> = {
  submitted: { tone: "muted", icon: Send },
  in_review: { tone: "warning", icon: Eye },
  in_progress: { tone: "warning", icon: Wrench },
  resolved: { tone: "success", icon: Check },
  rejected: { tone: "accent", icon: X },
}
