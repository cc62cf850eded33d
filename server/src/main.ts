import { busFeedFor } from "./adapters/bus-feed/index.ts"
import { createGorushGateway } from "./adapters/gorush-push.ts"
import { createKannelSender } from "./adapters/kannel-sms.ts"
import { createOpenAiChatModel } from "./adapters/openai-chat.ts"
import { sentryReports } from "./adapters/sentry-reports.ts"
import { createSmtpMailer } from "./adapters/smtp-mailer.ts"
import { systemClock } from "./adapters/system-clock.ts"
import { createLog } from "./core/log.ts"
import { runMain, stopOnSignal } from "./core/process.ts"
import { loadTown } from "./core/town.ts"
import { openDatabase } from "./db/connect.ts"
import { startServer } from "./server.ts"
import { productionSettingsSchema, readSettings } from "./settings.ts"

runMain(async () => {
  const settings = readSettings(productionSettingsSchema)
  const town = loadTown(settings.TOWN_DIR)
  const crashes = settings.SENTRY_DSN ? await sentryReports(settings.SENTRY_DSN) : undefined
  const log = createLog(settings.LOG_LEVEL, crashes?.report)
  process.on("uncaughtException", (err) => {
    log.fatal({ err }, "crashed")
    void Promise.resolve(crashes?.flush()).finally(() => process.exit(1))
  })

  const server = await startServer({
    settings,
    town,
    log,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_URL ? createKannelSender(settings.SMS_URL) : undefined,
    push: settings.PUSH_URL
      ? createGorushGateway(settings.PUSH_URL, { iosTopic: settings.PUSH_IOS_TOPIC })
      : undefined,
    vehicleFeed: busFeedFor(settings, { town, log, clock: systemClock }),
    answerModel: settings.ASSISTANT_URL
      ? createOpenAiChatModel({
          url: settings.ASSISTANT_URL,
          model: settings.ASSISTANT_MODEL,
          apiKey: settings.ASSISTANT_KEY,
          concurrency: settings.ASSISTANT_CONCURRENCY,
          idleTimeoutMs: settings.ASSISTANT_TIMEOUT_MS,
        })
      : undefined,
    db: await openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
  })
  stopOnSignal(server.stop)
  log.info({ url: server.url, town: town.name }, "listening")
})
