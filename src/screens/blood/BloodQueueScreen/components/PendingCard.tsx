import type { QueuedBloodRequest } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import Fact from "components/Fact/Fact"
import { useFormat } from "hooks/useFormat"
import { useOutside } from "hooks/useOutside"
import Clock from "lucide-react-native/icons/clock"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import Phone from "lucide-react-native/icons/phone"
import UserRound from "lucide-react-native/icons/user-round"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import BloodCard from "screens/blood/components/BloodCard"
import PendingFacts from "screens/blood/components/PendingFacts"
import VerifyButton from "screens/blood/components/VerifyButton"

const PendingCard = ({ request }: { request: QueuedBloodRequest }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const outside = useOutside()
  const { id, note, mine } = request
  const phone = request.contactPhone ?? ""

  const actions = [
    <Button
      key="call"
      kind="secondary"
      icon={Phone}
      label={t("call")}
      onPress={() => outside.call(phone)}
    />,
    <Button
      key="remove"
      kind="secondary"
      label={t("blood_remove")}
      onPress={() => navigation.navigate("BloodRemoval", { id })}
    />,
    <VerifyButton key="verify" request={request} />,
  ]

  return (
    <BloodCard request={request} actions={mine ? undefined : actions}>
      <Fact icon={Clock} text={t("blood_needed_by", { when: format.moment(request.deadline) })} />
      <Fact icon={Phone} text={format.phone(phone)} />
      {note ? <Fact icon={MessageSquareText} tone="ink" text={note} /> : null}
      <PendingFacts request={request} />
      {mine && <Fact icon={UserRound} tone="warning" text={t("blood_queue_own")} />}
    </BloodCard>
  )
}

export default PendingCard
