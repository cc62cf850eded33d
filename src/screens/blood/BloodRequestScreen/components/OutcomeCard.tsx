import { type BloodRequest, type OfferOutcome, REST_DAYS } from "@meydan/contracts"
import Button from "components/Button/Button"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import GroupedCard from "components/GroupedCard/GroupedCard"
import CalendarX from "lucide-react-native/icons/calendar-x"
import DropletOff from "lucide-react-native/icons/droplet-off"
import HeartHandshake from "lucide-react-native/icons/heart-handshake"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSettleBloodOfferMutation } from "services/api/blood"

const SEXES = ["women", "men"] as const

const OUTCOMES = [
  { value: "donated", icon: HeartHandshake },
  { value: "turned_away", icon: DropletOff },
  { value: "withdrew", icon: CalendarX },
] as const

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

  const closeDialog = (): void => {
    setOutcome(null)
    reset()
  }
  const submitOutcome = async (offerStatus: OfferOutcome["status"]): Promise<void> => {
    if (!(await settle({ id, status: offerStatus, restDays })).error) closeDialog()
  }

  return (
    <GroupedCard label={t("blood_outcome")}>
      {OUTCOMES.map(({ value, icon }) => (
        <Button
          key={value}
          icon={icon}
          kind="secondary"
          label={labels[value]}
          onPress={() => setOutcome(value)}
        />
      ))}
      {outcome && (
        <ConfirmDialog
          open
          writes
          onClose={closeDialog}
          icon={HeartHandshake}
          title={labels[outcome]}
          text={t(outcome === "donated" ? "blood_outcome_donated_hint" : "blood_outcome_hint")}
          confirmLabel={t("blood_outcome_confirm")}
          busy={isLoading}
          error={error}
          onConfirm={() => void submitOutcome(outcome)}
        >
          {outcome === "donated" && (
            <View role="radiogroup" aria-label={t("blood_next_donation")}>
              {SEXES.map((sex) => (
                <ChoiceRow
                  key={sex}
                  role="radio"
                  label={t(`blood_rest_${sex}`, { days: REST_DAYS[sex] })}
                  checked={restDays === REST_DAYS[sex]}
                  onChange={() => setRestDays(REST_DAYS[sex])}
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
