import { scrub } from "@meydan/contracts"
import { destination, type Logger, pino } from "pino"
import { rootCause } from "./errors.ts"

export type Log = Logger

/** Copies the root cause with its name, code and stack frames, and a scrubbed message. */
const scrubError = (error: unknown): Error => {
  const { name, code, message, stack = "" } = rootCause(error)
  const scrubbedMessage = scrub(message)
  const frames = stack.split("\n").filter((line) => line.startsWith("    at "))
  return Object.assign(new Error(scrubbedMessage), {
    name,
    code,
    stack: [`${name}: ${scrubbedMessage}`, ...frames].join("\n"),
  })
}

/** Buffered, because one write per line slows busy endpoints. Pino flushes it when the process exits. */
const stdoutDestination = destination({ sync: false, minLength: 8192, periodicFlush: 100 })

/** `report` also receives each `err` that is logged at the level `error` or above. */
export const createLog = (level: string, report?: (error: Error) => void): Log =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: (error) => pino.stdSerializers.err(scrubError(error)) },
      hooks: {
        logMethod(args, write, severity) {
          const [fields] = args
          const isErrorLevel = severity >= (this.levels.values.error ?? 0)
          if (isErrorLevel && fields instanceof Object && "err" in fields)
            report?.(scrubError(fields.err))
          write.apply(this, args)
        },
      },
    },
    stdoutDestination,
  )
