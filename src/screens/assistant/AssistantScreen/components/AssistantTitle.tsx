import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useGetQuestionQuotaQuery } from "services/api/assistant"

/** Larger remainders are not shown, so that a signed-in user rarely sees the limit. */
const MAX_SHOWN_REMAINING = 10

const AssistantTitle = (): ReactElement => {
  const { t } = useTranslation()
  const { data: quota } = useGetQuestionQuotaQuery(undefined, { refetchOnMountOrArgChange: true })

  return (
    <View>
      <AppText role="heading" variant="header">
        {t("assistant_title")}
      </AppText>
      {quota && quota.remaining <= MAX_SHOWN_REMAINING ? (
        <AppText variant="caption" tone="muted">
          {t("assistant_remaining", { count: quota.remaining })}
        </AppText>
      ) : null}
    </View>
  )
}

export default AssistantTitle
