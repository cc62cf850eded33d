import { once } from "node:events"
import { mkdirSync, mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { getRequestListener } from "@hono/node-server"
import { serveStatic } from "@hono/node-server/serve-static"
import { Hono } from "hono"
import { scratchDatabase } from "../../dev/database.ts"
import { projectRoot, runPreview } from "../../dev/expo.ts"
import { serveLocally } from "../../dev/local-http.ts"
import { startDevServer } from "../../dev/server/start.ts"
import { testClock } from "../support/clock.ts"
import requireDatabase from "../support/require-database.ts"
import { seedSample } from "../support/sample.ts"
import { TEST_TIME } from "../support/server.ts"

const bundleApp = async () => {
  if (process.env.REUSE_BUNDLE) return
  const bundler = runPreview("export", ["-p", "web"], {
    stdio: ["ignore", "ignore", "inherit"],
  })
  const [code] = await once(bundler, "exit")
  if (code !== 0) throw new Error("The app could not be bundled")
}

/** Seeds the sample town once. Each test then works on a copy of its own. */
const seedTemplate = async ({ databaseUrl, mediaDir }) => {
  const server = await startDevServer({
    settings: { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDir, PORT: "0" },
    ports: { clock: testClock(TEST_TIME) },
    schedules: [],
  })
  try {
    await seedSample(server)
  } finally {
    await server.stop()
  }
}

export default async function setup() {
  await requireDatabase()
  const database = await scratchDatabase()
  const template = {
    databaseUrl: database.url,
    mediaDir: mkdtempSync(join(tmpdir(), "meydan-media-")),
  }
  const root = join(projectRoot, "dev/dist")
  mkdirSync(root, { recursive: true })
  const files = new Hono().use(serveStatic({ root }))
  const site = await serveLocally(getRequestListener(files.fetch))
  const tearDown = async () => {
    await site.stop()
    await database.drop()
    rmSync(template.mediaDir, { recursive: true })
  }

  const failure = (await Promise.allSettled([bundleApp(), seedTemplate(template)])).find(
    ({ status }) => status === "rejected",
  )
  if (failure) {
    await tearDown()
    throw failure.reason
  }
  process.env.SAMPLE_TEMPLATE = JSON.stringify(template)
  process.env.APP_URL = site.url
  return tearDown
}
