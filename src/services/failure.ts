import { type ErrorCode, type ErrorDetails, errorReplySchema } from "@meydan/contracts"
import { isAxiosError } from "axios"
import i18n from "locales/i18n"

/** Why a call failed, with a message that is ready to show. */
export type Failure = {
  code: ErrorCode | "timeout" | "unreachable"
  message: string
  details?: ErrorDetails
}

const isFailure = (error: unknown): error is Failure =>
  typeof error === "object" &&
  error !== null &&
  "code" in error &&
  "message" in error &&
  !("stack" in error)

/** Takes whatever a call, a query or `unwrap()` threw. */
export const failureOf = (error: unknown): Failure => {
  if (isFailure(error)) return error
  if (!isAxiosError(error)) return { code: "internal", message: i18n.t("failure_unexpected") }
  const reply = errorReplySchema.safeParse(error.response?.data)
  if (reply.success) return reply.data.error as Failure
  if (error.code === "ECONNABORTED") return { code: "timeout", message: i18n.t("failure_timeout") }
  return { code: "unreachable", message: i18n.t("failure_unreachable") }
}
