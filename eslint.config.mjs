import { readFileSync } from "node:fs"
import js from "@eslint/js"
import hooks from "eslint-plugin-react-hooks"
import { defineConfig, globalIgnores } from "eslint/config"
import globals from "globals"
import ts from "typescript-eslint"

const STAND_INS = {
  regex: "(^|/)(dev|test|bench)(/|$)",
  message: "Product code never imports stand-ins. An entry point in dev/ hands them in.",
}

const forbid = (...patterns) => ({
  "no-restricted-imports": ["error", { patterns: [STAND_INS, ...patterns] }],
})

const APP_LIMITS = [
  { regex: "(^|/)server/", message: "The app shares only contracts with the server." },
  {
    regex: "^(lucide-react-native|date-fns)$",
    allowTypeImports: true,
    message: "Import the one icon or function: Metro would bundle the whole package.",
  },
]

const NATIVE_MODULES = {
  regex:
    "^(@react-native-c|@sentry/|react-native-(maps|mmkv|keychain|share|compressor|permissions|localize|notify-kit|image-crop-picker)|expo-file-system|device/native)",
  message: "Reach the phone through the Device that the app is handed.",
}

/** Built-ins that Hermes lacks. The `lib` in tsconfig.json already excludes those after ES2023. */
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  ...["DisplayNames", "ListFormat", "Locale", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }))

/** The server's features, in the order of its own list. Each may call only those before it. */
const featureOrder = [
  "accounts",
  ...readFileSync(new URL("server/src/features/index.ts", import.meta.url), "utf8").match(
    /(?<=^ {2})\w+(?=,$)/gm,
  ),
]

const featureLimits = featureOrder.map((feature, place) => ({
  files: [`server/src/features/${feature}/**`],
  rules: forbid(
    {
      regex: `^(\\.\\./)+(${[...featureOrder.slice(place + 1), "features"].join("|")})/`,
      message: "A feature calls only those listed before it in features/index.ts.",
    },
    {
      regex: `^(\\.\\./)+(${featureOrder.join("|")})/(?!index\\.ts$)`,
      message: "Reach another feature through its index.ts.",
    },
  ),
}))

export default defineConfig(
  globalIgnores(["android", "ios", "**/dist", "**/.expo", "dev/public", "test-results"]),
  js.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: "error" } },
  { files: ["**/*.{ts,tsx,mts}"], extends: [ts.configs.recommended] },
  {
    files: ["index.ts", "{src,contracts/src,server/src,dev,bench}/**/*.{ts,tsx}"],
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ["tsconfig.node.json", "tsconfig.json"],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    // These return types are computed by Drizzle and Redux, and cannot usefully be written out.
    files: ["server/src/db/columns.ts", "server/src/db/schema/*", "src/store/reducer.ts"],
    rules: { "@typescript-eslint/explicit-function-return-type": "off" },
  },
  {
    files: ["{src,dev/browser,dev/phone}/**"],
    plugins: { "react-hooks": hooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  { files: ["src/**"], rules: forbid(...APP_LIMITS, NATIVE_MODULES) },
  { files: ["index.ts", "src/device/native/**"], rules: forbid(...APP_LIMITS) },
  {
    files: ["{src,contracts/src}/**"],
    rules: { "no-restricted-properties": ["error", ...MISSING_IN_HERMES] },
  },
  { files: ["server/src/**"], rules: forbid() },
  {
    files: ["contracts/src/**"],
    rules: forbid({
      regex: "^(?!\\.|zod$|unicode-segmenter/)|/server/",
      message: "Contracts run on both the phone and the server.",
    }),
  },
  featureLimits,
  {
    files: ["server/src/features/**", "contracts/src/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Take the time from the clock, or as an argument.",
        },
      ],
    },
  },
)
