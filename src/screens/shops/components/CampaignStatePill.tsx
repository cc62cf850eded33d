import type { CampaignState } from "@meydan/contracts"
import StatusPill, { type PillTone } from "components/StatusPill/StatusPill"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const TONES: Record<CampaignState, PillTone> = {
  running: "success",
  soldOut: "warning",
  paused: "warning",
  ended: "muted",
  takenDown: "accent",
}

const CampaignStatePill = ({ state }: { state: CampaignState }): ReactElement => {
  const { t } = useTranslation()
  return <StatusPill tone={TONES[state]} label={t(`shops_state_${state}`)} />
}

export default CampaignStatePill
