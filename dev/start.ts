import { once } from "node:events"
import { appendFileSync } from "node:fs"
import { setTimeout as sleep } from "node:timers/promises"
import { runMain, stopOnSignal } from "../server/src/core/process.ts"
import { readEnvironment } from "../server/src/settings.ts"
import { claimSampleDatabase, databaseAddress } from "./database.ts"
import { runPreview } from "./expo.ts"
import { keepSampleCurrent } from "./sample/index.ts"
import { startDevServer } from "./server/start.ts"

const RETRY_INTERVAL_MS = 250

/** Retries until the server at `url` accepts the connection, and returns the response body. */
const waitForResponse = async (url: string | URL): Promise<string> => {
  try {
    return await (await fetch(url)).text()
  } catch {
    await sleep(RETRY_INTERVAL_MS)
    return waitForResponse(url)
  }
}

/** Metro builds a bundle on its first request, so requesting it here spares the browser a blank page. */
const waitForBundle = async (previewUrl: string): Promise<void> => {
  const html = await waitForResponse(previewUrl)
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1]
  if (bundlePath) await waitForResponse(new URL(bundlePath, previewUrl))
}

runMain(async () => {
  const environment = readEnvironment()
  const DATABASE_URL = databaseAddress()
  await claimSampleDatabase(DATABASE_URL)
  // The admin commands have no default DATABASE_URL, so they read this one from .env.
  if (!environment.DATABASE_URL) appendFileSync(".env", `\nDATABASE_URL=${DATABASE_URL}\n`)

  const api = await startDevServer({ settings: { ...environment, DATABASE_URL } })
  const port = environment.PREVIEW_PORT ?? "8080"
  const preview = runPreview("start", ["--web", "--localhost", "--port", port], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { BROWSER: "none", EXPO_PUBLIC_API_URL: api.url },
  })
  const previewExited = once(preview, "exit")
  process.on("exit", () => preview.kill())
  console.log("Seeding the sample town and bundling the app. The first run takes about a minute.")
  const previewUrl = `http://localhost:${port}`
  const bundleBuilt = waitForBundle(previewUrl)
  const stopSample = await keepSampleCurrent(api.deps)

  stopOnSignal(async () => {
    preview.kill()
    await stopSample()
    await Promise.all([api.stop(), previewExited])
  })
  void previewExited.then(() => process.kill(process.pid))

  await bundleBuilt
  console.log(`\n  Meydan  ${previewUrl}\n  API     ${api.url}\n\nCtrl-C stops both.`)
})
