import { SECOND } from "@meydan/contracts"
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres"
import pg from "pg"
import { OperatorError, rootCause } from "../core/errors.ts"
import { migrateDatabase } from "./migrate.ts"

export type Database = NodePgDatabase & { $client: pg.Pool }
export type Transaction = Parameters<Parameters<Database["transaction"]>[0]>[0]

/** For code that runs either inside its caller's transaction or on its own. */
export type Queries = Database | Transaction

export const withoutPassword = (address: string): string =>
  address.replace(/(:\/\/[^:/@]*):.*@/, "$1:***@")

// A broken connection fails its query, if it has one, and the pool replaces it.
const leaveToThePool = (): void => {}

const NAMING = { casing: "snake_case" } as const

/** Drizzle's own never returns a connection that dies at BEGIN, so each outage would shrink the pool. */
const transactionsOn = (pool: pg.Pool): Database["transaction"] => {
  const handles = new WeakMap<pg.PoolClient, NodePgDatabase>()
  return async (work, config) => {
    const client = await pool.connect()
    const handle = handles.get(client) ?? drizzle(client, NAMING)
    handles.set(client, handle)
    return handle.transaction(work, config).finally(() => client.release())
  }
}

/** Connects, and brings the database up to date. */
export const openDatabase = async (address: string, poolSize = 10): Promise<Database> => {
  const pool = new pg.Pool({
    connectionString: address,
    max: poolSize,
    connectionTimeoutMillis: 10 * SECOND,
  })
  pool.on("error", leaveToThePool).on("connect", (client) => client.on("error", leaveToThePool))
  try {
    await migrateDatabase(pool)
  } catch (error) {
    await pool.end()
    throw new OperatorError(
      `Cannot use the database at ${withoutPassword(address)} (DATABASE_URL): ${rootCause(error).message}`,
    )
  }
  return Object.assign(drizzle(pool, NAMING), { transaction: transactionsOn(pool) })
}
