import { scrub } from "@meydan/contracts"
import { type Logger, pino } from "pino"
import { rootCause } from "./errors.ts"

export type Log = Logger

/** An error as it may leave the process: its kind, its place, and a message with no values in it. */
const anonymous = (error: unknown): Error => {
  const { name, code, message, stack = "" } = rootCause(error)
  const clean = scrub(message)
  const frames = stack.split("\n").filter((line) => line.startsWith("    at "))
  return Object.assign(new Error(clean), {
    name,
    code,
    stack: [`${name}: ${clean}`, ...frames].join("\n"),
  })
}

/** `report` also receives each `err` that is logged at the level `error` or above. */
export const createLog = (level: string, report?: (error: Error) => void): Log =>
  pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { err: (error) => pino.stdSerializers.err(anonymous(error)) },
    hooks: {
      logMethod(args, write, severity) {
        const [fields] = args
        const serious = severity >= (this.levels.values.error ?? 0)
        if (serious && fields instanceof Object && "err" in fields) report?.(anonymous(fields.err))
        write.apply(this, args)
      },
    },
  })
