import { scrub } from "@meydan/contracts"
import { captureException, type ErrorEvent, type Exception, init } from "@sentry/react-native"

const scrubException = ({ type, value, stacktrace, mechanism }: Exception): Exception => ({
  type,
  value: value && scrub(value),
  stacktrace,
  mechanism,
})

/** An allowlist: the user, request, breadcrumbs, extras and device identifiers are all dropped. */
const scrubEvent = (event: ErrorEvent): ErrorEvent => ({
  type: event.type,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  environment: event.environment,
  release: event.release,
  dist: event.dist,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  message: event.message && scrub(event.message),
  exception: { values: event.exception?.values?.map(scrubException) },
  contexts: {
    os: { name: event.contexts?.os?.name, version: event.contexts?.os?.version },
    device: { model: event.contexts?.device?.model },
  },
})

export const startCrashReporting = (dsn: string | undefined): void => {
  if (!dsn) return
  init({
    dsn,
    beforeSend: scrubEvent,
    // Native crashes bypass `beforeSend`, so the native SDKs must not collect these at all.
    // Breadcrumbs hold request URLs, which can hold a position.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  })
}

/** A no-op unless `startCrashReporting` was given a DSN. */
export const reportCrash = (error: unknown): undefined => void captureException(error)
