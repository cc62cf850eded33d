import { readFileSync } from "node:fs"
import { afterEach, expect, it, vi } from "vitest"
import { findDevelopmentModules } from "../../../dev/bundles/development-modules.ts"
import { listServerModules } from "../../../dev/bundles/server-modules.ts"
import { readPhoneSettings, validateReleaseSettings } from "../../../phone-settings.js"
import { fonts } from "../../../src/theme"

const infoPlist = readFileSync("ios/Meydan/Info.plist", "utf8")
const fontFiles = Object.values(fonts).map((family) => `${family}.ttf`)

const listUsageKeys = (text) => text.match(/NS\w+UsageDescription/g).sort()

afterEach(() => vi.unstubAllEnvs())

it("gives the phone build none of the server's settings", () => {
  vi.stubEnv("AUTH_SECRET", "secret")
  expect(Object.keys(readPhoneSettings())).toEqual(["API_URL", "ANDROID_MAPS_KEY", "SENTRY_DSN"])
})

it.each(["", "api.example.org", "http://api.example.org"])(
  "refuses a release build with API_URL %j",
  (API_URL) => {
    expect(() => validateReleaseSettings({ API_URL })).toThrow(`Invalid API_URL "${API_URL}"`)
  },
)

it("detects the stand-ins in the dev server's import graph", async () => {
  const modulePaths = await listServerModules("dev/server/start.ts")
  expect(findDevelopmentModules(modulePaths)).toContain("dev/server/outbox.ts")
}, 30_000)

it.each(["tr", "en"])("has every iOS permission text in %s", (language) => {
  const strings = readFileSync(`ios/Meydan/${language}.lproj/InfoPlist.strings`, "utf8")
  expect(listUsageKeys(strings)).toEqual(listUsageKeys(infoPlist))
})

it.each(fontFiles)("registers %s on iOS", (fileName) => {
  expect(infoPlist).toContain(`<string>${fileName}</string>`)
})

it.each(fontFiles)("ships an identical copy of %s on Android", (fileName) => {
  const actual = readFileSync(`android/app/src/main/assets/fonts/${fileName}`)
  expect(actual.equals(readFileSync(`src/assets/fonts/${fileName}`))).toBe(true)
})
