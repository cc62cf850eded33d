import { Hono } from "hono"
import { cors } from "hono/cors"
import { z } from "zod"
import type { App } from "../../server/src/app.ts"
import type { Deps } from "../../server/src/core/deps.ts"
import { issueCode } from "../../server/src/features/auth/codes.ts"
import { type PanelState, TEST_LOGINS } from "../panel-protocol.ts"
import { addressOf } from "../sample/people.ts"
import { buildBasemap } from "./basemap.ts"

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/

/** What the browser preview needs beyond the API. */
export const createPanelApp = (deps: Deps, state: PanelState): App => {
  const app: App = new Hono()
  app.use(
    cors({
      origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
      exposeHeaders: ["Date", "*"],
      maxAge: 3600,
    }),
  )
  app.get("/dev/state", (c) => c.json(state))
  app.get("/dev/basemap", (c) => c.json(buildBasemap(deps)))
  app.put("/dev/bus-feed", async (c) => {
    state.busFeedCut = z.object({ cut: z.boolean() }).parse(await c.req.json()).cut
    return c.json(state)
  })
  // The panel signs in the way everyone does, with a fresh one-time code.
  app.put("/dev/codes/:login", async (c) => {
    const address = addressOf(z.enum(TEST_LOGINS).parse(c.req.param("login")))
    const code = await deps.db.transaction((tx) => issueCode(deps, tx, address))
    return c.json({ address: address.value, code })
  })
  return app
}
