const createMetroConfig = require("./metro.shared")
const { readPhoneSettings, validateReleaseSettings } = require("./phone-settings")

const settings = readPhoneSettings()
if (process.env.NODE_ENV === "production") validateReleaseSettings(settings)

// Babel inlines the settings, so Metro's transform cache is valid only for the same values.
module.exports = { ...createMetroConfig(__dirname), cacheVersion: JSON.stringify(settings) }
