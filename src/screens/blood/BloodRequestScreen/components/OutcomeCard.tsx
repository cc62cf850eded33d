import { type BloodRequest, type OfferOutcome, REST_DAYS } from "@meydan/contracts"
import Button from "components/Button/Button"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import GroupedCard from "components/GroupedCard/GroupedCard"
import HeartHandshake from "lucide-react-native/icons/heart-handshake"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSettleBloodOfferMutation } from "services/api/blood"

const RESTS = ["women", "men"] as const

const OutcomeCard = ({ request: { id, status } }: { request: BloodRequest }): ReactElement => {
  const { t } = useTranslation()
  const [settle, { isLoading, error, reset }] = useSettleBloodOfferMutation()
  const [outcome, setOutcome] = useState<OfferOutcome["status"] | null>(null)
  const [restDays, setRestDays] = useState<OfferOutcome["restDays"]>(REST_DAYS.women)
  const labels = {
    donated: t("blood_outcome_donated"),
    turned_away: t("blood_outcome_turned_away"),
    withdrew: t(status === "open" ? "blood_outcome_withdrew" : "blood_outcome_stayed"),
  }

  const close = (): void => {
    setOutcome(null)
    reset()
  }
  const confirm = async (chosen: OfferOutcome["status"]): Promise<void> => {
    if (!(await settle({ id, status: chosen, restDays })).error) close()
  }

  return (
    <GroupedCard label={t("blood_outcome")}>
      {(["donated", "turned_away", "withdrew"] as const).map((choice) => (
        <Button
          key={choice}
          kind="secondary"
          label={labels[choice]}
          onPress={() => setOutcome(choice)}
        />
      ))}
      {outcome && (
        <ConfirmDialog
          open
          writes
          onClose={close}
          icon={HeartHandshake}
          title={labels[outcome]}
          text={t(outcome === "donated" ? "blood_outcome_donated_hint" : "blood_outcome_hint")}
          confirmLabel={t("blood_outcome_confirm")}
          busy={isLoading}
          error={error}
          onConfirm={() => void confirm(outcome)}
        >
          {outcome === "donated" && (
            <View role="radiogroup" aria-label={t("blood_next_donation")}>
              {RESTS.map((who) => (
                <ChoiceRow
                  key={who}
                  role="radio"
                  label={t(`blood_rest_${who}`, { days: REST_DAYS[who] })}
                  checked={restDays === REST_DAYS[who]}
                  onChange={() => setRestDays(REST_DAYS[who])}
                />
              ))}
            </View>
          )}
        </ConfirmDialog>
      )}
    </GroupedCard>
  )
}

export default OutcomeCard
