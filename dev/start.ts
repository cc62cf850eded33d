import { once } from "node:events"
import { appendFileSync } from "node:fs"
import { setTimeout as sleep } from "node:timers/promises"
import { runMain, stopOnSignal } from "../server/src/core/process.ts"
import { readEnvironment } from "../server/src/settings.ts"
import { claimSampleDatabase, databaseAddress } from "./database.ts"
import { runPreview } from "./expo.ts"
import { keepSampleCurrent } from "./sample/index.ts"
import { startDevServer } from "./server/start.ts"

const answers = (url: string): Promise<boolean> =>
  fetch(url).then(
    () => true,
    () => false,
  )

runMain(async () => {
  const environment = readEnvironment()
  const DATABASE_URL = databaseAddress()
  await claimSampleDatabase(DATABASE_URL)
  // The admin commands have no default database, so they are told of this one.
  if (!environment.DATABASE_URL) appendFileSync(".env", `\nDATABASE_URL=${DATABASE_URL}\n`)

  const api = await startDevServer({ settings: { ...environment, DATABASE_URL } })
  const port = environment.PREVIEW_PORT ?? "8080"
  const preview = runPreview("start", ["--web", "--localhost", "--port", port], {
    stdio: ["ignore", "ignore", "inherit"],
    env: { BROWSER: "none", EXPO_PUBLIC_API_URL: api.url },
  })
  const previewEnded = once(preview, "exit")
  process.on("exit", () => preview.kill())
  const stopSample = await keepSampleCurrent(api.deps)

  stopOnSignal(async () => {
    preview.kill()
    await stopSample()
    await Promise.all([api.stop(), previewEnded])
  })
  void previewEnded.then(() => process.kill(process.pid))

  const app = `http://localhost:${port}`
  while (!(await answers(app))) await sleep(250)
  console.log(`\n  Meydan  ${app}\n  API     ${api.url}\n`)
  console.log(
    "The first visit bundles the app, which takes about half a minute. Ctrl-C stops both.",
  )
})
