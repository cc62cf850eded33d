import Notice from "components/Notice/Notice"
import type { ReactElement } from "react"
import { failureOf } from "services/failure"

type Props = {
  /** A mutation's `error` or a form's `failure`. Nothing is shown without one. */
  error: unknown
}

const FailureNotice = ({ error }: Props): ReactElement | null =>
  error ? (
    <Notice tone="accent" text={typeof error === "string" ? error : failureOf(error).message} />
  ) : null

export default FailureNotice
