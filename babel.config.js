const { join } = require("node:path")
const { ENV_FILE, PHONE_SETTING_NAMES } = require("./phone-settings")

const SETTINGS_MODULE = join(__dirname, "src/device/native/settings.ts")

module.exports = {
  presets: [
    // nativewind/babel already includes Reanimated's plugin.
    ["babel-preset-expo", { jsxImportSource: "nativewind", reanimated: false }],
    "nativewind/babel",
  ],
  overrides: [
    {
      exclude: (filename = "") => filename.includes("node_modules"),
      plugins: [
        [
          "module-resolver",
          { root: [`${__dirname}/src`], extensions: [".ts", ".tsx", ".js", ".json"] },
        ],
      ],
    },
    {
      // One file only: the plugin also inlines `process.env.NAME` for every name in `.env`, whatever
      // the allowlist says, and `.env` holds the server's secrets.
      test: (filename) => filename === SETTINGS_MODULE,
      plugins: [
        [
          "module:react-native-dotenv",
          { path: ENV_FILE, allowlist: PHONE_SETTING_NAMES, quiet: true },
        ],
      ],
    },
  ],
}
