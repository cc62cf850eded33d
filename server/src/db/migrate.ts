import { fileURLToPath } from "node:url"
import { drizzle } from "drizzle-orm/node-postgres"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import { Logger, runMigrations } from "graphile-worker"
import type pg from "pg"

const migrationsFolder = fileURLToPath(new URL("../../migrations", import.meta.url))

/** Processes that start together take turns, so each migration runs once. */
export const migrateDatabase = async (pool: pg.Pool): Promise<void> => {
  const client = await pool.connect()
  try {
    await client.query("select pg_advisory_lock(hashtext('meydan:migrate'))")
    await migrate(drizzle(client), { migrationsFolder })
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) })
  } finally {
    // Closing the connection frees the lock.
    client.release(true)
  }
}
