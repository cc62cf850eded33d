import { SECOND } from "@meydan/contracts"

export type CrashReports = { report: (error: Error) => void; flush: () => Promise<unknown> }

/** Sends only what it is handed. Sentry's own integrations would add requests, logs and variables. */
export const sentryReports = async (dsn: string): Promise<CrashReports> => {
  const sentry = await import("@sentry/node")
  sentry.init({ dsn, defaultIntegrations: false, includeServerName: false })
  return {
    report: (error) => void sentry.captureException(error),
    flush: () => sentry.flush(2 * SECOND),
  }
}
