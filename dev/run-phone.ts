import { spawn } from "node:child_process"
import { once } from "node:events"
import { join } from "node:path"
import { OperatorError } from "../server/src/core/errors.ts"
import { runMain } from "../server/src/core/process.ts"
import { readEnvironment } from "../server/src/settings.ts"
import { projectRoot, runExpo } from "./expo.ts"

const METRO_PORT = "8081"

const assertDevServerRunning = async (apiUrl: string): Promise<void> => {
  const response = await fetch(`${apiUrl}/dev/state`).catch(() => undefined)
  if (response?.ok) return
  throw new OperatorError(
    `No dev server responds at ${apiUrl}. Run "npm run dev" in another terminal first.`,
  )
}

/** The dev server listens on loopback, which an emulator or a USB phone reaches only through adb. */
const forwardAndroidPort = (port: string, sdkDirectory: string | undefined): void => {
  const adbPath = sdkDirectory ? join(sdkDirectory, "platform-tools", "adb") : "adb"
  const args = ["wait-for-device", "reverse", `tcp:${port}`, `tcp:${port}`]
  const adb = spawn(adbPath, args, { stdio: "inherit" })
  adb.on("error", ({ message }) => console.error(`${message}: set ANDROID_HOME to the Android SDK`))
  process.on("exit", () => adb.kill())
}

runMain(async () => {
  const platform = process.argv[2]
  if (platform !== "android" && platform !== "ios") {
    throw new OperatorError(`Invalid platform "${platform}": expected android or ios`)
  }
  const { PORT = "3000", ANDROID_HOME } = readEnvironment()
  const apiUrl = `http://127.0.0.1:${PORT}`
  await assertDevServerRunning(apiUrl)

  // A debug build runs whichever entry point Metro serves: here, dev/phone/index.ts.
  const metro = runExpo(["start", "--localhost", "--port", METRO_PORT], {
    // NativeWind injects no styles unless the working directory is Metro's project root.
    cwd: join(projectRoot, "dev/phone"),
    stdio: ["ignore", "inherit", "inherit"],
    env: { API_URL: apiUrl },
  })
  process.on("exit", () => metro.kill())
  if (platform === "android") forwardAndroidPort(PORT, ANDROID_HOME)

  const build = runExpo([`run:${platform}`, "--no-bundler", ...process.argv.slice(3)])
  await once(build, "exit")
  if (build.exitCode !== 0) {
    throw new OperatorError(`The ${platform} build failed with exit code ${build.exitCode}`)
  }
  console.log(`Metro is serving the app, which calls ${apiUrl}. Ctrl-C stops it.`)
})
