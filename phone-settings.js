const { existsSync, readFileSync } = require("node:fs")
const { parseEnv } = require("node:util")

const ENV_FILE = `${__dirname}/.env`

/** The only settings that are compiled into the phone app. Babel, Metro and Gradle read this file. */
const PHONE_SETTING_NAMES = ["API_URL", "ANDROID_MAPS_KEY", "SENTRY_DSN"]

/** An environment variable overrides `.env`. An unset setting is an empty string. */
const readPhoneSettings = () => {
  const fileValues = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, "utf8")) : {}
  return Object.fromEntries(
    PHONE_SETTING_NAMES.map((name) => [name, process.env[name] || fileValues[name] || ""]),
  )
}

const validateReleaseSettings = ({ API_URL }) => {
  if (URL.parse(API_URL)?.protocol === "https:") return
  throw new Error(
    `Invalid API_URL "${API_URL}": a release build needs the server's https:// URL. Set it in .env or in the environment.`,
  )
}

module.exports = { ENV_FILE, PHONE_SETTING_NAMES, readPhoneSettings, validateReleaseSettings }
