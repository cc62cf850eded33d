import { expect, it, onTestFinished } from "vitest"
import { claimSampleDatabase, scratchDatabase } from "../../../dev/database.ts"
import { runScript } from "../../../dev/processes.ts"
import { openDatabase } from "../../../server/src/db/connect.ts"
import { databaseLink } from "../../support/database-link.ts"

const newDatabase = async () => {
  const database = await scratchDatabase()
  onTestFinished(database.drop)
  return database
}

const migrate = async (url) => (await openDatabase(url)).$client.end()

it("creates a missing database for the sample, and accepts it on a second run", async () => {
  const { url, drop } = await newDatabase()
  await drop()
  await claimSampleDatabase(url)
  await migrate(url)
  await expect(claimSampleDatabase(url)).resolves.toBeUndefined()
})

it("refuses a database that it did not seed", async () => {
  const { url } = await newDatabase()
  await migrate(url)
  await expect(claimSampleDatabase(url)).rejects.toThrow("did not put there")
})

it("says what it tried and what to type when PostgreSQL does not answer", async () => {
  const link = await databaseLink("postgres://someone:hidden@127.0.0.1/meydan")
  link.cut()
  onTestFinished(link.stop)
  const { code, stderr } = await runScript(["dev/start.ts"], { DATABASE_URL: link.url })
  expect(code).toBe(1)
  expect(stderr).toContain(link.url.replace("hidden", "***"))
  expect(stderr).toContain("create role meydan login createdb")
  expect(stderr.trim().split("\n").length).toBeLessThan(8)
})
