const createMetroConfig = require("../../metro.shared")
const { readPhoneSettings } = require("../../phone-settings")

module.exports = {
  ...createMetroConfig(__dirname),
  cacheVersion: JSON.stringify(readPhoneSettings()),
}
