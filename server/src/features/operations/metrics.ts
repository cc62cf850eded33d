import { getRequestListener } from "@hono/node-server"
import { sql } from "drizzle-orm"
import { Hono } from "hono"
import { collectDefaultMetrics, Gauge } from "prom-client"
import type { Deps } from "../../core/deps.ts"
import type { Stop } from "../../core/feature.ts"
import { metricsOf } from "../../core/metrics.ts"
import { listen } from "../../http/listen.ts"

const countJobs = async ({ db }: Deps): Promise<Record<string, number>> => {
  const { rows } = await db.execute<Record<string, number>>(sql`
    select count(*) filter (where last_error is null)::int as waiting,
           count(*) filter (where last_error is not null and attempts < max_attempts)::int as retrying,
           count(*) filter (where last_error is not null and attempts >= max_attempts)::int as failed
    from graphile_worker.jobs`)
  return rows[0] ?? {}
}

/** Metrics have a port of their own, so that no proxy rule has to hide them. */
export const serveMetrics = async (deps: Deps): Promise<Stop | void> => {
  const { METRICS_HOST, METRICS_PORT } = deps.settings
  if (METRICS_PORT === undefined) return

  const register = metricsOf(deps)
  collectDefaultMetrics({ register })
  new Gauge({
    name: "meydan_database_waiting_queries",
    help: "Queries that wait for a free connection",
    registers: [register],
    collect() {
      this.set(deps.db.$client.waitingCount)
    },
  })
  new Gauge({
    name: "meydan_jobs",
    help: "Background jobs in the queue; absent while the database is unreachable",
    labelNames: ["state"],
    registers: [register],
    async collect() {
      const counts = await countJobs(deps).catch(() => ({}))
      this.reset()
      for (const [state, count] of Object.entries<number>(counts)) this.set({ state }, count)
    },
  })

  const app = new Hono().get("/metrics", async (c) =>
    c.body(await register.metrics(), 200, { "Content-Type": register.contentType }),
  )
  const { url, stop } = await listen(
    { host: METRICS_HOST, port: METRICS_PORT, settingNames: "METRICS_HOST, METRICS_PORT" },
    getRequestListener(app.fetch),
  )
  deps.log.info({ url }, "serving metrics")
  return stop
}
