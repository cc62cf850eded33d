import { randomBytes } from "node:crypto"
import pg from "pg"
import { OperatorError, rootCause } from "../server/src/core/errors.ts"
import { withoutPassword } from "../server/src/db/connect.ts"
import { baseSettingsSchema, readEnvironment, readSettings } from "../server/src/settings.ts"

const DEFAULT_ADDRESS = "postgres://postgres:postgres@localhost:5432/meydan"

/** Marks a database as holding the sample town and its test logins. */
const SAMPLE_MARK = "meydan_sample"

export const databaseAddress = (): string =>
  readSettings(baseSettingsSchema, { DATABASE_URL: DEFAULT_ADDRESS, ...readEnvironment() })
    .DATABASE_URL

const nameIn = (address: string): string => decodeURIComponent(new URL(address).pathname.slice(1))

const beside = (address: string, name: string): string =>
  Object.assign(new URL(address), { pathname: name }).href

const advice = (address: string, error: unknown): string =>
  [
    `Could not use PostgreSQL at ${withoutPassword(address)}: ${rootCause(error).message}`,
    "Start it, for example with `sudo service postgresql start` or `brew services start postgresql`.",
    "If it refuses the login, make a role that may create databases and name it in .env:",
    `  sudo -u postgres psql -c "create role meydan login createdb password 'meydan'"`,
    "  echo 'DATABASE_URL=postgres://meydan:meydan@localhost:5432/meydan' >> .env",
  ].join("\n")

/** Runs one statement on the server that `address` names, in the database `name`. */
const run = async (address: string, statement: string, name = "postgres"): Promise<unknown[]> => {
  const client = new pg.Client({
    connectionString: beside(address, name),
    connectionTimeoutMillis: 10_000,
  })
  try {
    await client.connect()
    return (await client.query<object>(statement)).rows
  } catch (error) {
    throw new OperatorError(advice(address, error))
  } finally {
    await client.end()
  }
}

/** Creates the sample's database if it is missing, and refuses one that holds anything else. */
export const claimSampleDatabase = async (address: string): Promise<void> => {
  const name = nameIn(address)
  const exists = await run(
    address,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  )
  if (exists.length === 0) await run(address, `create database ${pg.escapeIdentifier(name)}`)

  const marks = await run(
    address,
    `select from pg_namespace where nspname = '${SAMPLE_MARK}'`,
    name,
  )
  if (marks.length > 0) return
  if ((await run(address, "select from pg_stat_user_tables", name)).length > 0) {
    throw new OperatorError(
      `The database "${name}" holds data that npm run dev did not put there, and test logins must not ` +
        "get into it.\nSet DATABASE_URL to a new or empty database.",
    )
  }
  await run(address, `create schema ${SAMPLE_MARK}`, name)
}

export type ScratchDatabase = { url: string; drop: () => Promise<void> }

/** A database for one test or benchmark: empty, or a copy of the one at `templateUrl`. */
export const scratchDatabase = async (templateUrl?: string): Promise<ScratchDatabase> => {
  const address = databaseAddress()
  const name = `meydan_scratch_${randomBytes(6).toString("hex")}`
  await run(
    address,
    `create database ${name} template ${templateUrl ? nameIn(templateUrl) : "template0"}`,
  )
  return {
    url: beside(address, name),
    drop: async () => {
      // `drop database … with (force)` is refused to an ordinary role while autovacuum is at work.
      await run(
        address,
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = '${name}' and usename = current_user`,
      )
      await run(address, `drop database if exists ${name}`)
    },
  }
}
