import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useInvitationQuery } from "services/api/points"
import InvitationPage from "./components/InvitationPage"

const InviteScreen = (): ReactElement => {
  const { t } = useTranslation()
  const query = useInvitationQuery(undefined, { refetchOnMountOrArgChange: true })
  return (
    <QueryScreen title={t("rewards_invite")} query={query}>
      {(invitation) => (
        <InvitationPage invitation={invitation} updatedAt={query.fulfilledTimeStamp} />
      )}
    </QueryScreen>
  )
}

export default InviteScreen
