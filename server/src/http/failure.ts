import { describeError, errorTable } from "@meydan/contracts"
import { AppError, rootCause } from "../core/errors.ts"
import type { Log } from "../core/log.ts"
import type { HttpContext } from "./endpoint.ts"
import { getRequestLanguage } from "./input.ts"

/** PostgreSQL's codes for a lost connection, a shutdown and a lack of resources, then Node's. */
const OUTAGE_CODE = /^(08|57P|53|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/
const OUTAGE_MESSAGE = /Connection terminated|timeout exceeded when trying to connect|not queryable/

const classify = (error: unknown): AppError => {
  if (error instanceof AppError) return error
  const { code = "", message } = rootCause(error)
  if (OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message)) return new AppError("unavailable")
  return new AppError("internal")
}

export const answerFailure = (log: Log, error: unknown, c: HttpContext): Response => {
  const { code, details } = classify(error)
  if (!(error instanceof AppError)) {
    const level = code === "unavailable" ? "warn" : "error"
    log[level]({ err: error, requestId: c.env.requestId }, "call failed")
  }
  if (details?.retryAfterSeconds) c.header("Retry-After", String(details.retryAfterSeconds))
  c.header("Cache-Control", "no-store")
  const message = describeError(code, getRequestLanguage(c), details)
  return c.json({ error: { code, message, details } }, errorTable[code].status)
}
