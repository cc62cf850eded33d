import { epochOf, type ManagedBloodRequest, MINUTE, SECOND } from "@meydan/contracts"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import { useTranslation } from "react-i18next"

const LONG_WAIT = 10 * MINUTE

/** How long a pending request has waited for staff. */
export const useWait = ({ pendingSince }: ManagedBloodRequest): { text: string; long: boolean } => {
  const { t } = useTranslation()
  const format = useFormat()
  const waited = useNow(10 * SECOND) - epochOf(pendingSince)
  const wait = format.duration(Math.floor(waited / MINUTE) * 60)
  return {
    text: waited < MINUTE ? t("blood_just_sent") : t("blood_waiting", { wait }),
    long: waited >= LONG_WAIT,
  }
}
