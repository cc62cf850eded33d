import { getRequestListener, type HttpBindings } from "@hono/node-server"
import { type App, buildApp } from "./app.ts"
import type { Deps } from "./core/deps.ts"
import type { Stop } from "./core/feature.ts"
import { features, schedules as allSchedules } from "./features/index.ts"
import { listen, type RunningServer } from "./http/listen.ts"
import { observeCalls } from "./http/observe.ts"
import type { Schedule } from "./jobs/job.ts"
import { startWorker } from "./jobs/worker.ts"

export type { RunningServer }

/** Starts the features, their background work and the API. Stopping goes in reverse order. */
export const startServer = async (
  deps: Deps,
  { app, schedules = allSchedules }: { app?: App; schedules?: Schedule[] } = {},
): Promise<RunningServer> => {
  const stops: Stop[] = [() => deps.db.$client.end()]
  for (const feature of features) {
    const stop = await feature.start?.(deps)
    if (stop) stops.unshift(stop)
  }
  const jobs = features.flatMap((feature) => feature.jobs ?? [])
  stops.unshift(await startWorker(deps, jobs, schedules))
  const { fetch } = buildApp(deps, app)
  const observe = observeCalls(deps)
  const api = await listen(
    { host: deps.settings.HOST, port: deps.settings.PORT, settingNames: "HOST, PORT" },
    getRequestListener((request, bindings) => fetch(request, observe(bindings as HttpBindings))),
  )
  stops.unshift(api.stop)
  return {
    url: api.url,
    stop: async () => {
      for (const stop of stops) await stop()
    },
  }
}
