import { OperatorError, rootCause } from "./errors.ts"
import type { Stop } from "./feature.ts"

/** Runs an entry point. A failure names its cause and exits non-zero. */
export const runMain = (main: () => Promise<unknown>): void => {
  main().catch((error: unknown) => {
    console.error(error instanceof OperatorError ? error.message : rootCause(error))
    process.exit(1)
  })
}

/** Ctrl-C and SIGTERM run `stop` once and then exit. */
export const stopOnSignal = (stop: Stop): void => {
  let stopping: Promise<void> | undefined
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () =>
      runMain(async () => {
        await (stopping ??= stop())
        process.exit(0)
      }),
    )
  }
}
