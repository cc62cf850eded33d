import { once } from "node:events"
import { createServer, type RequestListener } from "node:http"
import { getListeningPort } from "../server/src/http/port.ts"
import type { RunningServer } from "../server/src/server.ts"

/** A server on a free loopback port, for a test or benchmark to play a gateway or a feed with. */
export const serveLocally = async (listener: RequestListener): Promise<RunningServer> => {
  const server = createServer(listener)
  await once(server.listen(0, "127.0.0.1"), "listening")
  return {
    url: `http://127.0.0.1:${getListeningPort(server)}`,
    stop: async () => {
      server.closeAllConnections()
      await once(server.close(), "close")
    },
  }
}
