import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import { useOnline } from "hooks/useOnline"
import CloudAlert from "lucide-react-native/icons/cloud-alert"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { failureOf } from "services/failure"

type Props = { error: unknown; onRetry: () => unknown }

const LoadFailure = ({ error, onRetry }: Props): ReactElement => {
  const { t } = useTranslation()
  const state = useOnline()
    ? { icon: CloudAlert, title: t("failure_title"), text: failureOf(error).message }
    : { icon: WifiOff, title: t("offline"), text: t("offline_hint") }
  return (
    <EmptyState {...state}>
      <Button kind="secondary" label={t("retry")} onPress={onRetry} />
    </EmptyState>
  )
}

export default LoadFailure
