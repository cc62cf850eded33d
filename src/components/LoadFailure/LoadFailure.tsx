import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import { useOnline } from "hooks/useOnline"
import CloudAlert from "lucide-react-native/icons/cloud-alert"
import SearchX from "lucide-react-native/icons/search-x"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { failureOf } from "services/failure"

type Props = { error: unknown; onRetry: () => unknown }

const LoadFailure = ({ error, onRetry }: Props): ReactElement => {
  const { t } = useTranslation()
  const isOnline = useOnline()
  const { code, message } = failureOf(error)

  if (code === "not_found") {
    return <EmptyState icon={SearchX} title={t("not_found_title")} text={t("not_found_hint")} />
  }
  const state = isOnline
    ? { icon: CloudAlert, title: t("failure_title"), text: message }
    : { icon: WifiOff, title: t("offline"), text: t("offline_hint") }
  return (
    <EmptyState {...state}>
      <Button kind="secondary" label={t("retry")} onPress={onRetry} />
    </EmptyState>
  )
}

export default LoadFailure
