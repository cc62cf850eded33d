import { SECOND } from "@meydan/contracts"
import type { Device } from "device/Device"

/** A `Date` header has one-second resolution, so smaller differences are not clock errors. */
const TOLERANCE_MS = 2 * SECOND
const STORAGE_KEY = "clockOffsetMs"

/** Server time minus phone time. */
let offsetMs = 0
const listeners = new Set<() => void>()

export const toServerTime = (phoneEpoch: number): number => phoneEpoch + offsetMs
export const toPhoneTime = (serverEpoch: number): number => serverEpoch - offsetMs

/** The time by the server's clock, in epoch milliseconds, however wrong the phone's is. */
export const serverNow = (): number => toServerTime(Date.now())

export const onClockCorrection = (listener: () => void): (() => void) => {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** Loads the last measured offset, which applies until the first response after a restart. */
export const restoreClockOffset = (storage: Device["storage"]): void => {
  offsetMs = Number(storage.get(STORAGE_KEY) ?? 0)
}

/** The server wrote `dateHeader` between `sentAt` (by the phone's clock) and now. */
export const updateClockOffset = (
  storage: Device["storage"],
  dateHeader: unknown,
  sentAt: number,
): void => {
  const serverTime = Date.parse(String(dateHeader))
  const isWithinTolerance =
    serverTime > toServerTime(sentAt) - TOLERANCE_MS && serverTime < serverNow() + TOLERANCE_MS
  if (Number.isNaN(serverTime) || isWithinTolerance) return
  offsetMs = serverTime + SECOND / 2 - Date.now()
  storage.set(STORAGE_KEY, String(offsetMs))
  listeners.forEach((listener) => listener())
}
