import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process"
import { copyFileSync } from "node:fs"
import { createRequire } from "node:module"
import { fileURLToPath } from "node:url"

const { resolve } = createRequire(import.meta.url)

export const projectRoot = fileURLToPath(new URL("..", import.meta.url))

/** Without these, Expo's command line reports usage and downloads tools. */
const OFFLINE = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" }

export const runExpo = (args: string[], options: SpawnOptions = {}): ChildProcess =>
  spawn(process.execPath, [resolve("expo/bin/cli"), ...args], {
    cwd: projectRoot,
    stdio: "inherit",
    ...options,
    env: { ...process.env, ...OFFLINE, ...options.env },
  })

/** Runs `expo start` or `expo export` on the browser preview. */
export const runPreview = (
  command: string,
  args: string[],
  options?: SpawnOptions,
): ChildProcess => {
  // The map's worker is loaded by address, so it must be served as a file of its own.
  const worker = "maplibre-gl-worker.mjs"
  copyFileSync(resolve(`maplibre-gl/dist/${worker}`), `${projectRoot}dev/public/${worker}`)
  return runExpo([command, "dev", ...args], options)
}
