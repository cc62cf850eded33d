import { randomUUID } from "node:crypto"
import { cpSync, mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { eq } from "drizzle-orm"
import { scratchDatabase } from "../../dev/database.ts"
import { startDevServer } from "../../dev/server/start.ts"
import { users } from "../../server/src/db/schema/accounts.ts"
import { findOrCreateAccount, requireAddress } from "../../server/src/features/accounts/index.ts"
import { authenticate, issueAccessToken } from "../../server/src/features/auth/access-tokens.ts"
import { openSession } from "../../server/src/features/auth/index.ts"
import { schedules } from "../../server/src/features/index.ts"
import { testClock } from "./clock.ts"
import { httpClient } from "./http.ts"

/** A Tuesday morning in the town. */
export const TEST_TIME = "2026-03-17T10:00:00+03:00"

/**
 * The real server on a port and a database of its own, with the dev stand-ins and a settable clock.
 * `ports` replaces stand-ins, and `template` names a database and photo folder to start from.
 */
export const startTestServer = async ({
  clock = testClock(TEST_TIME),
  settings = {},
  ports = {},
  template = undefined,
} = {}) => {
  const database = await scratchDatabase(template?.databaseUrl)
  const mediaDir = mkdtempSync(join(tmpdir(), "meydan-media-"))
  if (template) cpSync(template.mediaDir, mediaDir, { recursive: true })
  // Small pools let several servers run within PostgreSQL's default of 100 connections.
  const env = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: "14",
    MEDIA_DIR: mediaDir,
    ...settings,
  }
  const server = await startDevServer({
    settings: { PORT: "0", LOG_LEVEL: "error", ...env },
    ports: { clock, ...ports },
    schedules: [],
  })
  const { deps, url } = server
  const query = async (text, values) => (await deps.db.$client.query(text, values)).rows

  return {
    url,
    deps,
    clock,
    query,
    /** The settings that let a command or a second process use the same data. */
    env,
    panel: server.panel,
    /** Mail, SMS and pushes that the stand-ins took, newest first. */
    sent: server.panel.sent,

    guest: (installId = randomUUID()) => httpClient(url, () => ({ "X-Install-Id": installId })),

    /** A signed-in client whose token follows the clock. Other options are columns of `users`. */
    user: async ({ address = `${randomUUID()}@example.org`, ...columns } = {}) => {
      const { user } = await findOrCreateAccount(
        deps.db,
        clock.now(),
        requireAddress(address, "TR"),
      )
      await deps.db
        .update(users)
        .set({ displayName: user.displayName || "Deniz", ...columns })
        .where(eq(users.id, user.id))
      const { accessToken } = await openSession(deps, deps.db, user.id)
      const { sessionId } = await authenticate(deps, accessToken)
      const client = httpClient(url, async () => ({
        Authorization: `Bearer ${await issueAccessToken(deps, sessionId)}`,
      }))
      return { ...client, id: user.id, address, inviteCode: user.inviteCode }
    },

    /** Nothing recurring runs by itself here. This runs the named schedules, or all of them. */
    runSchedules: async (...names) => {
      for (const { name, run } of schedules) {
        if (names.length === 0 || names.includes(name)) await run(deps)
      }
    },

    /** Waits until no job is running or due. */
    jobsDone: async () => {
      const waiting = `select from graphile_worker.jobs
        where locked_at is not null or (run_at <= now() and attempts < max_attempts)`
      while ((await query(waiting)).length > 0) await sleep(20)
    },

    stop: async () => {
      await server.stop()
      await database.drop()
      rmSync(mediaDir, { recursive: true })
    },
  }
}
