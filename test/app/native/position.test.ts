import { afterEach, beforeEach, expect, it, vi } from "vitest"

const Platform = vi.hoisted(() => ({ OS: "ios" }))
const geolocation = vi.hoisted(() => ({
  setRNConfiguration: vi.fn(),
  watchPosition: vi.fn(() => 1000),
  clearWatch: vi.fn(),
}))

vi.mock("react-native", () => ({ Platform }))
vi.mock("@react-native-community/geolocation", () => ({ default: geolocation }))

const MAX_AGE_MS = 10_000
let readPosition

const emitFix = (latitude, { ageMs = 0, accuracy = 10 } = {}) =>
  geolocation.watchPosition.mock.lastCall[0]({
    coords: { latitude, longitude: 26, accuracy },
    timestamp: Date.now() - ageMs,
  })

const emitError = () => geolocation.watchPosition.mock.lastCall[1]({ code: 2 })

const readWithFix = (latitude) => {
  const result = readPosition(MAX_AGE_MS)
  emitFix(latitude)
  return result
}

beforeEach(async () => {
  vi.resetAllMocks().resetModules()
  Platform.OS = "ios"
  readPosition = (await import("../../../src/device/native/position")).readPosition
  vi.useFakeTimers()
})
afterEach(() => vi.useRealTimers())

it("resolves with the first accurate fix", async () => {
  expect(await readWithFix(40)).toEqual({ lat: 40, lng: 26 })
})

it("stops the watch once it has a fix", async () => {
  await readWithFix(40)
  expect(geolocation.clearWatch).toHaveBeenCalledExactlyOnceWith(1000)
})

it("skips the stale cached fix that iOS delivers first", async () => {
  const result = readPosition(MAX_AGE_MS)
  emitFix(41, { ageMs: MAX_AGE_MS + 1 })
  emitFix(40)
  expect((await result).lat).toBe(40)
})

it("accepts an Android fix whose timestamp disagrees with the phone's clock", async () => {
  Platform.OS = "android"
  const result = readPosition(MAX_AGE_MS)
  emitFix(40, { ageMs: 300_000 })
  expect((await result).lat).toBe(40)
})

it("prefers an accurate fix that follows an inaccurate one", async () => {
  const result = readPosition(MAX_AGE_MS)
  emitFix(41, { accuracy: 1400 })
  emitFix(40)
  expect((await result).lat).toBe(40)
})

it("falls back to an approximate fix after 4 seconds", async () => {
  const result = readPosition(MAX_AGE_MS)
  emitFix(41, { accuracy: 2000 })
  vi.advanceTimersByTime(4000)
  expect((await result).lat).toBe(41)
})

it("rejects after 15 seconds without a fix", async () => {
  const result = readPosition(MAX_AGE_MS)
  vi.advanceTimersByTime(15_000)
  await expect(result).rejects.toThrow("No position fix")
})

it("rejects 4 seconds after the provider reports an error", async () => {
  const result = readPosition(MAX_AGE_MS)
  emitError()
  vi.advanceTimersByTime(4000)
  await expect(result).rejects.toThrow("No position fix")
})

it("recovers from a transient provider error", async () => {
  const result = readPosition(MAX_AGE_MS)
  emitError()
  emitFix(40)
  expect((await result).lat).toBe(40)
})

it("shares one watch between concurrent reads", async () => {
  await Promise.all([readPosition(MAX_AGE_MS), readWithFix(40)])
  expect(geolocation.watchPosition).toHaveBeenCalledOnce()
})

it.each([
  { elapsedMs: MAX_AGE_MS, expected: 40 },
  { elapsedMs: MAX_AGE_MS + 1, expected: 41 },
])("reuses a fix only within maxAgeMs: $elapsedMs ms later", async ({ elapsedMs, expected }) => {
  await readWithFix(40)
  vi.advanceTimersByTime(elapsedMs)
  expect((await readWithFix(41)).lat).toBe(expected)
})
