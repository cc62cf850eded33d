import { once } from "node:events"
import { createServer, type IncomingMessage, type ServerResponse } from "node:http"
import { SECOND } from "@meydan/contracts"
import { OperatorError, rootCause } from "../core/errors.ts"
import type { Stop } from "../core/feature.ts"
import { getListeningPort } from "./port.ts"
import { ApiResponse } from "./response.ts"

const TIME_TO_FINISH_CALLS = 20 * SECOND

/** Longer than the 15 s between bus polls, and than a proxy keeps an idle connection. */
const KEEP_ALIVE = 130 * SECOND

/** `settingNames` names the source of `host` and `port` in the error message. */
type ListenOptions = { host: string; port: number; settingNames: string }

export type RunningServer = { url: string; stop: Stop }

/** Stopping takes no new calls, and lets those under way finish. */
export const listen = async (
  { host, port, settingNames }: ListenOptions,
  handleRequest: (request: IncomingMessage, response: ServerResponse) => unknown,
): Promise<RunningServer> => {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE, ServerResponse: ApiResponse },
    handleRequest,
  )
  await once(server.listen({ port, host, backlog: 4096 }), "listening").catch((error: unknown) => {
    throw new OperatorError(`Cannot listen (${settingNames}): ${rootCause(error).message}`)
  })
  return {
    url: `http://${host}:${getListeningPort(server)}`,
    stop: async () => {
      const closeFinished = setInterval(() => server.closeIdleConnections(), 50)
      const giveUp = setTimeout(() => server.closeAllConnections(), TIME_TO_FINISH_CALLS)
      await once(server.close(), "close")
      clearInterval(closeFinished)
      clearTimeout(giveUp)
    },
  }
}
