import { config } from "dotenv"
import { z } from "zod"
import { OperatorError } from "./core/errors.ts"

const url = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}` })

const httpUrl = url(/^https?$/, "https://example.org/path")

const hasUserInfo = (value: string): boolean => /^\w+:\/\/[^/?#]+@/.test(value)

/** `fetch` rejects a URL that contains credentials. */
const serviceUrl = httpUrl.refine((value) => !hasUserInfo(value), "must not contain user:password@")

const sentryDsn = httpUrl.pipe(
  z.string().refine(hasUserInfo, "must be a DSN such as https://key@sentry.example.org/1"),
)

const list = (item: z.ZodType<string, string>): z.ZodType<string[], string> =>
  z
    .string()
    .transform((value) => value.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item))

const count = z.coerce.number().int().min(0)

/** What every entry point needs, the admin commands included. */
export const baseSettingsSchema = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, "postgres://user:password@host:5432/meydan"),
  TOWN_DIR: z.string().default("towns/canakkale"),
  DATABASE_POOL_SIZE: count.min(10).default(24),
  MEDIA_DIR: z.string().default("media"),
})

/** What a running server needs, whichever mail, SMS, push, feed and model it is handed. */
export const serverSettingsSchema = baseSettingsSchema.extend({
  AUTH_SECRET: z.string().min(32, "must be at least 32 characters: try `openssl rand -hex 32`"),
  HOST: z.string().default("127.0.0.1"),
  PORT: count.max(65_535).default(3000),
  PUBLIC_URL: httpUrl.transform((value) => value.replace(/\/+$/, "")).optional(),
  TRUSTED_PROXIES: list(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or ranges"),
  ).default([]),
  SMS_COUNTRY_CODES: list(
    z
      .string()
      .regex(/^\+?\d{1,3}$/, "must list calling codes such as 90")
      .overwrite((code) => code.replace("+", "")),
  ).optional(),
  SMS_DAILY_BUDGET: count.default(5000),
  BLOOD_SMS_DAILY_BUDGET: count.default(5000),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: count.max(65_535).optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
})
export type ServerSettings = z.infer<typeof serverSettingsSchema>

export const productionSettingsSchema = serverSettingsSchema.extend({
  SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.org"),
  MAIL_FROM: z.string().includes("@", "must be an address such as Meydan <meydan@example.org>"),
  SMS_URL: serviceUrl.optional(),
  PUSH_URL: serviceUrl.optional(),
  PUSH_IOS_TOPIC: z.string().optional(),
  BUS_FEED_URL: httpUrl.optional(),
  BUS_FEED_MAPPING: z.string().optional(),
  BUS_TRIP_UPDATES_URL: httpUrl.optional(),
  ASSISTANT_URL: serviceUrl.optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_KEY: z.string().optional(),
  ASSISTANT_CONCURRENCY: count.min(1).default(4),
  ASSISTANT_TIMEOUT_MS: count.min(1000).max(180_000).default(12_000),
  SENTRY_DSN: sentryDsn.optional(),
})
export type ProductionSettings = z.infer<typeof productionSettingsSchema>

/** The environment, completed from `.env`. An empty value counts as unset. */
export const readEnvironment = (): Record<string, string | undefined> => {
  config({ quiet: true })
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value))
}

/** Checks the settings, and names each one that is missing or wrong. */
export const readSettings = <Settings>(
  schema: z.ZodType<Settings>,
  values = readEnvironment(),
): Settings => {
  const result = schema.safeParse(values)
  if (result.success) return result.data
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0])
    return `  ${name}: ${values[name] === undefined ? "is missing" : message}`
  })
  throw new OperatorError(`Fix these settings, in the environment or .env:\n${problems.join("\n")}`)
}
