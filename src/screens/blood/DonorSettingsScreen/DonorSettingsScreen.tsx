import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { useUser } from "hooks/useUser"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useDonorRecordQuery } from "services/api/blood"
import RestCard from "../components/RestCard"
import ConsentForm from "./components/ConsentForm"
import DonationHistory from "./components/DonationHistory"
import GroupCard from "./components/GroupCard"
import WithdrawConsent from "./components/WithdrawConsent"

const DonorSettingsScreen = (): ReactElement => {
  const { t } = useTranslation()
  const user = useUser()
  const record = useDonorRecordQuery()
  const [changing, setChanging] = useState(false)
  const group = user?.bloodGroup

  return (
    <Screen layout="page" canvas title={t("blood_donor_title")} onRefresh={record.refetch}>
      {group && !changing ? (
        <GroupCard
          group={group}
          consentAt={user.bloodConsentAt}
          onChange={() => setChanging(true)}
        />
      ) : (
        <ConsentForm onDone={() => setChanging(false)} />
      )}
      <RestCard />
      <QueryView query={record}>{({ history }) => <DonationHistory history={history} />}</QueryView>
      {group && <WithdrawConsent />}
    </Screen>
  )
}

export default DonorSettingsScreen
