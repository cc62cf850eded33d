import { ANDROID_MAPS_KEY, API_URL, SENTRY_DSN } from "@env"

if (!API_URL) throw new Error("API_URL is not set: add it to .env and restart Metro")

/** Fixed at build time. */
export const settings = {
  apiUrl: API_URL.replace(/\/+$/, ""),
  hasAndroidMapsKey: !!ANDROID_MAPS_KEY,
  sentryDsn: SENTRY_DSN,
}
