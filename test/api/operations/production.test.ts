import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { text } from "node:stream/consumers"
import pg from "pg"
import { afterAll, beforeAll, expect, it } from "vitest"
import { scratchDatabase } from "../../../dev/database.ts"
import { serveLocally } from "../../../dev/local-http.ts"
import { runScript, spawnServer } from "../../../dev/processes.ts"
import { databaseLink } from "../../support/database-link.ts"
import { httpClient } from "../../support/http.ts"
import { startSmtpServer } from "../../support/smtp.ts"

const townDir = mkdtempSync(join(tmpdir(), "meydan-town-"))
const crashReports = []
const waitingSms = []
let database, link, smtp, outside, first, second, guest, user, secrets

beforeAll(async () => {
  const town = { name: "Kingston", timeZone: "America/Toronto", centre: { lat: 44.2, lng: -76.5 } }
  writeFileSync(join(townDir, "town.json"), JSON.stringify(town))
  database = await scratchDatabase()
  link = await databaseLink(database.url)
  smtp = await startSmtpServer()
  outside = await serveLocally(async (request, response) => {
    const url = new URL(request.url, "http://127.0.0.1")
    if (url.pathname === "/cgi-bin/sendsms") {
      const accept = () => response.writeHead(202).end("0: Accepted for delivery")
      return waitingSms.push({ fields: Object.fromEntries(url.searchParams), accept })
    }
    crashReports.push(await text(request))
    response.end("{}")
  })
  const settings = {
    DATABASE_URL: link.url,
    DATABASE_POOL_SIZE: "10",
    TOWN_DIR: townDir,
    MEDIA_DIR: join(townDir, "media"),
    SMTP_URL: smtp.url,
    SMS_URL: `${outside.url}/cgi-bin/sendsms?username=town&password=gateway-password`,
    SENTRY_DSN: `${outside.url.replace("//", "//key@")}/1`,
    METRICS_PORT: "0",
    LOG_LEVEL: "debug",
  }
  ;[first, second] = await Promise.all([spawnServer(settings), spawnServer(settings)])
  guest = httpClient(first.url)
})

afterAll(async () => {
  await Promise.all([first?.stop("SIGKILL"), second?.stop("SIGKILL"), smtp.stop(), outside.stop()])
  link.stop()
  await database.drop()
  rmSync(townDir, { recursive: true })
})

const onDatabase = async (statement) => {
  const client = new pg.Client(database.url)
  await client.connect()
  return client.query(statement).finally(() => client.end())
}

it("names each setting that is missing or wrong", async () => {
  const { code, stderr } = await runScript(["server/src/main.ts"], { PORT: "many", SMS_URL: "x" })
  expect(code).toBe(1)
  expect(stderr.match(/^ {2}\w+/gm).map((name) => name.trim())).toEqual(
    expect.arrayContaining([
      "DATABASE_URL",
      "AUTH_SECRET",
      "SMTP_URL",
      "MAIL_FROM",
      "PORT",
      "SMS_URL",
    ]),
  )
})

it("starts two processes at once on an empty database, with no sample data", async () => {
  expect((await guest.at(second.url).get("/health")).status).toBe(200)
  const { body: town } = await guest.get("/town")
  expect(town).toMatchObject({ name: "Kingston", sms: true, busFeed: false })
  expect(new Set(town.utcOffsets.map(({ minutes }) => minutes))).toEqual(new Set([-300, -240]))
  expect((await guest.get("/dev/state")).status).toBe(404)
  expect((await onDatabase("select from users")).rowCount).toBe(0)
})

it("signs in by real e-mail on one process and verifies on the other", async () => {
  const address = "gizli.kisi@example.org"
  await guest.post("/auth/code", { address }, { "Accept-Language": "tr" })
  const [mail] = smtp.inbox
  expect([mail.to.text, mail.subject]).toEqual([address, "Meydan giriş kodunuz"])
  const [code] = mail.text.match(/\d{6}/)
  const { body } = await guest.at(second.url).post("/auth/verify", { address, code })
  user = httpClient(first.url, () => ({ Authorization: `Bearer ${body.accessToken}` }))
  expect((await user.get("/me")).body.email).toBe(address)
  secrets = [address, `"${code}"`, body.accessToken, body.refreshToken, "gateway-password"]
})

it("reports a failure to Sentry and the log, with a request id and no personal data", async () => {
  await onDatabase("alter table users add constraint broken check (blood_group is null)")
  await guest.get("/route?from=44.23456,-76.54321&to=44.2,-76.5&mode=walk")
  const reply = await user.patch("/me", { bloodGroup: "AB-", displayName: "Gizli Kişi" })
  expect(reply.body.error).toEqual({ code: "internal", message: expect.any(String) })

  await expect.poll(() => crashReports.join()).toContain("violates check constraint")
  const requestId = reply.headers.get("X-Request-Id")
  const entries = () => first.log.map((line) => JSON.parse(line))
  await expect
    .poll(() => entries().filter((entry) => entry.requestId === requestId))
    .toMatchObject([{ msg: "call failed" }, { route: "/me", status: 500 }])
  const everything = [...crashReports, ...first.log, ...second.log].join()
  for (const secret of [...secrets, "AB-", "Gizli", "44.23456"]) {
    expect(everything).not.toContain(secret)
  }
})

it("serves metrics on their own port only", async () => {
  const { url } = JSON.parse(first.log.find((line) => line.includes("serving metrics")))
  const { body } = await httpClient(url).get("/metrics")
  expect(body).toContain('seconds_count{method="GET",route="/town",status="200"} 1')
  expect(body).toMatch(/meydan_jobs\{state="failed"\} 0/)
  expect((await guest.get("/metrics")).status).toBe(404)
})

it("answers 503 while the database is away, then recovers by itself", async () => {
  link.cut()
  expect((await guest.get("/health")).status).toBe(503)
  expect((await user.get("/me")).body.error.code).toBe("unavailable")
  expect((await guest.post("/auth/code", { address: "a@example.org" })).status).toBe(503)
  link.restore()
  await expect.poll(async () => (await user.get("/me")).status).toBe(200)
})

it("serves others while the SMS gateway hangs, and finishes that call after SIGTERM", async () => {
  const call = guest.post("/auth/code", { address: "0532 123 45 67" }, { "Accept-Language": "tr" })
  await expect.poll(() => waitingSms).toHaveLength(1)
  expect((await user.get("/me")).status).toBe(200)
  expect(waitingSms[0].fields).toMatchObject({
    username: "town",
    to: "+905321234567",
    coding: "2",
    charset: "UTF-8",
    text: expect.stringMatching(/^Meydan giriş kodunuz: \d{6}.{1,42}$/),
  })

  const stopped = first.stop("SIGTERM")
  await expect.poll(() => guest.get("/health").catch(() => "refused")).toBe("refused")
  waitingSms[0].accept()
  expect((await call).status).toBe(204)
  expect(await stopped).toBe(0)
  expect(first.log.join()).not.toContain("5321234567")
})
