import { execFile } from "node:child_process"
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"
import { afterAll, beforeAll, expect, it } from "vitest"
import { scratchDatabase } from "../../../dev/database.ts"
import { fileRequest } from "../../support/requests.ts"
import { seedSample } from "../../support/sample.ts"
import { startTestServer } from "../../support/server.ts"
import { suiteServer } from "../../support/suite.ts"
import { dumpTables } from "../../support/tables.ts"

const GUIDE = readFileSync(new URL("../../../docs/production.md", import.meta.url), "utf8")

const source = suiteServer()
const backupDirectory = mkdtempSync(join(tmpdir(), "meydan-backup-"))
let restoredDatabase, restored, user, civicRequest

/** Runs the first shell block under `heading` in the production guide. */
const runGuideScript = (heading, settings) => {
  const [, script] = /```sh\n(.*?)```/s.exec(GUIDE.split(`# ${heading}\n`)[1])
  const options = { cwd: backupDirectory, env: { ...process.env, ...settings } }
  return promisify(execFile)("sh", ["-e", "-c", script], options)
}

/** `job_runners` holds the heartbeats of the running processes, so it differs between servers. */
const dumpPersistentTables = async (server) => {
  const { job_runners, ...tables } = await dumpTables(server)
  return tables
}

const listMediaFiles = (server) => readdirSync(server.env.MEDIA_DIR, { recursive: true }).toSorted()

beforeAll(async () => {
  await seedSample(source)
  user = await source.user()
  civicRequest = await fileRequest(user)
  await source.jobsDone()
  await runGuideScript("Back up", source.env)

  restoredDatabase = await scratchDatabase()
  const template = { databaseUrl: restoredDatabase.url, mediaDir: join(backupDirectory, "media") }
  await runGuideScript("Restore", {
    DATABASE_URL: template.databaseUrl,
    MEDIA_DIR: template.mediaDir,
  })
  restored = await startTestServer({ template })
})

afterAll(async () => {
  await restored?.stop()
  await restoredDatabase?.drop()
  rmSync(backupDirectory, { recursive: true })
})

it("restores every row of every table", async () => {
  expect(await dumpPersistentTables(restored)).toEqual(await dumpPersistentTables(source))
})

it("restores every media file", () => {
  expect(listMediaFiles(restored)).toEqual(listMediaFiles(source))
})

it("serves a private photo to a session that was opened before the backup", async () => {
  const path = `/media/${civicRequest.photoIds[0]}`
  const { body: expected } = await user.get(path)
  expect(await user.at(restored.url).get(path)).toMatchObject({ status: 200, body: expected })
})

it("continues the request numbers after the restore", async () => {
  const nextRequest = await fileRequest(user.at(restored.url))
  expect(nextRequest.number).toBe(civicRequest.number + 1)
})
