import {
  type BloodRequestDetail,
  isManaged,
  type ManagedBloodRequest,
  needsBlood,
} from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Notice from "components/Notice/Notice"
import { useFormat } from "hooks/useFormat"
import { useOutside } from "hooks/useOutside"
import Hourglass from "lucide-react-native/icons/hourglass"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useWait } from "screens/blood/useWait"

const KIZILAY_LINE = "168"

const Waiting = ({ request }: { request: ManagedBloodRequest }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const outside = useOutside()
  const wait = useWait(request)
  if (!wait.long)
    return <Notice icon={Hourglass} title={wait.text} text={t("blood_waiting_hint")} />

  const phone = request.dutyPhone ?? KIZILAY_LINE
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      title={wait.text}
      text={t(request.dutyPhone ? "blood_waiting_duty" : "blood_waiting_long")}
      action={{
        label: t("blood_call_number", { phone: format.phone(phone) }),
        onPress: () => outside.call(phone),
      }}
    />
  )
}

/** What a request's state means for whoever is looking, unless it is simply open. */
const StateNotice = ({ request }: { request: BloodRequestDetail }): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { status, mine } = request
  const managed = isManaged(request) ? request : undefined
  const postAgain = { label: t("blood_new"), onPress: () => navigation.navigate("NewBloodRequest") }

  if (status === "pending" && managed?.mine) return <Waiting request={managed} />
  if (needsBlood(status)) return null
  if (managed?.removalReason) {
    return (
      <Notice
        tone="warning"
        title={t("blood_removed_by_staff")}
        text={managed.removalReason}
        action={mine ? postAgain : undefined}
      />
    )
  }
  if (!mine) return <Notice title={t("blood_over")} text={t("blood_over_hint")} />
  if (status === "fulfilled") {
    return <Notice tone="success" title={t("blood_get_well")} text={t("blood_get_well_hint")} />
  }
  return <Notice text={t("blood_closed_hint")} action={postAgain} />
}

export default StateNotice
