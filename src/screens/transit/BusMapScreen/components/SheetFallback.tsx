import Notice from "components/Notice/Notice"
import Skeleton from "components/Skeleton/Skeleton"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { failureOf } from "services/failure"

type Props = { query: { error?: unknown; refetch: () => unknown } }

/** A sheet's loading and error states. QueryView's error state is too tall: its button is clipped. */
const SheetFallback = ({ query: { error, refetch } }: Props): ReactElement => {
  const { t } = useTranslation()
  if (!error) return <Skeleton />
  return (
    <Notice
      title={t("failure_title")}
      text={failureOf(error).message}
      action={{ label: t("retry"), onPress: refetch }}
      className="m-4"
    />
  )
}

export default SheetFallback
