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
  // MapLibre is served as static files: its worker is loaded by URL, and Babel is slow on its 1 MB build.
  for (const fileName of ["maplibre-gl.mjs", "maplibre-gl-worker.mjs"]) {
    copyFileSync(resolve(`maplibre-gl/dist/${fileName}`), `${projectRoot}dev/public/${fileName}`)
  }
  return runExpo([command, "dev", ...args], options)
}
