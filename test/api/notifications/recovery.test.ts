import { randomUUID } from "node:crypto"
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from "vitest"
import { scratchDatabase } from "../../../dev/database.ts"
import { addCrowd } from "../../../dev/drill/crowd.ts"
import { startGateway } from "../../../dev/drill/gateway.ts"
import { spawnServer } from "../../../dev/processes.ts"
import { startDevServer } from "../../../dev/server/start.ts"
import { createGorushGateway } from "../../../server/src/adapters/gorush-push.ts"
import { systemClock } from "../../../server/src/adapters/system-clock.ts"
import { openDatabase } from "../../../server/src/db/connect.ts"
import { alertDonors } from "../../../server/src/features/notifications/index.ts"
import { freeAbandonedJobs } from "../../../server/src/jobs/recovery.ts"
import { databaseLink } from "../../support/database-link.ts"
import { inParallel } from "../../support/http.ts"
import { startSmtpServer } from "../../support/smtp.ts"

const DONORS = 2500
const BATCH = 1000

let database, db, gateway, smtp, production

beforeAll(async () => {
  ;[database, gateway, smtp] = await Promise.all([
    scratchDatabase(),
    startGateway(),
    startSmtpServer(),
  ])
  db = await openDatabase(database.url)
  await addCrowd(db, DONORS * 4)
  production = await spawnServer({
    DATABASE_URL: database.url,
    PUSH_URL: gateway.url,
    SMTP_URL: smtp.url,
  })
})

afterAll(async () => {
  await Promise.all([production.stop(), gateway.stop(), smtp.stop(), db.$client.end()])
  await database.drop()
})

beforeEach(() => void Object.assign(gateway, { calls: [], answer: () => ({}) }))

const query = async (text) => (await db.$client.query(text)).rows
const jobs = () => query("select locked_by from graphile_worker.jobs where priority < 0")
const delivered = () => expect.poll(jobs).toEqual([])

const startAnother = async (DATABASE_URL = database.url) => {
  const server = await startDevServer({
    settings: { DATABASE_URL, PORT: "0", LOG_LEVEL: "silent" },
    ports: { push: createGorushGateway(gateway.url) },
    schedules: [],
  })
  onTestFinished(server.stop)
}

const sendAlert = (link) => {
  const words = { tr: "Kan", en: "Blood" }
  const message = { kind: "blood", title: words, body: words, link }
  const donors = { bloodGroups: ["0+"], bloodRequestId: randomUUID() }
  return db.transaction((tx) => alertDonors({ clock: systemClock }, tx, donors, message))
}

/** How many pushes the gateway was asked for, and how many of them differ. */
const asked = () => {
  const pushes = gateway.calls
    .flatMap(({ notifications }) => notifications)
    .flatMap(({ tokens, data }) => tokens.map((token) => `${data.link} ${token}`))
  return { all: pushes.length, distinct: new Set(pushes).size }
}

const ageLocks = () =>
  query("update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'")

const passSilentMinute = async () => {
  await ageLocks()
  await query("update job_runners set seen_at = seen_at - interval '1 minute'")
  await freeAbandonedJobs(db)
}

test("two processes send nothing twice", async () => {
  await startAnother()
  await inParallel(6, (index) => sendAlert(`blood/${index}`))
  await delivered()
  expect(asked()).toEqual({ all: 6 * DONORS, distinct: 6 * DONORS })
})

test("a killed process's alert is finished by another, and only one batch repeats", async () => {
  const liveRunners = "select from job_runners where seen_at > now() - interval '20 seconds'"
  await query("delete from job_runners")
  await expect.poll(() => query(liveRunners)).not.toEqual([])
  gateway.answer = () => (gateway.calls.length === 1 ? "hang" : {})
  const id = await sendAlert("blood")
  await expect.poll(() => gateway.calls.length).toBe(2)

  // However long it has held the job, a process that is alive keeps it.
  await ageLocks()
  await freeAbandonedJobs(db)
  expect(await jobs()).toEqual([{ locked_by: expect.any(String) }])

  await production.stop("SIGKILL")
  await passSilentMinute()
  await startAnother()
  await delivered()
  expect(asked()).toEqual({ all: DONORS + BATCH, distinct: DONORS })
  expect(await query(`select sent from notifications where id = ${id}`)).toEqual([{ sent: DONORS }])
  expect(await query(`select from inbox_entries where notification_id = ${id}`)).toHaveLength(
    DONORS,
  )
})

test("a server that loses its database mid-delivery finishes once it is back", async () => {
  const link = await databaseLink(database.url)
  onTestFinished(link.stop)
  await startAnother(link.url)
  gateway.answer = () => {
    if (gateway.calls.length === 1) link.cut()
    return {}
  }
  await sendAlert("blood")
  await expect.poll(() => gateway.calls.length).toBe(2)
  await new Promise((resolve) => setTimeout(resolve, 500))

  await passSilentMinute()
  link.restore()
  await delivered()
  expect(asked()).toEqual({ all: DONORS + BATCH, distinct: DONORS })
})

test("an audience of exactly one batch is notified once", async () => {
  await query(`update users set blood_alerts = false where id in (
    select id from users where blood_alerts and blood_group = '0+' offset ${BATCH})`)
  await startAnother()
  await sendAlert("blood")
  await delivered()
  expect(asked()).toEqual({ all: BATCH, distinct: BATCH })
})
