import type { Server } from "node:net"

/** The TCP port that `server` listens on, which the system chooses when port 0 is requested. */
export const getListeningPort = (server: Server): number => {
  const address = server.address()
  if (address === null || typeof address === "string") {
    throw new Error(`Expected a TCP address from server.address(), received ${address}`)
  }
  return address.port
}
