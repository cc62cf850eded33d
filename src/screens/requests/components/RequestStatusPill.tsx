import type { RequestStatus } from "@meydan/contracts"
import StatusPill from "components/StatusPill/StatusPill"
import type { ReactElement } from "react"
import { STATUS_LOOKS } from "screens/requests/statusLooks"
import { useRequestWords } from "screens/requests/useRequestWords"

const RequestStatusPill = ({ status }: { status: RequestStatus }): ReactElement => (
  <StatusPill label={useRequestWords().status(status)} {...STATUS_LOOKS[status]} />
)

export default RequestStatusPill
