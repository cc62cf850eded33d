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

/** Shows `publishedAt` for news only: on an event it would be mistaken for the start time. */
const Byline = ({ type, publishedAt }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(MINUTE)
  return (
    <AppText variant="caption" tone="muted">
      <AppText variant="caption" weight={700} tone="accent">
        {t(`feed_type_${type}`)}
      </AppText>
      {type === "news" && ` · ${format.ago(publishedAt ?? now)}`}
    </AppText>
  )
}

export default Byline
