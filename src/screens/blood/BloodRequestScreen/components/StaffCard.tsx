import { type ManagedBloodRequest, needsBlood } from "@meydan/contracts"
import { StackActions, useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import GroupedCard from "components/GroupedCard/GroupedCard"
import { useFormat } from "hooks/useFormat"
import { useOutside } from "hooks/useOutside"
import Copy from "lucide-react-native/icons/copy"
import Phone from "lucide-react-native/icons/phone"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import DeliveryFacts from "screens/blood/components/DeliveryFacts"
import PendingFacts from "screens/blood/components/PendingFacts"
import VerifyButton from "screens/blood/components/VerifyButton"
import { useBloodQueueQuery } from "services/api/blood"

const StaffCard = ({ request }: { request: ManagedBloodRequest }): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const { call } = useOutside()
  const { id, status, contactPhone } = request
  const queue = useBloodQueueQuery(undefined, {
    skip: status !== "pending",
    refetchOnMountOrArgChange: true,
  })
  const queued = queue.currentData?.pending.find((other) => other.id === id)
  const duplicateId = queued?.duplicates[0]?.id
  if (!contactPhone) return null

  return (
    <GroupedCard label={t("blood_for_staff")}>
      {queued ? <PendingFacts request={queued} /> : <DeliveryFacts alerts={request.alerts} />}
      {duplicateId !== undefined && (
        <Button
          kind="secondary"
          icon={Copy}
          label={t("blood_open_duplicate")}
          onPress={() =>
            navigation.dispatch(StackActions.push("BloodRequest", { id: duplicateId }))
          }
        />
      )}
      <Button
        kind="secondary"
        icon={Phone}
        label={t("blood_call_number", { phone: format.phone(contactPhone) })}
        onPress={() => call(contactPhone)}
      />
      {queued && <VerifyButton request={queued} />}
      {needsBlood(status) && (
        <Button
          kind="link"
          label={t("blood_remove_title")}
          onPress={() => navigation.navigate("BloodRemoval", { id })}
        />
      )}
    </GroupedCard>
  )
}

export default StaffCard
