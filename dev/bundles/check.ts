import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { OperatorError } from "../../server/src/core/errors.ts"
import { runMain } from "../../server/src/core/process.ts"
import { findDevelopmentModules } from "./development-modules.ts"
import { buildPhoneBundles, type PhoneBundle } from "./phone-bundles.ts"
import { listServerModules } from "./server-modules.ts"

const SERVER_ENTRY_POINTS = ["server/src/main.ts", "server/src/admin.ts"]

/** Marker values to search the bundles for. Nothing connects to these hosts. */
const BUILD_ENVIRONMENT = {
  API_URL: "https://api.meydan.invalid",
  SENTRY_DSN: "https://key@sentry.meydan.invalid/1",
  ANDROID_MAPS_KEY: "bundle-check-maps-key",
  AUTH_SECRET: "bundle-check-server-secret",
}

const checkModules = (target: string, modulePaths: string[]): string[] =>
  findDevelopmentModules(modulePaths).map((path) => `${target} includes ${path}`)

const checkPhoneBundle = ({ platform, code, modulePaths }: PhoneBundle): string[] => {
  const errors = checkModules(platform, modulePaths)
  // Otherwise a change in the source map's path format would make the module check pass vacuously.
  if (!modulePaths.includes("src/App.tsx")) errors.push(`${platform} does not list src/App.tsx`)
  // A misconfigured NativeWind emits no rules and no error.
  if (!code.includes('"text-figure":{')) errors.push(`${platform} lacks the Tailwind styles`)
  if (!code.includes(BUILD_ENVIRONMENT.API_URL)) errors.push(`${platform} lacks API_URL`)
  if (code.includes(BUILD_ENVIRONMENT.AUTH_SECRET)) errors.push(`${platform} includes AUTH_SECRET`)
  return errors
}

const formatMegabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`

runMain(async () => {
  const outputDirectory = mkdtempSync(join(tmpdir(), "meydan-bundles-"))
  process.on("exit", () => rmSync(outputDirectory, { recursive: true, force: true }))
  const errors: string[] = []

  for (const entryPoint of SERVER_ENTRY_POINTS) {
    const modulePaths = await listServerModules(entryPoint)
    errors.push(...checkModules(entryPoint, modulePaths))
    console.log(`${entryPoint}: ${modulePaths.length} project modules`)
  }

  for (const bundle of await buildPhoneBundles(outputDirectory, BUILD_ENVIRONMENT)) {
    errors.push(...checkPhoneBundle(bundle))
    console.log(
      `${bundle.platform}: ${bundle.modulePaths.length} modules,`,
      `${formatMegabytes(Buffer.byteLength(bundle.code))} of JavaScript,`,
      `${formatMegabytes(bundle.bytecodeBytes)} of Hermes bytecode`,
    )
  }

  if (errors.length > 0) throw new OperatorError(errors.join("\n"))
  console.log("No release bundle includes a module from dev/, test/ or bench/.")
})
