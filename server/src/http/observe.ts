import { randomBytes } from "node:crypto"
import type { HttpBindings } from "@hono/node-server"
import { SECOND } from "@meydan/contracts"
import { Histogram } from "prom-client"
import type { Deps } from "../core/deps.ts"
import { metricsOf } from "../core/metrics.ts"
import type { HttpEnv } from "./endpoint.ts"
import type { ApiResponse } from "./response.ts"

type Exchange = HttpEnv["Bindings"]

/** Phones count ages and countdowns by the `Date` header, not by their own clocks. */
const dateHeader = ({ clock }: Deps): (() => string) => {
  let second = 0
  let text = ""
  return () => {
    const now = clock.now()
    const current = Math.floor(now.getTime() / SECOND)
    if (current !== second) [second, text] = [current, now.toUTCString()]
    return text
  }
}

/**
 * Gives each call an id, then times and logs it. Only the route's pattern is recorded, because an
 * address can hold a position or a token.
 */
export const observeCalls = (deps: Deps): ((bindings: HttpBindings) => Exchange) => {
  const date = dateHeader(deps)
  const idPrefix = randomBytes(5).toString("hex")
  let calls = 0
  const durations = new Histogram({
    name: "meydan_http_request_duration_seconds",
    help: "Time to answer a call",
    labelNames: ["method", "route", "status"],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [metricsOf(deps)],
  })

  return ({ incoming, outgoing }) => {
    const started = performance.now()
    const requestId = `${idPrefix}-${(calls += 1)}`
    const exchange: Exchange = { incoming, outgoing, requestId, route: "unknown" }
    const response = outgoing as ApiResponse
    response.defaultHeaders = { Date: date(), "X-Request-Id": requestId }
    outgoing.on("close", () => {
      const ms = performance.now() - started
      const call = { method: incoming.method, route: exchange.route, status: outgoing.statusCode }
      durations.observe(call, ms / SECOND)
      // Riders poll thousands of times a second, so reads that went well are only counted.
      const level = call.method === "GET" && call.status < 400 ? "debug" : "info"
      if (deps.log.isLevelEnabled(level)) {
        deps.log[level]({ requestId, ...call, ms: Math.round(ms) }, "call")
      }
    })
    return exchange
  }
}
