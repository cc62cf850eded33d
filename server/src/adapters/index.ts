import type { Deps } from "../core/deps.ts"
import { openDatabase } from "../db/connect.ts"
import type { ProductionSettings } from "../settings.ts"
import { busFeedFor } from "./bus-feed/index.ts"
import { createGorushGateway } from "./gorush-push.ts"
import { createKannelSender } from "./kannel-sms.ts"
import { createOpenAiChatModel } from "./openai-chat.ts"
import { createSmtpMailer } from "./smtp-mailer.ts"

/** Opens the database, and creates a real adapter for each service that `settings` configures. */
export const createProductionDeps = async (
  settings: ProductionSettings,
  context: Pick<Deps, "town" | "log" | "clock">,
): Promise<Deps> => ({
  ...context,
  settings,
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  sms: settings.SMS_URL ? createKannelSender(settings.SMS_URL) : undefined,
  push: settings.PUSH_URL
    ? createGorushGateway(settings.PUSH_URL, { iosTopic: settings.PUSH_IOS_TOPIC })
    : undefined,
  vehicleFeed: busFeedFor(settings, context),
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
