import { spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { createInterface } from "node:readline"
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest"
import { scratchDatabase } from "../../../dev/database.ts"
import { serveLocally } from "../../../dev/local-http.ts"
import { buildEnvironment, runScript } from "../../../dev/processes.ts"
import { startSmtpServer } from "../../support/smtp.ts"

const TOWN = { name: "Rize", timeZone: "Europe/Istanbul", centre: { lat: 41.025, lng: 40.52 } }

const directory = mkdtempSync(join(tmpdir(), "meydan-server-"))
let database, smtp, settings

beforeAll(async () => {
  writeFileSync(join(directory, "town.json"), JSON.stringify(TOWN))
  database = await scratchDatabase()
  smtp = await startSmtpServer()
  settings = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: "10",
    AUTH_SECRET: "x".repeat(32),
    SMTP_URL: smtp.url,
    MAIL_FROM: "meydan@example.org",
    PORT: "0",
    TOWN_DIR: directory,
    MEDIA_DIR: join(directory, "media"),
  }
})

afterAll(async () => {
  await smtp.stop()
  await database.drop()
  rmSync(directory, { recursive: true })
})

const readServerPid = async (stdout) => {
  for await (const line of createInterface(stdout)) {
    if (line.includes('"listening"')) return JSON.parse(line).pid
  }
  throw new Error('The server exited before it logged "listening"')
}

test("SIGTERM to `npm run server` stops the server process", async () => {
  const npm = spawn("npm", ["run", "server"], { env: buildEnvironment(settings) })
  const serverPid = await readServerPid(npm.stdout)

  npm.kill("SIGTERM")
  await once(npm, "exit")

  // If the server was orphaned, this call fails the test and also stops it.
  expect(() => process.kill(serverPid)).toThrow("ESRCH")
})

test("start-up fails and names MEDIA_DIR when it is not a directory", async () => {
  const result = await runScript(["server/src/main.ts"], {
    ...settings,
    MEDIA_DIR: join(directory, "town.json"),
  })

  expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining("(MEDIA_DIR)") })
})

test("start-up fails and names METRICS_PORT when it is in use", async () => {
  const listener = await serveLocally((_request, response) => response.end())
  onTestFinished(listener.stop)

  const result = await runScript(["server/src/main.ts"], {
    ...settings,
    METRICS_PORT: new URL(listener.url).port,
  })

  expect(result).toMatchObject({ code: 1, stderr: expect.stringContaining("METRICS_PORT") })
})
