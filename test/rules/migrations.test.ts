import { readdirSync, readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { expect, it } from "vitest"
import { databaseSchema } from "../support/schema.ts"

// drizzle-kit's ES module build calls `require`, so only its CommonJS build loads.
const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)("drizzle-kit/api")

const SNAPSHOT_DIRECTORY = new URL("../../server/migrations/meta/", import.meta.url)

const readLatestSnapshot = () => {
  const fileNames = readdirSync(SNAPSHOT_DIRECTORY).filter((name) => name.includes("snapshot"))
  return JSON.parse(readFileSync(new URL(fileNames.toSorted().at(-1), SNAPSHOT_DIRECTORY), "utf8"))
}

it("has a migration for every change to the database schema", async () => {
  const latestSnapshot = readLatestSnapshot()
  const currentSnapshot = generateDrizzleJson(
    databaseSchema,
    latestSnapshot.id,
    undefined,
    "snake_case",
  )
  expect(await generateMigration(latestSnapshot, currentSnapshot)).toEqual([])
})
