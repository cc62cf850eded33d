import { Registry } from "prom-client"
import { perServer } from "./deps.ts"

/** This server's Prometheus metrics. */
export const metricsOf = perServer(() => new Registry())
