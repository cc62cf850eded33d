import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"
import { getRequestListener } from "@hono/node-server"
import { SECOND } from "@meydan/contracts"
import { type App, buildApp } from "./app.ts"
import type { Deps } from "./core/deps.ts"
import { OperatorError, rootCause } from "./core/errors.ts"
import type { Stop } from "./core/feature.ts"
import { features, schedules as allSchedules } from "./features/index.ts"
import type { Schedule } from "./jobs/job.ts"
import { startWorker } from "./jobs/worker.ts"

const TIME_TO_FINISH_CALLS = 20 * SECOND

export type RunningServer = { url: string; stop: Stop }

const listen = async (app: App, { settings, clock }: Deps): Promise<RunningServer> => {
  const { HOST: host, PORT: port } = settings
  const respond = getRequestListener(app.fetch)
  // Longer than the 15 s between bus polls, and than a proxy keeps an idle connection.
  const server = createServer({ keepAliveTimeout: 75 * SECOND }, (request, response) => {
    // Phones count ages and countdowns by this header, not by their own clocks.
    response.setHeader("Date", clock.now().toUTCString())
    void respond(request, response)
  })
  await once(server.listen(port, host), "listening").catch((error: unknown) => {
    throw new OperatorError(`Cannot listen (HOST, PORT): ${rootCause(error).message}`)
  })
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      const closeFinished = setInterval(() => server.closeIdleConnections(), 50)
      const giveUp = setTimeout(() => server.closeAllConnections(), TIME_TO_FINISH_CALLS)
      await once(server.close(), "close")
      clearInterval(closeFinished)
      clearTimeout(giveUp)
    },
  }
}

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
  const api = await listen(buildApp(deps, app), deps)
  stops.unshift(api.stop)
  return {
    url: api.url,
    stop: async () => {
      for (const stop of stops) await stop()
    },
  }
}
