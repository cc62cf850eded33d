import { SECOND } from "@meydan/contracts"

/** A `Date` header counts whole seconds, so smaller differences say nothing about the phone. */
const TOLERANCE = 2 * SECOND

let serverLead = 0
const listeners = new Set<() => void>()

export const byServerClock = (phoneEpoch: number): number => phoneEpoch + serverLead
export const byPhoneClock = (serverEpoch: number): number => serverEpoch - serverLead

/** The time by the server's clock, in epoch milliseconds, however wrong the phone's is. */
export const serverNow = (): number => byServerClock(Date.now())

export const onClockCorrection = (listener: () => void): (() => void) => {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** The header was written between `sentAt` (by the phone's clock) and now. */
export const learnServerTime = (dateHeader: unknown, sentAt: number): void => {
  const stamped = Date.parse(String(dateHeader))
  const plausible = stamped > sentAt + serverLead - TOLERANCE && stamped < serverNow() + TOLERANCE
  if (Number.isNaN(stamped) || plausible) return
  serverLead = stamped + SECOND / 2 - Date.now()
  listeners.forEach((listener) => listener())
}
