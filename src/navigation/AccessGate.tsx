import EmptyState from "components/EmptyState/EmptyState"
import GuestPrompt from "components/GuestPrompt/GuestPrompt"
import Screen from "components/Screen/Screen"
import { useAppSelector } from "hooks/useStore"
import Lock from "lucide-react-native/icons/lock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Route } from "./route"

type Props = { access: Route["access"]; children: ReactElement }

/** A link can name any screen, so each checks who is looking. The server checks again. */
const AccessGate = ({ access, children }: Props): ReactElement => {
  const { t } = useTranslation()
  const role = useAppSelector((state) => state.session.user?.role)
  if (!access || (role && [role, "signedIn"].includes(access.for))) return children

  return (
    <Screen title={t(access.title)}>
      {role ? (
        <EmptyState icon={Lock} title={t("no_access_title")} text={t("no_access_hint")} />
      ) : (
        <GuestPrompt />
      )}
    </Screen>
  )
}

export default AccessGate
