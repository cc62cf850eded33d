import { type DestinationStream, type Logger, pino } from "pino"
import { rootCause } from "./errors.ts"

export type Log = Logger

/** Libraries quote addresses, numbers and URLs in their messages; logs must hold none of them. */
export const scrub = (text: string): string =>
  text
    .replace(/\b(https?|smtps?|postgres(ql)?):\/\/\S+/g, "[url]")
    .replace(/[\w.+-]+@[\w-]+(\.[\w-]+)+/g, "[e-mail]")
    .replace(/\d[\d .]{4,}\d/g, "[number]")

const describeError = (error: unknown): object => {
  const { name, code, message, stack = "" } = rootCause(error)
  return { name, code, message: scrub(message), stack: scrub(stack) }
}

export const createLog = (level: string, destination?: DestinationStream): Log =>
  pino({ level, serializers: { err: describeError } }, destination)
