import { z } from "zod"
import { accountsErrors } from "./accounts/errors.ts"
import { assistantErrors } from "./assistant/errors.ts"
import { bloodErrors } from "./blood/errors.ts"
import { coreErrors } from "./core/errors.ts"
import { dailyErrors } from "./daily/errors.ts"
import { feedErrors } from "./feed/errors.ts"
import { gamesErrors } from "./games/errors.ts"
import { mediaErrors } from "./media/errors.ts"
import { notificationsErrors } from "./notifications/errors.ts"
import { placesErrors } from "./places/errors.ts"
import { pointsErrors } from "./points/errors.ts"
import { requestsErrors } from "./requests/errors.ts"
import { routingErrors } from "./routing/errors.ts"
import { shopsErrors } from "./shops/errors.ts"
import { staffErrors } from "./staff/errors.ts"
import { tasksErrors } from "./tasks/errors.ts"
import { transitErrors } from "./transit/errors.ts"
import { durationText, type Language } from "./core/index.ts"

export const errorTable = {
  ...accountsErrors,
  ...assistantErrors,
  ...bloodErrors,
  ...coreErrors,
  ...dailyErrors,
  ...feedErrors,
  ...gamesErrors,
  ...mediaErrors,
  ...notificationsErrors,
  ...placesErrors,
  ...pointsErrors,
  ...requestsErrors,
  ...routingErrors,
  ...shopsErrors,
  ...staffErrors,
  ...tasksErrors,
  ...transitErrors,
}
export type ErrorCode = keyof typeof errorTable

const errorDetailsSchema = z.looseObject({
  retryAfterSeconds: z.number().optional(),
  /** A message for each field that is wrong. */
  fields: z.record(z.string(), z.string()).optional(),
})
export type ErrorDetails = z.infer<typeof errorDetailsSchema>

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: errorDetailsSchema.optional(),
  }),
})

/** `{wait}` is `retryAfterSeconds` in words; any other `{name}` is that detail. */
export const describeError = (
  code: ErrorCode,
  language: Language,
  details: ErrorDetails = {},
): string =>
  errorTable[code][language].replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    name === "wait"
      ? durationText(details.retryAfterSeconds ?? 0, language)
      : String(details[name]),
  )
