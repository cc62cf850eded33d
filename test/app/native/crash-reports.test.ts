import * as sentry from "@sentry/core"
import { beforeEach, expect, it, vi } from "vitest"
import { reportCrash, startCrashReporting } from "../../../src/device/native/crashReports"

const init = vi.hoisted(() => vi.fn())

// The React Native SDK needs a phone. Its event pipeline is @sentry/core's, which runs here.
vi.mock("@sentry/react-native", () => ({ init, captureException: sentry.captureException }))

const DSN = "https://key@sentry.meydan.invalid/1"
let envelopes

const recordEnvelope = async ({ body }) => {
  envelopes.push(body)
  return { statusCode: 200 }
}

beforeEach(() => {
  envelopes = []
  init.mockReset().mockImplementation((options) =>
    sentry.initAndBind(sentry.ServerRuntimeClient, {
      ...options,
      integrations: [sentry.linkedErrorsIntegration()],
      stackParser: sentry.createStackParser(sentry.nodeStackLineParser()),
      transport: (transportOptions) => sentry.createTransport(transportOptions, recordEnvelope),
    }),
  )
})

const captureEnvelope = async (error) => {
  reportCrash(error)
  await sentry.flush()
  expect(envelopes).toHaveLength(1)
  return envelopes[0]
}

it("does not start Sentry without a DSN", () => {
  startCrashReporting(undefined)
  expect(init).not.toHaveBeenCalled()
})

it("reports the error's type, message and stack", async () => {
  startCrashReporting(DSN)
  const envelope = await captureEnvelope(new TypeError("stop is undefined"))
  expect(JSON.parse(envelope.split("\n")[2]).exception.values).toMatchObject([
    { type: "TypeError", value: "stop is undefined", stacktrace: { frames: expect.any(Array) } },
  ])
})

it.each([
  ["an e-mail address", "ayse@example.org"],
  ["a phone number", "532 123 45 67"],
  ["a position", "40.14671"],
  ["a blood group", "AB+"],
  ["a token", "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJzdWIiOiIxIn0"],
  ["a URL", "https://api.example.org/places?q=eczane"],
])("removes %s from an error and its cause", async (_description, value) => {
  startCrashReporting(DSN)
  const error = new Error(`Rejected ${value}`, { cause: new Error(`Invalid ${value}`) })
  expect(await captureEnvelope(error)).not.toContain(value)
})

it.each([
  ["the user", () => sentry.setUser({ username: "Ayse Yilmaz" })],
  ["breadcrumbs", () => sentry.addBreadcrumb({ message: "Ayse Yilmaz" })],
  ["the device name", () => sentry.setContext("device", { name: "Ayse Yilmaz's iPhone" })],
])("omits %s", async (_description, addToScope) => {
  startCrashReporting(DSN)
  const envelope = await sentry.withIsolationScope(() => {
    addToScope()
    return captureEnvelope(new Error("Failed"))
  })
  expect(envelope).not.toContain("Ayse")
})

it("omits the fields of a rejected plain object", async () => {
  startCrashReporting(DSN)
  expect(await captureEnvelope({ data: { displayName: "Ayse Yilmaz" } })).not.toContain("Ayse")
})
