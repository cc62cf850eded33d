import { setTimeout as sleep } from "node:timers/promises"
import type { Stop } from "./feature.ts"
import type { Log } from "./log.ts"

/** Runs `work` in this process, pausing before each run. A failed run is logged and tried again. */
export const repeat = (
  log: Log,
  name: string,
  pause: number,
  work: (signal: AbortSignal) => Promise<unknown>,
): Stop => {
  const controller = new AbortController()
  const { signal } = controller
  const loop = async (): Promise<void> => {
    while (!signal.aborted) {
      try {
        await sleep(pause, undefined, { signal })
        await work(signal)
      } catch (err) {
        if (!signal.aborted) log.warn({ err }, `${name} failed`)
      }
    }
  }
  const running = loop()
  return () => {
    controller.abort()
    return running
  }
}
