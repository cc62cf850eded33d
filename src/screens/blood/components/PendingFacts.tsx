import type { QueuedBloodRequest } from "@meydan/contracts"
import Fact from "components/Fact/Fact"
import { useFormat } from "hooks/useFormat"
import BellRing from "lucide-react-native/icons/bell-ring"
import Copy from "lucide-react-native/icons/copy"
import Hourglass from "lucide-react-native/icons/hourglass"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useWait } from "../useWait"

/** What staff weigh before they verify. */
const PendingFacts = ({ request }: { request: QueuedBloodRequest }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const wait = useWait(request)
  const count = request.donorsToTell

  return (
    <View className="max-w-full gap-1">
      <Fact icon={Hourglass} tone={wait.long ? "accent" : "muted"} text={wait.text} />
      <Fact icon={BellRing} text={t("blood_will_tell", { count, donors: format.number(count) })} />
      {request.duplicates.map(({ id, same, status }) => (
        <Fact
          key={id}
          icon={Copy}
          tone="warning"
          text={t(`blood_duplicate_${same}_${status === "open" ? "open" : "pending"}`)}
        />
      ))}
    </View>
  )
}

export default PendingFacts
