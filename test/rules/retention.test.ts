import { readFileSync } from "node:fs"
import { getTableName, isTable } from "drizzle-orm"
import { expect, it } from "vitest"
import { databaseSchema } from "../support/schema.ts"

it("documents the retention of every table", () => {
  const page = readFileSync(new URL("../../docs/personal-data.md", import.meta.url), "utf8")
  const tableNames = Object.values(databaseSchema).filter(isTable).map(getTableName)
  expect(tableNames).toContain("users")
  expect(tableNames.filter((name) => !page.includes(`\`${name}\``))).toEqual([])
})
