import { createProductionDeps } from "./adapters/index.ts"
import { sentryReports } from "./adapters/sentry-reports.ts"
import { systemClock } from "./adapters/system-clock.ts"
import { createLog } from "./core/log.ts"
import { runMain, stopOnSignal } from "./core/process.ts"
import { loadTown } from "./core/town.ts"
import { startServer } from "./server.ts"
import { productionSettingsSchema, readSettings } from "./settings.ts"

runMain(async () => {
  const settings = readSettings(productionSettingsSchema)
  const town = loadTown(settings.TOWN_DIR)
  const crashReporter = settings.SENTRY_DSN ? await sentryReports(settings.SENTRY_DSN) : undefined
  const log = createLog(settings.LOG_LEVEL, crashReporter?.report)
  process.on("uncaughtException", (err) => {
    log.fatal({ err }, "uncaught exception")
    void Promise.resolve(crashReporter?.flush()).finally(() => process.exit(1))
  })

  const deps = await createProductionDeps(settings, { town, log, clock: systemClock })
  const server = await startServer(deps)
  stopOnSignal(server.stop)
  log.info({ url: server.url, town: town.name }, "listening")
})
