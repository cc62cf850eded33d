import { afterAll, beforeAll } from "vitest"
import { startTestServer } from "./server.ts"

/** One server for the tests of a file or a `describe`. `options` may be an async function. */
export const suiteServer = (options = {}) => {
  const server = {}
  beforeAll(async () => {
    const chosen = typeof options === "function" ? await options() : options
    Object.assign(server, await startTestServer(chosen))
  })
  afterAll(() => server.stop?.())
  return server
}
