import { expect, test } from "vitest"
import { productionSettingsSchema, readSettings } from "../../server/src/settings.ts"

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://meydan@db.example.org/meydan",
  AUTH_SECRET: "x".repeat(32),
  SMTP_URL: "smtps://user:password@mail.example.org",
  MAIL_FROM: "meydan@example.org",
}

const parseSetting = (name, value) =>
  readSettings(productionSettingsSchema, { ...REQUIRED_SETTINGS, [name]: value })[name]

test.each([
  ["SMS_URL", "http://user:password@sms.example.org/cgi-bin/sendsms"],
  ["PUSH_URL", "http://user:password@push.example.org/api/push"],
  ["ASSISTANT_URL", "http://user:password@model.example.org/v1"],
  ["SENTRY_DSN", "https://sentry.example.org/1"],
])("rejects %s=%s and names the setting", (name, value) => {
  expect(() => parseSetting(name, value)).toThrow(`${name}: must`)
})

test.each([
  ["SMS_URL", "http://sms.example.org/cgi-bin/sendsms?username=town&password=p@ss"],
  ["BUS_FEED_URL", "https://user:password@feed.example.org/vehicles"],
  ["SENTRY_DSN", "https://key@sentry.example.org/1"],
])("accepts %s=%s", (name, value) => {
  expect(parseSetting(name, value)).toBe(value)
})
