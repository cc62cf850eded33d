import { systemClock } from "../../server/src/adapters/system-clock.ts"
import type { Deps } from "../../server/src/core/deps.ts"
import { createLog } from "../../server/src/core/log.ts"
import { loadTown } from "../../server/src/core/town.ts"
import { openDatabase } from "../../server/src/db/connect.ts"
import type { Schedule } from "../../server/src/jobs/job.ts"
import { type RunningServer, startServer } from "../../server/src/server.ts"
import { readSettings, serverSettingsSchema } from "../../server/src/settings.ts"
import type { PanelState } from "../panel-protocol.ts"
import { movingBuses } from "./moving-buses.ts"
import { createOutbox } from "./outbox.ts"
import { createPanelApp } from "./panel-routes.ts"

export const DEV_SETTINGS = {
  AUTH_SECRET: "for-development-only-never-for-a-real-town",
  LOG_LEVEL: "warn",
}

export type DevServer = RunningServer & { deps: Deps; panel: PanelState }

type Options = {
  settings: Record<string, string | undefined>
  /** Takes the place of stand-ins. `undefined` removes an optional one. */
  ports?: Partial<Deps>
  schedules?: Schedule[]
}

/** The real server on loopback, with stand-ins for mail, SMS, push and the bus feed. */
export const startDevServer = async (options: Options): Promise<DevServer> => {
  const settings = readSettings(serverSettingsSchema, {
    ...DEV_SETTINGS,
    ...options.settings,
    HOST: "127.0.0.1",
  })
  const { sent, ...senders } = createOutbox()
  const panel: PanelState = { sent, busFeedCut: false }
  const deps: Deps = {
    ...senders,
    settings,
    clock: systemClock,
    town: loadTown(settings.TOWN_DIR),
    log: createLog(settings.LOG_LEVEL),
    db: await openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    vehicleFeed: {
      read: (signal) =>
        panel.busFeedCut ? Promise.reject(new Error("The feed is cut")) : buses.read(signal),
    },
    ...options.ports,
  }
  const buses = movingBuses(deps)
  const server = await startServer(deps, {
    app: createPanelApp(deps, panel),
    schedules: options.schedules,
  })
  settings.PUBLIC_URL ??= server.url
  return { ...server, deps, panel }
}
