import { type FeedType, type Instant, MINUTE } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type Props = {
  type: FeedType
  /** Left out in the preview of something that is not published yet. */
  publishedAt?: Instant
}

const Byline = ({ type, publishedAt }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(MINUTE)
  return (
    <AppText variant="caption" tone="muted">
      <AppText variant="caption" weight={700} tone="accent">
        {t(`feed_type_${type}`)}
      </AppText>
      {` · ${format.ago(publishedAt ?? now)}`}
    </AppText>
  )
}

export default Byline
