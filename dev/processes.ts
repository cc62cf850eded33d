import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process"
import { once } from "node:events"
import { createInterface } from "node:readline"
import { text } from "node:stream/consumers"
import { productionSettingsSchema } from "../server/src/settings.ts"
import { projectRoot } from "./expo.ts"
import { DEV_SETTINGS } from "./server/start.ts"

type Settings = Record<string, string>

/** Set to nothing, so that a developer's own `.env` never reaches a test or a benchmark. */
const UNSET = Object.fromEntries(
  Object.keys(productionSettingsSchema.shape).map((name) => [name, ""]),
)

/** The environment of a child process that must see no server setting but `settings`. */
export const buildEnvironment = (settings: Settings): NodeJS.ProcessEnv => ({
  ...process.env,
  ...UNSET,
  ...settings,
})

const launch = (args: string[], settings: Settings): ChildProcessWithoutNullStreams =>
  spawn(process.execPath, ["--import", "tsx", ...args], {
    cwd: projectRoot,
    env: buildEnvironment(settings),
  })

export type Outcome = { code: number | null; stdout: string; stderr: string }

/** Runs a TypeScript entry point to its end. */
export const runScript = async (args: string[], settings: Settings = {}): Promise<Outcome> => {
  const child = launch(args, settings)
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ])
  return { code: child.exitCode, stdout, stderr }
}

export const runAdmin = (args: string[], settings?: Settings): Promise<Outcome> =>
  runScript(["server/src/admin.ts", ...args], settings)

export type ServerProcess = {
  url: string
  pid: number
  /** The latest lines that it logged. */
  log: string[]
  stop: (signal?: NodeJS.Signals) => Promise<number | null>
}

const LOG_LINES_KEPT = 5000

/** Starts `npm run server`, or another script that logs `{"url", "msg": "listening"}`. */
export const spawnServer = (
  settings: Settings,
  script = ["server/src/main.ts"],
): Promise<ServerProcess> =>
  new Promise((resolve, reject) => {
    const child = launch(script, {
      AUTH_SECRET: DEV_SETTINGS.AUTH_SECRET,
      MAIL_FROM: "meydan@example.org",
      PORT: "0",
      ...settings,
    })
    const ended = once(child, "exit")
    const log: string[] = []
    const stop: ServerProcess["stop"] = async (signal) => {
      child.kill(signal)
      await ended
      return child.exitCode
    }
    createInterface(child.stdout).on("line", (line) => {
      if (log.push(line) > 2 * LOG_LINES_KEPT) log.splice(0, LOG_LINES_KEPT)
      if (!line.includes('"listening"')) return
      resolve({ url: (JSON.parse(line) as { url: string }).url, pid: child.pid ?? 0, log, stop })
    })
    void text(child.stderr).then((errors) => reject(new Error(`The server ended: ${errors}`)))
  })
