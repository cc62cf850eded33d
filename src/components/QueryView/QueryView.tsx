import LoadFailure from "components/LoadFailure/LoadFailure"
import Notice from "components/Notice/Notice"
import Skeleton, { type SkeletonShape } from "components/Skeleton/Skeleton"
import { useFormat } from "hooks/useFormat"
import { useOnline } from "hooks/useOnline"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { failureOf } from "services/failure"
import { toServerTime } from "services/serverClock"

export type QueryState<Data> = {
  currentData?: Data
  error?: unknown
  isFetching: boolean
  fulfilledTimeStamp?: number
  refetch: () => unknown
}

type Props<Data> = {
  query: QueryState<Data>
  skeleton?: SkeletonShape
  children: (data: Data) => ReactNode
}

/** Shows a query's loading and failed states, so that a failure never looks like an empty list. */
const QueryView = <Data,>({ query, skeleton, children }: Props<Data>): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const online = useOnline()
  const { currentData, error, isFetching, fulfilledTimeStamp = 0, refetch } = query
  const failed = error !== undefined && !isFetching
  const gone = failed && ["not_found", "forbidden"].includes(failureOf(error).code)

  if (currentData === undefined || gone) {
    return failed ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton shape={skeleton} />
  }
  return (
    <>
      {failed && online && (
        <Notice
          tone="warning"
          text={t("refresh_failed", { when: format.moment(toServerTime(fulfilledTimeStamp)) })}
          action={{ label: t("retry"), onPress: refetch }}
          className="m-2"
        />
      )}
      {children(currentData)}
    </>
  )
}

export default QueryView
