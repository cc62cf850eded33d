import { gorushPush } from "./adapters/gorush-push.ts"
import { kannelSms } from "./adapters/kannel-sms.ts"
import { smtpMailer } from "./adapters/smtp-mailer.ts"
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
  const log = createLog(settings.LOG_LEVEL)
  const server = await startServer({
    settings,
    town,
    log,
    clock: systemClock,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_URL ? kannelSms(settings.SMS_URL) : undefined,
    push: settings.PUSH_URL ? gorushPush(settings.PUSH_URL, settings.PUSH_IOS_TOPIC) : undefined,
    db: await openDatabase(settings.DATABASE_URL),
  })
  stopOnSignal(server.stop)
  log.info({ url: server.url, town: town.name }, "listening")
})
