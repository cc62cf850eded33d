import type { DonorRecord } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import IconTile from "components/IconTile/IconTile"
import RecordRow from "components/RecordRow/RecordRow"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import HeartHandshake from "lucide-react-native/icons/heart-handshake"
import Hourglass from "lucide-react-native/icons/hourglass"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

const DonationHistory = ({ history }: Pick<DonorRecord, "history">): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()

  return (
    <GroupedCard flush label={t("blood_history")}>
      {history.map(({ bloodRequestId: id, hospital, status, at }) =>
        status === "donated" ? (
          <RecordRow
            key={id}
            title={hospital}
            lines={[format.date(at)]}
            leading={<IconTile small icon={HeartHandshake} />}
          />
        ) : (
          <RecordRow
            key={id}
            title={hospital}
            lines={[format.date(at)]}
            leading={<IconTile small icon={Hourglass} />}
            onPress={() => navigation.navigate("BloodRequest", { id })}
          >
            <StatusPill tone="warning" label={t("blood_outcome")} />
          </RecordRow>
        ),
      )}
      <AppText variant="secondary" tone="muted" className="p-3.5">
        {t(history.length > 0 ? "blood_unpaid" : "blood_history_empty")}
      </AppText>
    </GroupedCard>
  )
}

export default DonationHistory
